import {createHmac, randomInt} from 'node:crypto';
import {sql, type Selectable} from 'kysely';
import type {Database} from '../database/database.ts';
import type {MailTokenPurpose, MailTokens} from '../database/generatedSchema.ts';
import {DomainError, MAIL_CODE_LENGTH} from '../domain/index.ts';
import type {ServerKeys} from './keys.ts';
import {generateToken, hashToken} from './secretTokens.ts';

/** Each value is both a PostgreSQL interval and the wording in the mail. */
export const MAIL_TOKEN_LIFETIMES: Record<MailTokenPurpose, string> = {
  magic: '15 minutes',
  reset: '30 minutes',
  confirm: '24 hours',
  invite: '7 days',
};

export type MailToken = Selectable<MailTokens>;

/** Only the latest token of a scope is valid. `business_id` is null except for invites. */
type MailTokenScope = Pick<MailToken, 'purpose' | 'email' | 'business_id'>;

export type IssuedMailToken = MailTokenScope & {token: string; code: string};

export function hashCode(keys: ServerKeys, email: string, code: string): string {
  return createHmac('sha256', keys.codeHash).update(`${email} ${code}`).digest('base64url');
}

export function createInvalidCodeError(details?: {remaining_attempt_count: number}): DomainError {
  return new DomainError('invalid_code', 'The token or code is wrong, used or expired', details);
}

export async function deleteMailTokens(database: Database, scope: MailTokenScope): Promise<void> {
  await database
    .deleteFrom('mail_tokens')
    .where(eb => eb.and(scope))
    .execute();
}

export async function issueMailToken(
  database: Database,
  keys: ServerKeys,
  scope: MailTokenScope,
): Promise<IssuedMailToken> {
  const token = generateToken();
  const code = String(randomInt(10 ** MAIL_CODE_LENGTH)).padStart(MAIL_CODE_LENGTH, '0');
  await deleteMailTokens(database, scope);
  await database
    .insertInto('mail_tokens')
    .values({
      ...scope,
      token_hash: hashToken(token),
      code_hash: hashCode(keys, scope.email, code),
      expires_at: sql`now() + ${MAIL_TOKEN_LIFETIMES[scope.purpose]}::interval`,
    })
    .execute();
  return {...scope, token, code};
}

/** Ignores expired tokens. */
export function findMailToken(
  database: Database,
  filter: Partial<MailToken>,
): Promise<MailToken | undefined> {
  return database
    .selectFrom('mail_tokens')
    .selectAll()
    .where(eb => eb.and(filter))
    .where('expires_at', '>', sql<string>`now()`)
    .executeTakeFirst();
}

/** Returns the unexpired token of a link, and changes nothing. */
export async function readLinkToken(
  database: Database,
  purpose: MailTokenPurpose,
  token: string,
): Promise<MailToken> {
  const mailToken = await findMailToken(database, {purpose, token_hash: hashToken(token)});
  if (!mailToken) {
    throw createInvalidCodeError();
  }
  return mailToken;
}

/** Call this in the transaction that the token authorises, so that it is used exactly once. */
export async function consumeMailToken(
  transaction: Database,
  {token_hash}: MailToken,
): Promise<void> {
  await transaction
    .deleteFrom('mail_tokens')
    .where('token_hash', '=', token_hash)
    .returning('token_hash')
    .executeTakeFirstOrThrow(() => createInvalidCodeError());
}
