import {sql} from 'kysely';
import type {MovementReason} from '../domain/index.ts';
import {escapeCode, escapeText} from './csv.ts';
import {formatLocalTime, type ExportDefinition} from './exportDefinition.ts';

interface MovementRow {
  local_time: string;
  name: string;
  sku: string;
  delta: number;
  balance: number;
  reason: MovementReason;
  note: string | null;
  order_number: number | null;
  member_name: string | null;
}

export const movementExport: ExportDefinition<MovementRow> = {
  selectKeys: ({business, since}) => sql`
    select product_id, position from stock_movements
    where business_id = ${business.id} and at >= ${since} order by position`,
  selectRows: ({business}, keysJson) => sql`
    select ${formatLocalTime('at', business)} as local_time, products.name, sku, delta, balance,
      reason, movement.note, orders.number as order_number, members.name as member_name
    from json_to_recordset(${keysJson}) as keys (product_id uuid, position bigint)
    cross join lateral (select * from stock_movements
      where business_id = ${business.id} and product_id = keys.product_id
        and position = keys.position limit 1) movement
    cross join lateral (select name, sku from products
      where business_id = ${business.id} and id = keys.product_id limit 1) products
    left join lateral (select number from orders
      where business_id = ${business.id} and id = movement.order_id limit 1) orders on true
    left join members on members.id = member_id
    order by keys.position`,
  columns: {
    Time: row => row.local_time,
    Product: row => escapeText(row.name),
    SKU: row => escapeCode(row.sku),
    Change: row => row.delta,
    'Stock after': row => row.balance,
    Reason: row => row.reason,
    'Order number': row => row.order_number,
    Member: row => escapeText(row.member_name),
    Note: row => escapeText(row.note),
  },
};
