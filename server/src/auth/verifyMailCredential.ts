import type {ServerContext} from '../context.ts';
import type {MailTokenPurpose} from '../database/generatedSchema.ts';
import {DomainError} from '../domain/index.ts';
import {
  createInvalidCodeError,
  findMailToken,
  hashCode,
  readLinkToken,
  type MailToken,
} from './mailTokens.ts';
import {countAttempt, resetRateLimit} from './rateLimits.ts';

/** The token of a mailed link, or the code that was typed. `email` must be the recipient. */
export type MailCredential = {email?: string; token: string} | {email: string; code: string};

async function verifyCode(
  context: ServerContext,
  purpose: MailTokenPurpose,
  email: string,
  code: string,
): Promise<MailToken> {
  // The attempt is counted before the comparison, so that parallel guesses cannot exceed the limit.
  const {isAllowed, remainingCount} = await countAttempt(context, 'codeAttempts', email);
  const mailToken =
    isAllowed &&
    (await findMailToken(context.database, {
      purpose,
      email,
      code_hash: hashCode(context.keys, email, code),
    }));
  if (mailToken) {
    return mailToken;
  }
  if (remainingCount === 0) {
    // Links cannot be guessed and stay valid, so a third party's guesses cause no lockout.
    await context.database
      .updateTable('mail_tokens')
      .set({code_hash: null})
      .where('email', '=', email)
      .execute();
  }
  throw createInvalidCodeError({remaining_attempt_count: remainingCount});
}

/**
 * Returns the unexpired token that `credential` matches, without consuming it. Success resets the
 * address's count of wrong codes, so only the addressee may succeed.
 */
export async function verifyMailCredential(
  context: ServerContext,
  purpose: MailTokenPurpose,
  credential: MailCredential,
): Promise<MailToken> {
  const mailToken =
    'token' in credential
      ? await readLinkToken(context.database, purpose, credential.token)
      : await verifyCode(context, purpose, credential.email, credential.code);
  if (credential.email !== undefined && credential.email !== mailToken.email) {
    throw new DomainError('wrong_recipient', 'token was mailed to another address');
  }
  await resetRateLimit(context, 'codeAttempts', mailToken.email);
  return mailToken;
}
