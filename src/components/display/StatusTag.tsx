import type {ReactElement} from 'react';
import type {OrderStatus} from '../../domain';
import {STATUS_LABELS} from '../../formatting';
import {STATUS_APPEARANCE} from './orderAppearance';
import {Tag} from './Tag';

export function StatusTag({status}: {status: OrderStatus}): ReactElement {
  return <Tag label={STATUS_LABELS[status]} {...STATUS_APPEARANCE[status]} />;
}
