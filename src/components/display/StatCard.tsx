import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useTheme, type Tone} from '../../theme';
import type {IconName} from '../Icon';
import {Card} from '../layout/Card';
import {Row} from '../layout/Stack';
import {useIsCompactWidth} from '../layout/useIsCompactWidth';
import {Text} from '../Text';
import {IconTile} from './IconTile';

const MAX_BAR_HEIGHT = 26;
const MIN_BAR_HEIGHT = 4;

interface StatCardProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
  /** Values for a small bar chart, oldest first. The last bar is highlighted. */
  trend?: readonly number[];
  onPress?: () => void;
  children?: ReactNode;
}

/** A headline figure. Two of them share a Row with `align="stretch"`. */
export function StatCard({
  label,
  value,
  icon,
  tone = 'primary',
  trend,
  onPress,
  children,
}: StatCardProps): ReactElement {
  const maxTitleLength = useIsCompactWidth() ? 8 : 10;
  return (
    <Card gap="sm" onPress={onPress} style={styles.card}>
      <Row>
        <IconTile icon={icon} tone={tone} size={32} />
        <Text variant="overline" color="muted" numberOfLines={2} fill>
          {label}
        </Text>
      </Row>
      <Text
        variant={value.length > maxTitleLength ? 'button' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}>
        {value}
      </Text>
      {trend && <TrendBars values={trend} tone={tone} />}
      {children}
    </Card>
  );
}

function TrendBars({values, tone}: {values: readonly number[]; tone: Tone}): ReactElement {
  const {text, tint} = useTheme().tones[tone];
  const maxValue = Math.max(...values, 1);
  return (
    <Row aria-hidden gap="xs" align="flex-end" style={styles.bars}>
      {values.map((value, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
        const backgroundColor = index === values.length - 1 ? text : tint;
        return <View key={index} style={[styles.bar, {height, backgroundColor}]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: 14},
  value: {lineHeight: 30},
  bars: {height: MAX_BAR_HEIGHT},
  bar: {flex: 1, borderRadius: spacing.xs},
});
