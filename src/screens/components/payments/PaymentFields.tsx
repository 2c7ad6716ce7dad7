import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {
  CheckboxRow,
  createOptions,
  FormMoneyField,
  RowGroup,
  SegmentedControl,
  type Option,
} from '../../../components';
import {PAYMENT_METHODS, type Order} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {IN_PERSON_PAYMENT_METHODS} from '../../../features/orders/orderPayloads';
import {describeBalance, type PaymentValues} from '../../../features/payments/paymentValues';
import {PAYMENT_METHOD_LABELS} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectMemberById} from '../../../sync';

type MethodOptions = Option<PaymentValues['method']>[];

export const METHOD_OPTIONS: MethodOptions = createOptions(PAYMENT_METHODS, PAYMENT_METHOD_LABELS);

const OPTIONAL_METHOD_OPTIONS: MethodOptions = [
  ...createOptions(IN_PERSON_PAYMENT_METHODS, PAYMENT_METHOD_LABELS),
  {value: null, label: 'Not paid'},
];

interface PaymentFieldsProps {
  order: Order;
  /** Offers "Not paid" in place of "Online". */
  isOptional?: boolean;
}

/** Edits the PaymentValues of the surrounding form. */
export function PaymentFields({order, isOptional}: PaymentFieldsProps): ReactElement {
  const {values, setFieldValue} = useFormikContext<PaymentValues>();
  const canChooseHolder = usePermission('cash.receive');
  const driver = useAppSelector(state => selectMemberById(state, order.driver_member_id));
  return (
    <>
      <SegmentedControl
        label="Payment method"
        options={isOptional ? OPTIONAL_METHOD_OPTIONS : METHOD_OPTIONS}
        value={values.method}
        onChange={method => setFieldValue('method', method)}
      />
      {values.method !== null && (
        <FormMoneyField
          name="amount"
          label="Amount received"
          background="surface"
          currency={values.currency}
          hint={describeBalance(order, values)}
          selectTextOnFocus
        />
      )}
      {values.method === 'cash' && canChooseHolder && driver && (
        <RowGroup>
          <CheckboxRow
            title={`${driver.name} has this cash`}
            isChecked={values.cashHolderId !== null}
            onPress={() => setFieldValue('cashHolderId', values.cashHolderId ? null : driver.id)}
          />
        </RowGroup>
      )}
    </>
  );
}
