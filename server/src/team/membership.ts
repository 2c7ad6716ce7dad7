import type {Updateable} from 'kysely';
import type {BusinessTransaction} from '../changes/businessTransaction.ts';
import type {DatabaseTransaction} from '../database/database.ts';
import type {Members} from '../database/generatedSchema.ts';
import {DomainError, type Member, type MemberStatus} from '../domain/index.ts';
import {readMember} from '../records/readRecords.ts';

/** Locks the user row, so that concurrent requests cannot make the user a member of two businesses. */
export async function lockUserForJoining(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<{email: string; name: string}> {
  const user = await transaction
    .updateTable('users')
    .set({membership_end_reason: null, membership_end_business_id: null})
    .where('id', '=', userId)
    .returning(['email', 'name'])
    .executeTakeFirstOrThrow();
  const activeMember = await transaction
    .selectFrom('members')
    .select('id')
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (activeMember) {
    throw new DomainError('already_member', 'The user is already an active member of a business');
  }
  return user;
}

export async function requireMember(
  {database, businessId}: BusinessTransaction,
  memberId: string,
  statuses: MemberStatus[],
): Promise<Member> {
  const member = await readMember(database, businessId, memberId);
  if (!statuses.includes(member.status)) {
    throw new DomainError(
      'not_found',
      `member ${memberId} must be ${statuses.join(' or ')}, but is ${member.status}`,
    );
  }
  return member;
}

/** Writes a member so that the change syncs and is published. */
export async function updateMember(
  {database, businessId, syncVersion, changedRecords}: BusinessTransaction,
  memberId: string,
  values: Updateable<Members>,
): Promise<Member> {
  await database
    .updateTable('members')
    .set({...values, sync_version: syncVersion})
    .where('business_id', '=', businessId)
    .where('id', '=', memberId)
    .execute();
  const member = await readMember(database, businessId, memberId);
  changedRecords.addMember(member);
  return member;
}
