import type {MemberAuth} from '../auth/authenticate.ts';
import {runBusinessTransaction, type BusinessTransaction} from '../changes/businessTransaction.ts';
import type {ServerContext} from '../context.ts';
import {DomainError, isLastAdmin, type Member, type Role} from '../domain/index.ts';
import {readBusiness} from '../records/readRecords.ts';
import {selectMembers} from '../records/selectRecords.ts';
import {requireMember, updateMember} from './membership.ts';
import {moveOpenOrders} from './moveOpenOrders.ts';

interface MemberChange {
  member_id: string;
  /** Who takes a driver's open orders. Null returns them to the dispatch board. */
  replacement_driver_id?: string | null;
}

async function assertNotLastAdmin(
  {database, businessId}: BusinessTransaction,
  member: Member,
): Promise<void> {
  const members = await selectMembers(database).where('business_id', '=', businessId).execute();
  if (isLastAdmin(member, members)) {
    throw new DomainError('last_admin', `member ${member.id} is the only active Admin`);
  }
}

export async function changeRole(
  context: ServerContext,
  actor: MemberAuth,
  {member_id, role, replacement_driver_id}: MemberChange & {role: Role},
): Promise<Member> {
  const changedMember = await runBusinessTransaction(
    context,
    actor.business_id,
    async transaction => {
      const member = await requireMember(transaction, member_id, ['active', 'invited']);
      if (member.role === role) {
        return member;
      }
      await assertNotLastAdmin(transaction, member);
      await moveOpenOrders(transaction, actor.member_id, member_id, replacement_driver_id);
      return updateMember(transaction, member_id, {role});
    },
  );
  // The phone reconnects, and joins the rooms of its new role.
  context.realtime.disconnectMember(member_id);
  return changedMember;
}

export async function removeMember(
  context: ServerContext,
  actor: MemberAuth,
  {member_id, replacement_driver_id}: MemberChange,
): Promise<Member> {
  const removedMember = await runBusinessTransaction(
    context,
    actor.business_id,
    async transaction => {
      const member = await requireMember(transaction, member_id, ['active']);
      await assertNotLastAdmin(transaction, member);
      await moveOpenOrders(transaction, actor.member_id, member_id, replacement_driver_id);
      await transaction.database
        .updateTable('users')
        .set({
          membership_end_reason: 'membership_ended',
          membership_end_business_id: actor.business_id,
        })
        .where('id', '=', member.user_id)
        .execute();
      return updateMember(transaction, member_id, {status: 'removed'});
    },
  );
  context.realtime.disconnectMember(member_id);
  return removedMember;
}

/** The last Admin can leave only a business whose deletion has been requested. */
export async function leaveBusiness(
  context: ServerContext,
  businessId: string,
  memberId: string,
): Promise<void> {
  await runBusinessTransaction(context, businessId, async transaction => {
    const member = await requireMember(transaction, memberId, ['active']);
    const business = await readBusiness(transaction.database, businessId);
    if (!business.deletion_requested_at) {
      await assertNotLastAdmin(transaction, member);
    }
    await moveOpenOrders(transaction, memberId, memberId, null);
    await updateMember(transaction, memberId, {status: 'removed'});
  });
  context.realtime.disconnectMember(memberId);
}
