import {sql} from 'kysely';
import {
  formatPlainAmount,
  MAX_ORDER_LINE_COUNT,
  type Order,
  type OrderLine,
} from '../domain/index.ts';
import {escapeCode, escapeText} from './csv.ts';
import {formatLocalTime, type ExportDefinition} from './exportDefinition.ts';

type LineRow = Omit<Order, 'lines' | 'events' | 'payments' | 'proofs'> &
  Pick<OrderLine, 'name' | 'sku' | 'qty' | 'unit_price_cents' | 'returned_qty'> & {
    local_time: string;
    driver_name: string | null;
    is_first_line: boolean;
  };

/** An amount of the whole order appears in its first row only, so that the column adds up. */
function createOrderAmountColumn(
  field: keyof Order & `${string}_cents`,
): (row: LineRow, currency: string) => string | null {
  return (row, currency) => (row.is_first_line ? formatPlainAmount(row[field], currency) : null);
}

function getPaymentStatus({paid_cents, amount_due_cents}: LineRow): string {
  if (paid_cents === 0) {
    return 'unpaid';
  }
  return amount_due_cents > 0 ? 'partially paid' : 'paid';
}

/** One row for each order line. */
export const orderExport: ExportDefinition<LineRow> = {
  selectKeys: ({business, since}) => sql`
    select id from orders
    where business_id = ${business.id} and created_at >= ${since} order by number`,
  selectRows: ({business}, keysJson) => sql`
    select orders.id, number, external_number, orders.status, channel, customer_name,
      customer_phone, address, note, fulfilment_method, due_date, tracking_number,
      delivery_fee_cents, discount_cents, tax_cents, grand_total_cents, paid_cents,
      amount_due_cents, line.name, sku, qty, unit_price_cents, returned_qty,
      driver.name as driver_name, ${formatLocalTime('orders.created_at', business)} as local_time,
      row_number() over (partition by number order by position) = 1 as is_first_line
    from json_to_recordset(${keysJson}) as keys (id uuid)
    cross join lateral (select * from orders
      where business_id = ${business.id} and id = keys.id limit 1) orders
    cross join lateral (select * from order_lines
      where business_id = ${business.id} and order_id = keys.id limit ${MAX_ORDER_LINE_COUNT}) line
    left join members driver on driver.id = driver_member_id
    order by number, position`,
  columns: {
    'Order number': row => row.number,
    'Store order': row => escapeCode(row.external_number),
    'Created at': row => row.local_time,
    Status: row => row.status,
    Channel: row => row.channel,
    Customer: row => escapeText(row.customer_name),
    Phone: row => escapeCode(row.customer_phone),
    Address: row => escapeText(row.address),
    Note: row => escapeText(row.note),
    'Fulfilment method': row => row.fulfilment_method,
    'Due date': row => row.due_date,
    Driver: row => escapeText(row.driver_name),
    'Tracking number': row => escapeCode(row.tracking_number),
    Product: row => escapeText(row.name),
    SKU: row => escapeCode(row.sku),
    Quantity: row => row.qty,
    Returned: row => row.returned_qty,
    'Unit price': (row, currency) => formatPlainAmount(row.unit_price_cents, currency),
    'Delivery fee': createOrderAmountColumn('delivery_fee_cents'),
    Discount: createOrderAmountColumn('discount_cents'),
    Tax: createOrderAmountColumn('tax_cents'),
    'Grand total': createOrderAmountColumn('grand_total_cents'),
    'Amount paid': createOrderAmountColumn('paid_cents'),
    'Amount due': createOrderAmountColumn('amount_due_cents'),
    'Payment status': getPaymentStatus,
    Currency: (_row, currency) => currency,
    'Packrun order ID': row => row.id,
  },
};
