import {deleteUserSessions, disconnectSessions} from '../auth/revokeSessions.ts';
import {runBusinessTransaction} from '../changes/businessTransaction.ts';
import type {ServerContext} from '../context.ts';
import {selectMembers} from '../records/selectRecords.ts';
import {leaveBusiness} from '../team/changeMember.ts';
import {updateMember} from '../team/membership.ts';
import {readUser} from './readAccount.ts';

/** Orders refer to member rows, so those stay, without the personal details. */
const ANONYMOUS_MEMBER = {
  name: 'Former member',
  email: '',
  user_id: null,
  status: 'removed',
} as const;

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const {email} = await readUser(context.database, userId);
  const members = await selectMembers(context.database).where('user_id', '=', userId).execute();
  // Leaving is the only step that can be refused, so it comes first.
  const activeMember = members.find(member => member.status === 'active');
  if (activeMember) {
    await leaveBusiness(context, activeMember.business_id, activeMember.id);
  }
  for (const {id, business_id} of members) {
    await runBusinessTransaction(context, business_id, transaction =>
      updateMember(transaction, id, ANONYMOUS_MEMBER),
    );
  }
  const sessionIds = await context.database.transaction().execute(async transaction => {
    await transaction
      .deleteFrom('mail_tokens')
      .where('email', '=', email)
      .where('purpose', '<>', 'invite')
      .execute();
    const deletedSessionIds = await deleteUserSessions(transaction, userId);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return deletedSessionIds;
  });
  disconnectSessions(context, sessionIds);
}
