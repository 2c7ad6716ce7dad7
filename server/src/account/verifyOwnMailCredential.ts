import {verifyMailCredential, type MailToken} from '../auth/mailTokens.ts';
import type {TokenOrCode} from '../auth/schemas.ts';
import type {ServerContext} from '../context.ts';
import {DomainError} from '../domain/index.ts';
import {readUser} from './readAccount.ts';

/** Verifies a token or code that must have been mailed to the signed-in user. */
export async function verifyOwnMailCredential(
  context: ServerContext,
  purpose: 'confirm' | 'invite',
  userId: string,
  credential: TokenOrCode,
): Promise<MailToken> {
  const {email} = await readUser(context.database, userId);
  const mailToken = await verifyMailCredential(context, purpose, {email, ...credential});
  if (mailToken.email !== email) {
    throw new DomainError('wrong_recipient', 'token was mailed to another address');
  }
  return mailToken;
}
