import type {Database} from '../database/database.ts';
import {
  canReadOrder,
  DomainError,
  type Actor,
  type Audit,
  type Business,
  type Member,
  type Order,
} from '../domain/index.ts';
import {selectAudits, selectMembers, selectOrders} from './selectRecords.ts';
import {getUtcOffsets} from './utcOffsets.ts';

export function createBusinessDeletedError(): DomainError {
  return new DomainError('business_deleted', 'The business has been deleted');
}

export async function readBusiness(database: Database, businessId: string): Promise<Business> {
  const row = await database
    .selectFrom('businesses')
    .select([
      'id',
      'name',
      'currency',
      'time_zone',
      'address',
      'phone',
      'tax_number',
      'receipt_footer',
      'created_at',
      'deletion_requested_at',
      'profile_sync_version as sync_version',
    ])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(() => createBusinessDeletedError());
  return {...row, utc_offsets: getUtcOffsets(row.time_zone)};
}

export function readMember(
  database: Database,
  businessId: string,
  memberId: string,
): Promise<Member> {
  return selectMembers(database)
    .where('business_id', '=', businessId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(
      () => new DomainError('not_found', `member ${memberId} does not exist`),
    );
}

export function readAudit(database: Database, businessId: string, auditId: string): Promise<Audit> {
  return selectAudits(database)
    .where('business_id', '=', businessId)
    .where('id', '=', auditId)
    .executeTakeFirstOrThrow(() => new DomainError('not_found', `audit ${auditId} does not exist`));
}

/** Returns undefined also for an order that the actor may not read. */
export async function findOrder(
  database: Database,
  actor: Actor,
  orderId: string,
): Promise<Order | undefined> {
  const order = await selectOrders(database)
    .where('business_id', '=', actor.business_id)
    .where('id', '=', orderId)
    .executeTakeFirst();
  return order && canReadOrder(actor, order) ? order : undefined;
}
