import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {useFormatter} from '../../../features/business/useFormatter';
import type {ChartPoint} from '../../../features/reports/chartPoints';
import {formatAxisAmount} from '../../../features/reports/formatFigures';
import {spacing, useTheme} from '../../../theme';

const CHART_HEIGHT = 190;
const Y_LABEL_WIDTH = 30;
/** chart-kit's horizontal padding on each side of the plot, excluding Y_LABEL_WIDTH. */
const PLOT_PADDING = 18;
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

  // chart-kit's own tap handler reads a locationX that iOS measures from the touched SVG group.
  // With pointerEvents "box-only" it is measured from the frame on every platform.
  const selectNearestPoint = ({nativeEvent: {locationX}}: GestureResponderEvent) => {
    const plotLeft = PLOT_PADDING + Y_LABEL_WIDTH;
    const fraction = (locationX - plotLeft) / (width - plotLeft - PLOT_PADDING);
    onSelect(Math.round(Math.min(Math.max(fraction, 0), 1) * (points.length - 1)));
  };

  return (
    <View
      testID="sales-chart"
      style={styles.frame}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestPoint}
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
          yAxisLabelWidth={Y_LABEL_WIDTH}
          labelStrategy="skip"
          showHorizontalGridLines
          showDots={false}
          legend={false}
          crosshair
          selectedIndex={selectedIndex}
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
const styles = StyleSheet.create({
  frame: {height: CHART_HEIGHT, marginHorizontal: -spacing.sm, pointerEvents: 'box-only'},
});
