import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, spacing, useTheme, type Tone} from '../../theme';
import type {Action} from '../buttons/action';
import {Touchable} from '../buttons/Touchable';
import {Icon, type IconName} from '../Icon';
import {Row, Stack} from '../layout/Stack';
import {Text} from '../Text';
import {getToneIcon} from './getToneIcon';
import {useAnnouncement} from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  trailing?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  trailing,
}: BannerProps): ReactElement {
  const {tones} = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <Row style={[styles.banner, {backgroundColor: tones[tone].tint}]}>
      <Icon name={icon ?? getToneIcon(tone)} size={20} color={tone} />
      <Stack accessible role={isAlert ? 'alert' : undefined} gap="xxs" fill style={styles.content}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Stack>
      {trailing}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color={tone} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.md, borderRadius: radius.control},
  content: {paddingVertical: 10},
  action: {maxWidth: '40%', justifyContent: 'center'},
  actionLabel: {textDecorationLine: 'underline'},
});
