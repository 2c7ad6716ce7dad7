import {addDays, DAYS_PER_WEEK} from '../../domain';
import {formatDay, formatWeekday} from '../../formatting';
import type {IntervalSales, SalesReport} from '../../services/generatedApi';
import type {BusinessCalendar} from '../orders/orderFilter';
import {formatPeriod} from './formatFigures';

const MAX_WEEKDAY_LABEL_COUNT = 7;

export type ChartPoint = IntervalSales & {
  index: number;
  label: string;
  axisLabel: string;
  /** Null for a future hour, so that the line ends at the present. */
  currentCents: number | null;
  previousCents: number;
};

function getLabels(
  {interval_unit, current}: SalesReport,
  index: number,
  {today}: BusinessCalendar,
): Pick<ChartPoint, 'label' | 'axisLabel'> {
  if (interval_unit === 'hour') {
    const label = `${formatPeriod(current.period, today)}, ${index}:00 – ${index + 1}:00`;
    return {label, axisLabel: `${index}:00`};
  }
  // Days are counted from first_day, because the phone has UTC offsets for recent years only.
  const dayCount = interval_unit === 'week' ? DAYS_PER_WEEK : 1;
  const first_day = addDays(current.period.first_day, index * dayCount);
  const isLast = index === current.intervals.length - 1;
  const last_day = isLast ? current.period.last_day : addDays(first_day, dayCount - 1);
  const showsWeekdays = current.intervals.length <= MAX_WEEKDAY_LABEL_COUNT;
  return {
    label: formatPeriod({first_day, last_day}, today),
    axisLabel: showsWeekdays ? formatWeekday(first_day) : formatDay(first_day, first_day),
  };
}

export function listChartPoints(report: SalesReport, calendar: BusinessCalendar): ChartPoint[] {
  const now = new Date().toISOString();
  return report.current.intervals.map((interval, index) => ({
    ...interval,
    ...getLabels(report, index, calendar),
    index,
    currentCents:
      interval.starts_at > now && interval.order_count === 0 ? null : interval.sales_cents,
    previousCents: report.previous.intervals[index]?.sales_cents ?? 0,
  }));
}

export function findPeakIndex(points: ChartPoint[]): number {
  const amounts = points.map(point => point.sales_cents);
  return amounts.indexOf(Math.max(...amounts));
}
