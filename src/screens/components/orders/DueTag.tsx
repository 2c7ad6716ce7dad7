import type {ReactElement} from 'react';
import {Tag} from '../../../components';
import {isClosedStatus, type Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatDay} from '../../../formatting';

/** Renders nothing for a closed order, or one without a due date. */
export function DueTag({order}: {order: Order}): ReactElement | null {
  const {today} = useFormatter();
  const {due_date, status} = order;
  if (!due_date || isClosedStatus(status)) {
    return null;
  }
  if (due_date < today) {
    return (
      <Tag
        label={`Overdue · ${formatDay(due_date, today)}`}
        tone="danger"
        icon="clock-alert-outline"
      />
    );
  }
  if (due_date === today) {
    return <Tag label="Due today" tone="warning" icon="clock-outline" />;
  }
  return <Tag label={`Due ${formatDay(due_date, today)}`} icon="calendar-blank-outline" />;
}
