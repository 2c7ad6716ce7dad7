import type {ReactElement} from 'react';
import {Tag} from '../../../components';
import type {Order} from '../../../domain';

export function AlertTag({order}: {order: Order}): ReactElement | null {
  return order.alert ? <Tag label="Needs a look" tone="warning" icon="alert-outline" /> : null;
}
