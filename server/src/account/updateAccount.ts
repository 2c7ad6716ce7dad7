import type {UserAuth} from '../auth/authenticate.ts';
import {CONFIRMED_EMAIL_VALUES} from '../auth/mailSignIn.ts';
import {consumeMailToken, deleteMailTokens} from '../auth/mailTokens.ts';
import {hashPassword} from '../auth/passwords.ts';
import {checkPassword} from '../auth/passwordSignIn.ts';
import {deleteUserSessions, disconnectSessions} from '../auth/revokeSessions.ts';
import type {TokenOrCode} from '../auth/schemas.ts';
import {lockSession} from '../auth/sessions.ts';
import {runBusinessTransaction} from '../changes/businessTransaction.ts';
import type {ServerContext} from '../context.ts';
import {DomainError} from '../domain/index.ts';
import {selectMembers} from '../records/selectRecords.ts';
import {updateMember} from '../team/membership.ts';
import {readUser} from './readAccount.ts';
import {verifyOwnMailCredential} from './verifyOwnMailCredential.ts';

/** A user who signs in only by mail has no password to give. */
export async function assertCurrentPassword(
  context: ServerContext,
  userId: string,
  password = '',
): Promise<void> {
  const {email, password_hash} = await readUser(context.database, userId);
  if (password_hash && !(await checkPassword(context, email, password_hash, password))) {
    throw new DomainError('wrong_password', 'current_password is incorrect');
  }
}

export async function renameUser(
  context: ServerContext,
  userId: string,
  name: string,
): Promise<void> {
  const {database} = context;
  await database.updateTable('users').set({name}).where('id', '=', userId).execute();
  const member = await selectMembers(database)
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (member) {
    await runBusinessTransaction(context, member.business_id, transaction =>
      updateMember(transaction, member.id, {name}),
    );
  }
}

/** Also ends the user's other sessions and any password reset in progress. */
export async function changePassword(
  context: ServerContext,
  auth: UserAuth,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const revokedSessionIds = await context.database.transaction().execute(async transaction => {
    const {email} = await transaction
      .updateTable('users')
      .set({password_hash: passwordHash, needs_new_password: false})
      .where('id', '=', auth.user_id)
      .returning('email')
      .executeTakeFirstOrThrow();
    // A reset may have ended this session while the password was being hashed.
    await lockSession(transaction, auth.session_id);
    await deleteMailTokens(transaction, {purpose: 'reset', email, business_id: null});
    return deleteUserSessions(transaction, auth.user_id, auth.session_id);
  });
  disconnectSessions(context, revokedSessionIds);
}

/** Requires a session, so that following the link never confirms an account that a third party created. */
export async function confirmEmail(
  context: ServerContext,
  userId: string,
  credential: TokenOrCode,
): Promise<void> {
  const mailToken = await verifyOwnMailCredential(context, 'confirm', userId, credential);
  await context.database.transaction().execute(async transaction => {
    await consumeMailToken(transaction, mailToken);
    await transaction
      .updateTable('users')
      .set(CONFIRMED_EMAIL_VALUES)
      .where('id', '=', userId)
      .execute();
  });
}
