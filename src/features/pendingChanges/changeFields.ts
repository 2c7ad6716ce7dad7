import type {FulfilmentMethod, OrderChannel, OrderFields, ProductFields} from '../../domain';
import {CHANNEL_LABELS, formatDay, formatMoney, FULFILMENT_LABELS} from '../../formatting';
import type {RootState} from '../../store';
import {selectBusiness, selectProductById} from '../../sync';

export type EditableFields = Partial<OrderFields & ProductFields>;
type FieldName = keyof EditableFields;

const FIELD_LABELS: Record<FieldName, string> = {
  customer_name: 'Customer',
  customer_phone: 'Phone number',
  address: 'Address',
  note: 'Note',
  channel: 'Channel',
  fulfilment_method: 'Delivery method',
  due_date: 'Due date',
  delivery_fee_cents: 'Delivery fee',
  discount_cents: 'Discount',
  tax_cents: 'Tax',
  name: 'Name',
  sku: 'SKU',
  barcode: 'Barcode',
  alternate_barcodes: 'Extra barcode',
  price_cents: 'Price',
  low_stock_threshold: 'Low-stock level',
  available: 'Availability',
  photo_url: 'Photo',
  category: 'Category',
  shelf_location: 'Shelf',
  is_stock_tracked: 'Stock tracking',
  is_archived: 'Archive',
};

export function listChangedFields(fields: EditableFields): {name: FieldName; label: string}[] {
  return (Object.keys(FIELD_LABELS) as FieldName[])
    .filter(name => fields[name] !== undefined)
    .map(name => ({name, label: FIELD_LABELS[name]}));
}

export function formatAmount(state: RootState, cents: number): string {
  return formatMoney(cents, selectBusiness(state)?.currency ?? 'USD');
}

export function getProductName(state: RootState, productId: string): string {
  return selectProductById(state, productId)?.name ?? 'an unknown product';
}

export function formatField(state: RootState, fields: EditableFields, name: FieldName): string {
  const value = fields[name];
  if (typeof value === 'boolean') {
    return value ? 'On' : 'Off';
  }
  if (typeof value === 'number') {
    return name.endsWith('_cents') ? formatAmount(state, value) : String(value);
  }
  if (!value?.length) {
    return 'None';
  }
  if (Array.isArray(value)) {
    return value.join(', ');
  }
  switch (name) {
    case 'channel':
      return CHANNEL_LABELS[value as OrderChannel];
    case 'fulfilment_method':
      return FULFILMENT_LABELS[value as FulfilmentMethod];
    case 'due_date':
      return formatDay(value);
    case 'photo_url':
      return 'A photo';
    default:
      return value;
  }
}
