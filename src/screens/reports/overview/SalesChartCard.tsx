import {useMemo, useState, type ReactElement} from 'react';
import {Card, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {findPeakIndex, listChartPoints} from '../../../features/reports/chartPoints';
import type {SalesReport} from '../../../services/generatedApi';
import {ChartLegend} from './ChartLegend';
import {SalesChart} from './SalesChart';
import {SelectedPoint} from './SelectedPoint';

export function SalesChartCard({report}: {report: SalesReport}): ReactElement {
  const calendar = useFormatter();
  const points = useMemo(() => listChartPoints(report, calendar), [report, calendar]);
  const [chosenIndex, setChosenIndex] = useState<number>();
  const hasSales = report.current.totals.sales_cents + report.previous.totals.sales_cents > 0;
  const selectedPoint = hasSales ? points[chosenIndex ?? findPeakIndex(points)] : undefined;
  const title = `Sales by ${report.interval_unit}`;

  return (
    <Card gap="xs">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <ChartLegend report={report} />
      <SalesChart
        label={`${title}, as a chart`}
        points={points}
        hasSales={hasSales}
        selectedIndex={selectedPoint?.index}
        onSelect={setChosenIndex}
      />
      {selectedPoint ? (
        <SelectedPoint point={selectedPoint} pointCount={points.length} onSelect={setChosenIndex} />
      ) : (
        <>
          <Text variant="bodyStrong" align="center">
            No sales in this period
          </Text>
          <Text variant="caption" color="muted" align="center">
            Confirm an order, or choose other days.
          </Text>
        </>
      )}
    </Card>
  );
}
