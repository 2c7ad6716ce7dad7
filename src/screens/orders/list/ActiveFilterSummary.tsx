import type {ReactElement} from 'react';
import {Banner} from '../../../components';
import type {OrderFilter} from '../../../features/orders/orderFilter';
import {CHANNEL_LABELS, formatDay, formatRelativeDay, joinDetails} from '../../../formatting';

interface ActiveFilterSummaryProps {
  labels: string[];
  onClear: () => void;
}

function describeDays({fromDay, toDay}: OrderFilter, today: string): string | undefined {
  if (!fromDay) {
    return toDay && `Until ${formatDay(toDay, today)}`;
  }
  if (!toDay) {
    return `From ${formatDay(fromDay, today)}`;
  }
  return fromDay === toDay
    ? formatRelativeDay(fromDay, today)
    : `${formatDay(fromDay, today)} – ${formatDay(toDay, today)}`;
}

/** Names the filters that the search field and the status chips do not show. */
export function listFilterLabels(filter: OrderFilter, today: string): string[] {
  return [
    filter.isClosedToday && 'Closed today',
    describeDays(filter, today),
    filter.channel && CHANNEL_LABELS[filter.channel],
    filter.isUnpaid && 'Unpaid only',
  ].filter(label => typeof label === 'string');
}

export function ActiveFilterSummary({labels, onClear}: ActiveFilterSummaryProps): ReactElement {
  return (
    <Banner
      tone="primary"
      icon="filter-outline"
      message={joinDetails(...labels)}
      action={{label: 'Clear', onPress: onClear}}
    />
  );
}
