import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {emailSchema} from '../http/schemas.ts';
import {resetPassword, signInWithMagicLink} from './mailSignIn.ts';
import {consumeRateLimit} from './rateLimits.ts';
import {
  codeSchema,
  deviceIdSchema,
  newPasswordSchema,
  secretSchema,
  tokensSchema,
} from './schemas.ts';
import {sendAccountMail} from './sendAccountMail.ts';

const linkCredentialSchema = z.object({token: secretSchema});
const codeCredentialSchema = z.object({email: emailSchema, code: codeSchema});
const credentialSchema = z
  .union([linkCredentialSchema, codeCredentialSchema], 'must have token, or email and code')
  .meta({id: 'MailCredential'});

export const mailSignInRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/magic',
    operationId: 'sendMagicLink',
    summary: 'Mail a sign-in link and code',
    access: 'public',
    isRateLimited: true,
    body: z.object({email: emailSchema}),
    responses: {204: null},
    async handler({context, body: {email}}) {
      await consumeRateLimit(context, 'mailMessages', `magic ${email}`);
      await sendAccountMail(context, 'magic', email);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/magic/verify',
    operationId: 'verifyMagicLink',
    summary: 'Sign in with a mailed link or code',
    access: 'public',
    isRateLimited: true,
    body: credentialSchema.and(z.object({device_id: deviceIdSchema})),
    responses: {200: tokensSchema},
    handler: ({context, body}) => signInWithMagicLink(context, body, body.device_id),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset',
    operationId: 'sendPasswordReset',
    summary: 'Mail a password reset link and code, if the address has an account',
    access: 'public',
    isRateLimited: true,
    body: z.object({email: emailSchema}),
    responses: {204: null},
    async handler({context, body: {email}}) {
      await consumeRateLimit(context, 'mailMessages', `reset ${email}`);
      const user = await context.database
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      if (user) {
        await sendAccountMail(context, 'reset', email);
      }
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset/verify',
    operationId: 'resetPassword',
    summary: 'Set a new password with a mailed link or code, and sign in',
    access: 'public',
    isRateLimited: true,
    body: credentialSchema.and(z.object({password: newPasswordSchema})),
    responses: {200: tokensSchema},
    handler: ({context, body}) => resetPassword(context, body, body.password),
  }),
];
