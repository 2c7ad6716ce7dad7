import {z} from 'zod';
import {consumeRateLimit} from '../auth/rateLimits.ts';
import {deleteUserSessions, disconnectSessions} from '../auth/revokeSessions.ts';
import {currentPasswordSchema, newPasswordSchema, tokenOrCodeSchema} from '../auth/schemas.ts';
import {sendAccountMail} from '../auth/sendAccountMail.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {nameSchema} from '../http/schemas.ts';
import {deleteAccount} from './deleteAccount.ts';
import {accountSchema, readAccount, readUser} from './readAccount.ts';
import {assertCurrentPassword, changePassword, confirmEmail, renameUser} from './updateAccount.ts';

const reauthenticationSchema = z.object({
  current_password: currentPasswordSchema
    .optional()
    .describe('Required if the user has a password.'),
});

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getAccount',
    summary: 'Read your account and pending invites',
    access: 'user',
    responses: {200: accountSchema},
    handler: ({context, auth}) => readAccount(context.database, auth.user_id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateAccount',
    summary: 'Change your name',
    access: 'user',
    body: z.object({name: nameSchema}),
    responses: {204: null},
    handler: ({context, auth, body}) => renameUser(context, auth.user_id, body.name),
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    operationId: 'changePassword',
    summary: 'Set your password and end your other sessions',
    access: 'user',
    isRateLimited: true,
    body: reauthenticationSchema.extend({password: newPasswordSchema}),
    responses: {204: null},
    async handler({context, auth, body}) {
      await assertCurrentPassword(context, auth.user_id, body.current_password);
      await changePassword(context, auth, body.password);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/confirmation',
    operationId: 'sendEmailConfirmation',
    summary: 'Mail a new confirmation link and code',
    access: 'user',
    isRateLimited: true,
    responses: {204: null},
    async handler({context, auth}) {
      const {email} = await readUser(context.database, auth.user_id);
      await consumeRateLimit(context, 'mailMessages', `confirm ${email}`);
      await sendAccountMail(context, 'confirm', email);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/confirmation/verify',
    operationId: 'confirmEmail',
    summary: 'Confirm your address with a mailed link or code',
    access: 'user',
    isRateLimited: true,
    body: tokenOrCodeSchema,
    responses: {204: null},
    handler: ({context, auth, body}) => confirmEmail(context, auth.user_id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/sessions',
    operationId: 'logOutEverywhere',
    summary: 'End all your sessions',
    access: 'user',
    responses: {204: null},
    async handler({context, auth}) {
      disconnectSessions(context, await deleteUserSessions(context.database, auth.user_id));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/deletion',
    operationId: 'deleteAccount',
    summary: 'Delete your account at once',
    access: 'user',
    isRateLimited: true,
    body: reauthenticationSchema,
    responses: {204: null},
    async handler({context, auth, body}) {
      await assertCurrentPassword(context, auth.user_id, body.current_password);
      await deleteAccount(context, auth.user_id);
    },
  }),
];
