import type {ReactElement} from 'react';
import {
  IconTile,
  ListRow,
  PAYMENT_METHOD_ICONS,
  RowGroup,
  SectionHeader,
  Text,
} from '../../components';
import type {Order, Payment} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {joinDetails, PAYMENT_METHOD_LABELS} from '../../formatting';
import {useAppSelector} from '../../store';
import {selectMemberById} from '../../sync';

export function PaymentsSection({order}: {order: Order}): ReactElement | null {
  if (order.payments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Payments" />
      <RowGroup>
        {order.payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
    </>
  );
}

function PaymentRow({payment}: {payment: Payment}): ReactElement {
  const {amount_cents, method, holder_member_id, member_id, at} = payment;
  const {formatMoney, formatDateTime} = useFormatter();
  const member = useAppSelector(state => selectMemberById(state, holder_member_id ?? member_id));
  const isRefund = amount_cents < 0;
  return (
    <ListRow
      title={isRefund ? `${PAYMENT_METHOD_LABELS[method]} refund` : PAYMENT_METHOD_LABELS[method]}
      subtitle={joinDetails(member?.name, formatDateTime(at))}
      leading={
        <IconTile icon={PAYMENT_METHOD_ICONS[method]} tone={isRefund ? 'danger' : 'success'} />
      }
      trailing={
        <Text variant="bodyStrong" color={isRefund ? 'danger' : 'text'}>
          {formatMoney(amount_cents)}
        </Text>
      }
    />
  );
}
