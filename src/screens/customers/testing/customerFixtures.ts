import type {Customer} from '../../../services/generatedApi';

export const CUSTOMER: Customer = {
  customer_key: 'phone:1632960001',
  name: 'Quay Deli',
  phone: '01632 960001',
  address: '3 Quay Street',
  order_count: 12,
  spent_cents: 48_000,
  owed_cents: 1500,
  last_order_at: '2026-03-02T09:00:00.000Z',
};

export const CUSTOMER_ORDER_FIELDS = {
  customer_name: CUSTOMER.name,
  customer_phone: CUSTOMER.phone,
  address: CUSTOMER.address,
};
