import type {ReactElement} from 'react';
import Svg, {Line} from 'react-native-svg';
import {Row, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatPeriod} from '../../../features/reports/formatFigures';
import type {SalesReport} from '../../../services/generatedApi';
import {useTheme} from '../../../theme';
import {PREVIOUS_LINE_DASHES} from './SalesChart';

export function ChartLegend({report: {current, previous}}: {report: SalesReport}): ReactElement {
  const {colors} = useTheme();
  const {today} = useFormatter();
  const items = [
    {period: current.period, stroke: colors.chart, strokeWidth: 3},
    {
      period: previous.period,
      stroke: colors.textMuted,
      strokeWidth: 1.5,
      strokeDasharray: PREVIOUS_LINE_DASHES,
    },
  ];
  return (
    <Row aria-hidden wrap>
      {items.map(({period, ...strokeProps}) => (
        <Row key={period.first_day} gap="xs">
          <Svg width={18} height={8}>
            <Line x1={2} y1={4} x2={15} y2={4} strokeLinecap="round" {...strokeProps} />
          </Svg>
          <Text variant="small" color="muted">
            {formatPeriod(period, today)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
