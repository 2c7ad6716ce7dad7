import {sql} from 'kysely';
import type {ServerContext} from '../context.ts';
import {getDefaultName} from '../domain/index.ts';
import {consumeMailToken, createInvalidCodeError} from './mailTokens.ts';
import {hashPassword} from './passwords.ts';
import {resetRateLimit} from './rateLimits.ts';
import {deleteUserSessions, disconnectSessions} from './revokeSessions.ts';
import type {Tokens} from './schemas.ts';
import {hashToken} from './secretTokens.ts';
import {openSession} from './sessions.ts';
import {verifyMailCredential, type MailCredential} from './verifyMailCredential.ts';

/** The values for `users` once the address has received a token or code. */
export const CONFIRMED_EMAIL_VALUES = {
  email_confirmed_at: sql<string>`coalesce(email_confirmed_at, now())`,
  signup_device_hash: null,
};

/** An unknown address becomes a user. */
export async function signInWithMagicLink(
  context: ServerContext,
  credential: MailCredential,
  deviceId?: string,
): Promise<Tokens> {
  const mailToken = await verifyMailCredential(context, 'magic', credential);
  const {email} = mailToken;
  const {tokens, revokedSessionIds} = await context.database
    .transaction()
    .execute(async transaction => {
      await consumeMailToken(transaction, mailToken);
      const user = await transaction
        .insertInto('users')
        .values({email, name: getDefaultName(email)})
        .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
        .returningAll()
        .executeTakeFirstOrThrow();
      // Anyone can sign up with someone else's address, so an unconfirmed password is trusted only
      // on the device that set it.
      const isSignUpDevice =
        deviceId !== undefined && hashToken(deviceId) === user.signup_device_hash;
      const isPasswordUntrusted =
        user.password_hash !== null && !user.email_confirmed_at && !isSignUpDevice;
      await transaction
        .updateTable('users')
        .set({
          ...CONFIRMED_EMAIL_VALUES,
          ...(isPasswordUntrusted && {password_hash: null, needs_new_password: true}),
        })
        .where('id', '=', user.id)
        .execute();
      return {
        revokedSessionIds: isPasswordUntrusted
          ? await deleteUserSessions(transaction, user.id)
          : [],
        tokens: await openSession(transaction, context.keys, user.id),
      };
    });
  disconnectSessions(context, revokedSessionIds);
  return tokens;
}

/** Sets the password, ends every earlier session, and signs in. */
export async function resetPassword(
  context: ServerContext,
  credential: MailCredential,
  password: string,
): Promise<Tokens> {
  const mailToken = await verifyMailCredential(context, 'reset', credential);
  const passwordHash = await hashPassword(password);
  const {tokens, revokedSessionIds} = await context.database
    .transaction()
    .execute(async transaction => {
      await consumeMailToken(transaction, mailToken);
      const user = await transaction
        .updateTable('users')
        .set({...CONFIRMED_EMAIL_VALUES, password_hash: passwordHash, needs_new_password: false})
        .where('email', '=', mailToken.email)
        .returning('id')
        .executeTakeFirstOrThrow(() => createInvalidCodeError());
      return {
        revokedSessionIds: await deleteUserSessions(transaction, user.id),
        tokens: await openSession(transaction, context.keys, user.id),
      };
    });
  disconnectSessions(context, revokedSessionIds);
  await resetRateLimit(context, 'passwordAttempts', mailToken.email);
  return tokens;
}
