import {DAYS_PER_WEEK} from '../../domain';
import {formatCount, formatDay, formatNumber} from '../../formatting';
import type {ReorderItem, ReorderList} from '../../services/generatedApi';

export function describeDaysLeft({stock, days_left}: ReorderItem): string {
  if (stock <= 0) {
    return 'None left';
  }
  if (days_left === null) {
    return 'Low stock';
  }
  return days_left === 0 ? 'Under a day left' : `${formatCount(days_left, 'day')} left`;
}

export function describeSalesRate({daily_qty}: ReorderItem): string {
  if (daily_qty === 0) {
    return 'no recent sales';
  }
  const [qty, unit] = daily_qty >= 1 ? [daily_qty, 'day'] : [daily_qty * DAYS_PER_WEEK, 'week'];
  return `sells ${Number(qty.toFixed(1))} a ${unit}`;
}

export function formatReorderText(
  {items, total_count}: ReorderList,
  businessName: string,
  today: string,
): string {
  const itemLines = items.map(
    item =>
      `${formatNumber(item.reorder_qty)} × ${item.name} (${item.sku}) – ${describeDaysLeft(item).toLowerCase()}`,
  );
  const omittedCount = total_count - items.length;
  return [
    `Reorder list for ${businessName}, ${formatDay(today)}`,
    '',
    ...itemLines,
    ...(omittedCount > 0 ? [`…and ${formatCount(omittedCount, 'less urgent product')}`] : []),
  ].join('\n');
}
