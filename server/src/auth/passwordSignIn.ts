import type {ServerContext} from '../context.ts';
import {DomainError} from '../domain/index.ts';
import {hashPassword, verifyPassword} from './passwords.ts';
import {consumeRateLimit, resetRateLimit} from './rateLimits.ts';
import type {Tokens} from './schemas.ts';
import {hashToken} from './secretTokens.ts';
import {sendAccountMail} from './sendAccountMail.ts';
import {openSession} from './sessions.ts';

interface NewUser {
  email: string;
  password: string;
  name: string;
  device_id?: string;
}

export async function signUp(
  context: ServerContext,
  {email, password, name, device_id}: NewUser,
): Promise<Tokens> {
  await consumeRateLimit(context, 'mailMessages', `signup ${email}`);
  const passwordHash = await hashPassword(password);
  const tokens = await context.database.transaction().execute(async transaction => {
    const user = await transaction
      .insertInto('users')
      .values({
        email,
        name,
        password_hash: passwordHash,
        signup_device_hash: device_id && hashToken(device_id),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new DomainError('email_taken', 'email already has an account'),
      );
    return openSession(transaction, context.keys, user.id);
  });
  await sendAccountMail(context, 'confirm', email);
  return tokens;
}

/** Verifies a password within the attempt limit of its address. */
export async function checkPassword(
  context: ServerContext,
  email: string,
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  await consumeRateLimit(context, 'passwordAttempts', email);
  const isCorrect = await verifyPassword(passwordHash, password);
  if (isCorrect) {
    await resetRateLimit(context, 'passwordAttempts', email);
  }
  return isCorrect;
}

function createCredentialsError(): DomainError {
  return new DomainError('invalid_credentials', 'email or password is incorrect');
}

export async function logIn(
  context: ServerContext,
  email: string,
  password: string,
): Promise<Tokens> {
  const account = await context.database
    .selectFrom('users')
    .select('password_hash')
    .where('email', '=', email)
    .executeTakeFirst();
  const passwordHash = account?.password_hash ?? null;
  if (!(await checkPassword(context, email, passwordHash, password))) {
    throw createCredentialsError();
  }
  return context.database.transaction().execute(async transaction => {
    // A reset during the check must not leave a session that the old password opened.
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('password_hash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => createCredentialsError());
    return openSession(transaction, context.keys, user.id);
  });
}
