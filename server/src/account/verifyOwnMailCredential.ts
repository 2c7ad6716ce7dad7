import type {MailToken} from '../auth/mailTokens.ts';
import type {TokenOrCode} from '../auth/schemas.ts';
import {verifyMailCredential} from '../auth/verifyMailCredential.ts';
import type {ServerContext} from '../context.ts';
import {readUser} from './readAccount.ts';

/** Verifies a token or code that must have been mailed to the signed-in user. */
export async function verifyOwnMailCredential(
  context: ServerContext,
  purpose: 'confirm' | 'invite',
  userId: string,
  credential: TokenOrCode,
): Promise<MailToken> {
  const {email} = await readUser(context.database, userId);
  return verifyMailCredential(context, purpose, {...credential, email});
}
