import {z} from 'zod';
import {DomainError} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {emailSchema, nameSchema} from '../http/schemas.ts';
import {hashPassword, verifyPassword} from './passwords.ts';
import {consumeRateLimit, resetRateLimit} from './rateLimits.ts';
import {currentPasswordSchema, newPasswordSchema, secretSchema, tokensSchema} from './schemas.ts';
import {createSession, revokeSessionByRefreshToken, rotateRefreshToken} from './sessions.ts';

export const sessionRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Create a user and sign in',
    access: 'public',
    body: z.object({email: emailSchema, password: newPasswordSchema, name: nameSchema}),
    responses: {200: tokensSchema},
    async handler({context, body: {email, name, password}}) {
      const user = await context.database
        .insertInto('users')
        .values({email, name, password_hash: await hashPassword(password)})
        .onConflict(conflict => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(
          () => new DomainError('email_taken', 'email already has an account'),
        );
      return createSession(context, user.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({email: emailSchema, password: currentPasswordSchema}),
    responses: {200: tokensSchema},
    async handler({context, body: {email, password}}) {
      await consumeRateLimit(context, 'passwordAttempts', email);
      const user = await context.database
        .selectFrom('users')
        .select(['id', 'password_hash'])
        .where('email', '=', email)
        .executeTakeFirst();
      if (!(await verifyPassword(user?.password_hash, password)) || !user) {
        throw new DomainError('invalid_credentials', 'email or password is incorrect');
      }
      await resetRateLimit(context, 'passwordAttempts', email);
      return createSession(context, user.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshTokens',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: z.object({refresh_token: secretSchema}),
    responses: {200: tokensSchema},
    handler: ({context, body}) => rotateRefreshToken(context, body.refresh_token),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: z.object({refresh_token: secretSchema}),
    responses: {204: null},
    handler: ({context, body}) => revokeSessionByRefreshToken(context, body.refresh_token),
  }),
];
