import {
  formatPlainAmount,
  parseAmount,
  WALK_IN_CUSTOMER_NAME,
  type FulfilmentMethod,
  type OrderChannel,
  type OrderFields,
} from '../../../domain';

/** An order's fields as typed. An empty string stands for no value. */
export interface OrderFormValues {
  channel: OrderChannel;
  fulfilment_method: FulfilmentMethod;
  customer_name: string;
  customer_phone: string;
  address: string;
  note: string;
  due_date: string;
  delivery_fee: string;
  discount: string;
  tax: string;
}

export function convertToFormValues(
  fields: Partial<OrderFields>,
  currency: string,
): OrderFormValues {
  const formatAmount = (cents = 0) => (cents === 0 ? '' : formatPlainAmount(cents, currency));
  return {
    channel: fields.channel ?? 'phone',
    fulfilment_method: fields.fulfilment_method ?? 'delivery',
    customer_name: fields.customer_name ?? '',
    customer_phone: fields.customer_phone ?? '',
    address: fields.address ?? '',
    note: fields.note ?? '',
    due_date: fields.due_date ?? '',
    delivery_fee: formatAmount(fields.delivery_fee_cents),
    discount: formatAmount(fields.discount_cents),
    tax: formatAmount(fields.tax_cents),
  };
}

export function convertToOrderFields(values: OrderFormValues, currency: string): OrderFields {
  return {
    channel: values.channel,
    fulfilment_method: values.fulfilment_method,
    customer_name: values.customer_name.trim(),
    customer_phone: values.customer_phone.trim() || null,
    address: values.address.trim() || null,
    note: values.note.trim() || null,
    due_date: values.due_date || null,
    delivery_fee_cents: parseAmount(values.delivery_fee, currency) ?? 0,
    discount_cents: parseAmount(values.discount, currency) ?? 0,
    tax_cents: parseAmount(values.tax, currency) ?? 0,
  };
}

/** Sets the channel, and adds or removes the counter sale's defaults. Typed details are kept. */
export function changeChannel(values: OrderFormValues, channel: OrderChannel): OrderFormValues {
  if (channel === 'in_store' && values.customer_name === '' && values.address === '') {
    return {
      ...values,
      channel,
      customer_name: WALK_IN_CUSTOMER_NAME,
      fulfilment_method: 'collection',
    };
  }
  if (channel !== 'in_store' && values.customer_name === WALK_IN_CUSTOMER_NAME) {
    return {...values, channel, customer_name: '', fulfilment_method: 'delivery'};
  }
  return {...values, channel};
}
