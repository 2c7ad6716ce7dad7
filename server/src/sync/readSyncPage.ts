import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import type {MemberAuth} from '../auth/authenticate.ts';
import type {Database} from '../database/database.ts';
import {CLOSED_RECORD_RETENTION_DAYS, hasPermission, MS_PER_DAY} from '../domain/index.ts';
import {decodeCursor, encodeCursor} from '../records/cursor.ts';
import {createBusinessDeletedError, readBusiness} from '../records/readRecords.ts';
import {
  selectAudits,
  selectMembers,
  selectOrders,
  selectProducts,
} from '../records/selectRecords.ts';
import type {SyncPage} from './schemas.ts';

const PAGE_ORDER_COUNT = 1_000;
const PAGE_PRODUCT_COUNT = 2_500;

const cursorSchema = z.object({
  /** The database epoch, member and role for which the cursor is valid. */
  scope: z.string(),
  /** The phone has every change up to this sync_version. */
  version: z.int().min(0),
  /** The sync_version at which its full sync began. Earlier records are sent only if retained. */
  full_sync_version: z.int().min(0),
});

type Cursor = z.output<typeof cursorSchema>;
type Filter = RawBuilder<boolean>;
type Filters = Record<'orders' | 'products' | 'audits' | 'members', Filter>;

function buildRetentionFilter(): Filter {
  const earliestClosedAt = new Date(Date.now() - CLOSED_RECORD_RETENTION_DAYS * MS_PER_DAY);
  return sql`closed_at is null or closed_at >= ${earliestClosedAt}`;
}

function buildOrderRetentionFilter(): Filter {
  return sql`(${buildRetentionFilter()} or needs_unpacking or alert is not null)`;
}

/** Selects, in each table, the rows after the cursor that the member may read. */
function buildFilters({business_id, member_id, role}: MemberAuth, cursor: Cursor): Filters {
  const isAfterCursor = sql`business_id = ${business_id} and sync_version > ${cursor.version}`;
  // A record that leaves the retention window during a full sync must still reach the phone.
  const isAfterFullSync =
    cursor.version < cursor.full_sync_version
      ? sql`sync_version > ${cursor.full_sync_version}`
      : sql`true`;
  const isStaff = sql.lit(hasPermission(role, 'orders.read_all'));
  const canReadProducts = sql.lit(hasPermission(role, 'products.read'));
  return {
    orders: sql`${isAfterCursor} and (${isStaff} or driver_member_id = ${member_id})
      and (${isAfterFullSync} or ${buildOrderRetentionFilter()})`,
    products: sql`${isAfterCursor} and ${canReadProducts}`,
    audits: sql`${isAfterCursor} and ${canReadProducts}
      and (${isAfterFullSync} or ${buildRetentionFilter()})`,
    members: sql`${isAfterCursor} and (${isStaff} or id = ${member_id})`,
  };
}

/** A page ends at a whole sync_version, so it never holds part of a change. */
async function findPageEndVersion(
  database: Database,
  filters: Filters,
  cursor: Cursor,
  latestVersion: number,
): Promise<number> {
  // In a full sync, scanning the sync_version index would read all history. "+ 0" prevents that.
  const orderSortKey =
    cursor.version < cursor.full_sync_version ? sql`sync_version + 0` : sql`sync_version`;
  const endVersion = sql<number>`least(${latestVersion}::bigint,
    (select sync_version from orders where ${filters.orders}
      order by ${orderSortKey} offset ${PAGE_ORDER_COUNT - 1} limit 1),
    (select sync_version from products where ${filters.products}
      order by sync_version offset ${PAGE_PRODUCT_COUNT - 1} limit 1))`;
  return (await database.selectNoFrom(endVersion.as('version')).executeTakeFirstOrThrow()).version;
}

async function readRecords(
  database: Database,
  filters: Filters,
  endVersion: number,
): Promise<Pick<SyncPage, keyof Filters>> {
  const isInPage = sql<boolean>`sync_version <= ${endVersion}`;
  return {
    members: await selectMembers(database).where(filters.members).where(isInPage).execute(),
    products: await selectProducts(database).where(filters.products).where(isInPage).execute(),
    orders: await selectOrders(database).where(filters.orders).where(isInPage).execute(),
    audits: await selectAudits(database).where(filters.audits).where(isInPage).execute(),
  };
}

async function readAssignedOrderIds(database: Database, auth: MemberAuth): Promise<string[]> {
  const orders = await database
    .selectFrom('orders')
    .select('id')
    .where('business_id', '=', auth.business_id)
    .where('driver_member_id', '=', auth.member_id)
    .where(buildOrderRetentionFilter())
    .execute();
  return orders.map(order => order.id);
}

/** `database` must be a repeatable-read transaction, so that the page is one snapshot. */
export async function readSyncPage(
  database: Database,
  auth: MemberAuth,
  since: string | undefined,
): Promise<SyncPage> {
  const {epoch, latestVersion} = await database
    .selectFrom(['businesses', 'database_epoch'])
    .select(['database_epoch.id as epoch', 'sync_version as latestVersion'])
    .where('businesses.id', '=', auth.business_id)
    .executeTakeFirstOrThrow(() => createBusinessDeletedError());
  const scope = [epoch, auth.member_id, auth.role].join();
  const sentCursor = decodeCursor(cursorSchema, since);
  const isCursorValid = sentCursor?.scope === scope && sentCursor.version <= latestVersion;
  const cursor = isCursorValid ? sentCursor : {scope, version: 0, full_sync_version: latestVersion};

  const page: SyncPage = {
    cursor: encodeCursor(cursor),
    has_more: false,
    is_full_sync: !isCursorValid,
    business: await readBusiness(database, auth.business_id),
    members: [],
    products: [],
    orders: [],
    audits: [],
    assigned_order_ids: hasPermission(auth.role, 'orders.read_all')
      ? undefined
      : await readAssignedOrderIds(database, auth),
  };
  if (cursor.version === latestVersion) {
    return page;
  }
  const filters = buildFilters(auth, cursor);
  const endVersion = await findPageEndVersion(database, filters, cursor, latestVersion);
  return {
    ...page,
    ...(await readRecords(database, filters, endVersion)),
    cursor: encodeCursor({...cursor, version: endVersion}),
    has_more: endVersion < latestVersion,
  };
}
