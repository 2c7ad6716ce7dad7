import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {COMPACT_MAX_FONT_SCALE, radius, spacing, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Row} from '../layout/Stack';
import {Text} from '../Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({label, tone = 'neutral', icon}: TagProps): ReactElement {
  const {tones} = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, {backgroundColor: tones[tone].tint}]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text
        variant="smallStrong"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks a record with changes that the server has not confirmed. */
export function PendingTag(): ReactElement {
  return <Tag label="Pending" icon="cloud-upload-outline" />;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});
