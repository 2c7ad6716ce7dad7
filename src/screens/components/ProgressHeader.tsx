import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ProgressBar, Row, Stack, Text} from '../../components';
import {formatNumber} from '../../formatting';
import {COMPACT_MAX_FONT_SCALE, spacing} from '../../theme';

interface ProgressHeaderProps {
  title: string;
  value: number;
  max: number;
  /** Follows the figures, as in "3 of 6 packed". */
  suffix: string;
}

/** Stays above a checklist while it scrolls, so its font scale is limited to keep rows visible. */
export function ProgressHeader({title, value, max, suffix}: ProgressHeaderProps): ReactElement {
  const progressText = `${formatNumber(value)} of ${formatNumber(max)} ${suffix}`;
  return (
    <Stack gap="sm" style={styles.header}>
      <Row gap="md">
        <Text
          variant="bodyStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          fill>
          {title}
        </Text>
        <Text
          variant="captionStrong"
          color={value > 0 && value === max ? 'success' : 'muted'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {progressText}
        </Text>
      </Row>
      <ProgressBar value={value} max={max} label={progressText} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.md, paddingHorizontal: spacing.lg + spacing.xs},
});
