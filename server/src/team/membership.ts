import type {DatabaseTransaction} from '../database/database.ts';
import {DomainError} from '../domain/index.ts';

/** Locks the user row, so that concurrent requests cannot make the user a member of two businesses. */
export async function lockUserForJoining(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<{email: string; name: string}> {
  const user = await transaction
    .updateTable('users')
    .set({membership_end_reason: null})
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
