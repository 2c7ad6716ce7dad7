export const LATER = {date_modified_gmt: '2025-03-01T09:05:00'};

export function buildOrder(fields: object = {}): object {
  return {
    id: 727,
    number: '727',
    status: 'processing',
    currency: 'GBP',
    date_created_gmt: '2025-03-01T09:00:00',
    date_modified_gmt: '2025-03-01T09:00:00',
    date_paid_gmt: null,
    discount_total: '10.00',
    shipping_total: '0.00',
    total_tax: '4.00',
    total: '44.00',
    payment_method: 'cod',
    customer_note: '',
    billing: {phone: '01632 960001'},
    shipping: {
      first_name: 'Bed &amp;',
      last_name: 'Breakfast',
      address_1: '1 Mill Lane',
      city: 'Leeds',
    },
    shipping_lines: [{method_id: 'flat_rate'}],
    line_items: [
      {
        name: 'Tea',
        sku: 'TEA-1',
        variation_id: 0,
        quantity: 2,
        subtotal: '50.00',
        total: '40.00',
        price: 20,
      },
    ],
    ...fields,
  };
}
