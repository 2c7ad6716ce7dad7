import type {ReactElement} from 'react';
import {Row} from '../../../components';
import {PrintButton} from '../../components/orders/PrintButton';
import {PickListButton} from '../../packing/entryPoints/PickListButton';
import {BulkConfirmButton} from './BulkConfirmButton';
import type {OrderSelection} from './useOrderSelection';

/** Each action is a button that renders nothing for a role that cannot use it. */
export function BulkActionBar({selection}: {selection: OrderSelection}): ReactElement {
  const {orders, stop} = selection;
  return (
    <Row wrap>
      <PrintButton label="Print" orders={orders} initialType="label" />
      <PickListButton orders={orders} onDone={stop} />
      <BulkConfirmButton orders={orders} onDone={stop} />
    </Row>
  );
}
