import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {useFormatter} from '../../../features/business/useFormatter';
import type {ChartPoint} from '../../../features/reports/chartPoints';
import {formatAxisAmount} from '../../../features/reports/formatFigures';
import {spacing, useTheme} from '../../../theme';

const CHART_HEIGHT = 190;
/** The top of the axis while there are no sales to scale it by. */
const EMPTY_AXIS_MAX_CENTS = 10_000;

export const PREVIOUS_LINE_DASHES = [3, 5];

interface SalesChartProps {
  label: string;
  points: ChartPoint[];
  hasSales: boolean;
  selectedIndex: number | undefined;
  onSelect: (index: number) => void;
}

export function SalesChart({
  label,
  points,
  hasSales,
  selectedIndex,
  onSelect,
}: SalesChartProps): ReactElement {
  const {colors} = useTheme();
  const {currency} = useFormatter();
  const [width, setWidth] = useState(0);

  return (
    <View
      testID="sales-chart"
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <LineChart
          accessibilityLabel={label}
          width={width}
          height={CHART_HEIGHT}
          data={points}
          xKey="index"
          series={[
            {
              yKey: 'previousCents',
              color: colors.textMuted,
              strokeWidth: 1.5,
              strokeDasharray: PREVIOUS_LINE_DASHES,
            },
            {yKey: 'currentCents', color: colors.chart, strokeWidth: 3, area: true},
          ]}
          curve="monotone"
          yDomain={hasSales ? {includeZero: true, nice: true} : [0, EMPTY_AXIS_MAX_CENTS]}
          formatXLabel={index => points[Number(index)]?.axisLabel ?? ''}
          formatYLabel={cents => formatAxisAmount(cents, currency)}
          labelStrategy="skip"
          showHorizontalGridLines
          showDots={false}
          legend={false}
          crosshair
          selectedIndex={selectedIndex}
          interaction={{mode: hasSales ? 'tap' : 'none', onSelect: event => onSelect(event.index)}}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.border,
            axis: colors.border,
            text: colors.text,
            mutedText: colors.textMuted,
          }}
        />
      )}
    </View>
  );
}

// The chart has padding of its own, which the margin offsets.
const styles = StyleSheet.create({frame: {height: CHART_HEIGHT, marginHorizontal: -spacing.sm}});
