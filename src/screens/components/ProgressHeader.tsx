import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ProgressBar, Stack, Text, TitleRow, useTextScale} from '../../components';
import {formatNumber} from '../../formatting';
import {spacing} from '../../theme';

interface ProgressHeaderProps {
  title: string;
  value: number;
  max: number;
  /** Follows the figures, as in "3 of 6 packed". */
  suffix: string;
}

/** Stays above a checklist while it scrolls. */
export function ProgressHeader({title, value, max, suffix}: ProgressHeaderProps): ReactElement {
  const {scaleLineCount} = useTextScale();
  const progressText = `${formatNumber(value)} of ${formatNumber(max)} ${suffix}`;
  return (
    <Stack gap="sm" style={styles.header}>
      <TitleRow
        title={
          <Text variant="bodyStrong" numberOfLines={scaleLineCount(1)}>
            {title}
          </Text>
        }>
        <Text variant="captionStrong" color={value > 0 && value === max ? 'success' : 'muted'}>
          {progressText}
        </Text>
      </TitleRow>
      <ProgressBar value={value} max={max} label={progressText} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: spacing.md, paddingHorizontal: spacing.lg + spacing.xs},
});
