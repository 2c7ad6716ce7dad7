import type {ReactElement} from 'react';
import {Banner} from '../../components';
import {isOverpaid, type Order} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {usePermission} from '../../features/business/usePermission';

export function OverpaymentBanner({order}: {order: Order}): ReactElement | null {
  const canRefund = usePermission('payments.refund');
  const {formatMoney} = useFormatter();
  if (!canRefund || !isOverpaid(order)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cash-multiple"
      title="Possible duplicate payment"
      message={`Payments are ${formatMoney(order.paid_cents - order.grand_total_cents)} more than the total. Check them below, and refund the extra.`}
    />
  );
}
