import {useState, type ReactElement} from 'react';
import {
  Button,
  MoneyField,
  PAYMENT_METHOD_ICONS,
  Row,
  Sheet,
  useIsCompactWidth,
} from '../../../components';
import {formatPlainAmount, parseAmount, type PaymentMethod} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {IN_PERSON_PAYMENT_METHODS} from '../../../features/orders/orderPayloads';
import {PAYMENT_METHOD_LABELS} from '../../../formatting';
import {AmountBanner} from '../../components/payments/AmountBanner';

interface ChargeSheetProps {
  totalCents: number;
  onCharge: (method: PaymentMethod, changeCents: number) => unknown;
  onClose: () => void;
}

export function ChargeSheet({totalCents, onCharge, onClose}: ChargeSheetProps): ReactElement {
  const {currency, formatMoney} = useFormatter();
  const isCompact = useIsCompactWidth();
  const [cashText, setCashText] = useState('');
  const [isCashAttempted, setIsCashAttempted] = useState(false);
  const cashCents = cashText.trim() === '' ? totalCents : (parseAmount(cashText, currency) ?? 0);
  const changeCents = cashCents - totalCents;

  const chargeCustomer = (method: PaymentMethod) => {
    if (method !== 'cash') {
      onCharge(method, 0);
    } else if (changeCents >= 0) {
      onCharge(method, changeCents);
    } else {
      setIsCashAttempted(true);
    }
  };

  return (
    <Sheet
      isOpen
      title={`Charge ${formatMoney(totalCents)}`}
      onClose={onClose}
      footer={
        <Row>
          {IN_PERSON_PAYMENT_METHODS.map(method => (
            <Button
              key={method}
              label={PAYMENT_METHOD_LABELS[method]}
              icon={isCompact ? undefined : PAYMENT_METHOD_ICONS[method]}
              fill
              onPress={() => chargeCustomer(method)}
            />
          ))}
        </Row>
      }>
      <MoneyField
        label="Cash received (optional)"
        background="surface"
        currency={currency}
        placeholder={formatPlainAmount(totalCents, currency)}
        value={cashText}
        onChangeText={setCashText}
        hint={changeCents > 0 ? undefined : 'Enter it to work out the change.'}
        error={
          isCashAttempted && changeCents < 0 ? `Enter at least ${formatMoney(totalCents)}` : null
        }
      />
      {changeCents > 0 && (
        <AmountBanner label="Change" icon="cash" tone="success" cents={changeCents} />
      )}
    </Sheet>
  );
}
