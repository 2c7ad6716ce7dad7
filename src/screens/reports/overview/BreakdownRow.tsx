import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar, Row, Stack, Text, Touchable, useIsCompactWidth} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {spacing} from '../../../theme';
import {Comparison} from './Comparison';

interface BreakdownRowProps {
  title: string;
  detail: string;
  leading: ReactElement;
  cents: number;
  previousCents: number;
  /** The amount that fills the bar. */
  maxCents: number;
  onPress: () => void;
}

export function BreakdownRow({
  title,
  detail,
  leading,
  cents,
  previousCents,
  maxCents,
  onPress,
}: BreakdownRowProps): ReactElement {
  const {formatMoney} = useFormatter();
  const isCompact = useIsCompactWidth();
  const percentage = maxCents > 0 ? Math.ceil((cents / maxCents) * 100) : 0;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isCompact && leading}
      <Stack gap="xs" fill>
        <Row align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2} fill>
            {title}
          </Text>
          <Text variant="bodyStrong">{formatMoney(cents)}</Text>
        </Row>
        <View aria-hidden>
          <ProgressBar label={title} value={percentage} max={100} color="chart" />
        </View>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="small" color="muted">
            {detail}
          </Text>
          <Comparison current={cents} previous={previousCents} formatValue={formatMoney} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
});
