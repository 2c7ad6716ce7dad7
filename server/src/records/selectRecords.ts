// Each function starts a query whose rows are API records. The caller adds the filter.
import {sql, type AliasedRawBuilder, type SelectQueryBuilder} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database} from '../database/database.ts';
import type {DB} from '../database/generatedSchema.ts';
import type {Audit, AuditCount, AuditReset, Member, Order, Product} from '../domain/index.ts';

type OrderQuery = SelectQueryBuilder<DB, 'orders', Order>;

/** Formats in SQL, because the driver's type parsers do not reach values inside JSON. */
function selectTimestamp<Column extends string>(column: Column): AliasedRawBuilder<string, Column> {
  return sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(
    column,
  );
}

const BELONGS_TO_ORDER = sql<boolean>`business_id = orders.business_id and order_id = orders.id`;

export function selectMembers(database: Database): SelectQueryBuilder<DB, 'members', Member> {
  return database
    .selectFrom('members')
    .select([
      'id',
      'business_id',
      'user_id',
      'email',
      'name',
      'role',
      'status',
      'cash_in_hand_cents',
      'sync_version',
    ]);
}

export function selectProducts(database: Database): SelectQueryBuilder<DB, 'products', Product> {
  return database
    .selectFrom('products')
    .select([
      'id',
      'business_id',
      'name',
      'sku',
      'barcode',
      'alternate_barcodes',
      'price_cents',
      'stock',
      'low_stock_threshold',
      'available',
      'photo_url',
      'category',
      'shelf_location',
      'is_stock_tracked',
      'is_archived',
      selectTimestamp('last_counted_at'),
      selectTimestamp('updated_at'),
      'sync_version',
    ]);
}

export function selectOrders(database: Database): OrderQuery {
  const lines = database
    .selectFrom('order_lines')
    .select([
      'id',
      'product_id',
      'name',
      'sku',
      'qty',
      'unit_price_cents',
      'packed_qty',
      'returned_qty',
    ]);
  const events = database
    .selectFrom('status_events')
    .select([
      'id',
      'order_version',
      'from_status',
      'to_status',
      'member_id',
      'driver_member_id',
      'reason',
      selectTimestamp('at'),
    ]);
  const payments = database
    .selectFrom('payments')
    .select([
      'id',
      'amount_cents',
      'method',
      'member_id',
      'holder_member_id',
      selectTimestamp('at'),
    ]);
  const proofs = database
    .selectFrom('delivery_proofs')
    .select(['recipient_name', 'photo_url', 'signature_path', 'member_id', selectTimestamp('at')]);
  return database
    .selectFrom('orders')
    .select([
      'id',
      'business_id',
      'number',
      'external_number',
      'channel',
      'customer_name',
      'customer_phone',
      'address',
      'note',
      'status',
      'fulfilment_method',
      'due_date',
      'tracking_number',
      'total_cents',
      'delivery_fee_cents',
      'discount_cents',
      'tax_cents',
      'grand_total_cents',
      'returned_cents',
      'paid_cents',
      'amount_due_cents',
      'sales_cents',
      'driver_member_id',
      'needs_unpacking',
      'alert',
      'created_by',
      selectTimestamp('created_at'),
      selectTimestamp('updated_at'),
      selectTimestamp('closed_at'),
      'version',
      'sync_version',
      jsonArrayFrom(lines.where(BELONGS_TO_ORDER).orderBy('position')).as('lines'),
      jsonArrayFrom(events.where(BELONGS_TO_ORDER).orderBy('order_version')).as('events'),
      jsonArrayFrom(payments.where(BELONGS_TO_ORDER).orderBy('position')).as('payments'),
      jsonArrayFrom(proofs.where(BELONGS_TO_ORDER).orderBy('position')).as('proofs'),
    ]);
}

export function selectAuditCounts(
  database: Database,
): SelectQueryBuilder<DB, 'audit_counts', AuditCount> {
  return database
    .selectFrom('audit_counts')
    .select([
      'product_id',
      'counted',
      'expected',
      selectTimestamp('first_counted_at'),
      'needs_recount',
    ])
    .orderBy('position');
}

export function selectAuditHeaders(
  database: Database,
): SelectQueryBuilder<DB, 'audits', Omit<Audit, 'counts'>> {
  return database
    .selectFrom('audits')
    .select([
      'id',
      'business_id',
      'status',
      'started_by',
      selectTimestamp('started_at'),
      selectTimestamp('closed_at'),
      'sync_version',
      sql<AuditReset[]>`resets`.as('resets'),
    ]);
}

export function selectAudits(database: Database): SelectQueryBuilder<DB, 'audits', Audit> {
  const counts = selectAuditCounts(database).where(
    sql<boolean>`business_id = audits.business_id and audit_id = audits.id`,
  );
  return selectAuditHeaders(database).select(jsonArrayFrom(counts).as('counts'));
}
