import {verifyOwnMailCredential} from '../account/verifyOwnMailCredential.ts';
import {CONFIRMED_EMAIL_VALUES} from '../auth/mailSignIn.ts';
import {
  consumeMailToken,
  createInvalidCodeError,
  readLinkToken,
  type MailToken,
} from '../auth/mailTokens.ts';
import type {TokenOrCode} from '../auth/schemas.ts';
import {runBusinessTransaction} from '../changes/businessTransaction.ts';
import type {ServerContext} from '../context.ts';
import {lockUserForJoining, updateMember} from './membership.ts';
import {listPendingInvites, type InviteSummary} from './pendingInvites.ts';

async function readInvite(
  {database}: ServerContext,
  {email, business_id}: MailToken,
): Promise<InviteSummary> {
  const invites = await listPendingInvites(database, email);
  const invite = invites.find(candidate => candidate.business_id === business_id);
  if (!invite) {
    throw createInvalidCodeError();
  }
  return invite;
}

export async function previewInvite(context: ServerContext, token: string): Promise<InviteSummary> {
  return readInvite(context, await readLinkToken(context.database, 'invite', token));
}

export async function acceptInvite(
  context: ServerContext,
  userId: string,
  credential: TokenOrCode,
): Promise<void> {
  const mailToken = await verifyOwnMailCredential(context, 'invite', userId, credential);
  const invite = await readInvite(context, mailToken);
  await runBusinessTransaction(context, invite.business_id, async transaction => {
    const {database} = transaction;
    await consumeMailToken(database, mailToken);
    const {name} = await lockUserForJoining(database, userId);
    await database
      .updateTable('users')
      .set(CONFIRMED_EMAIL_VALUES)
      .where('id', '=', userId)
      .execute();
    await updateMember(transaction, invite.member_id, {user_id: userId, name, status: 'active'});
  });
}
