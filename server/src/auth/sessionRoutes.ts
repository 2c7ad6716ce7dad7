import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {emailSchema, nameSchema} from '../http/schemas.ts';
import {logIn, signUp} from './passwordSignIn.ts';
import {revokeSessionByRefreshToken} from './revokeSessions.ts';
import {
  currentPasswordSchema,
  deviceIdSchema,
  newPasswordSchema,
  secretSchema,
  tokensSchema,
} from './schemas.ts';
import {rotateRefreshToken} from './sessions.ts';

export const sessionRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Create a user and sign in',
    access: 'public',
    isRateLimited: true,
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      name: nameSchema,
      device_id: deviceIdSchema,
    }),
    responses: {200: tokensSchema},
    handler: ({context, body}) => signUp(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Sign in with a password',
    access: 'public',
    isRateLimited: true,
    body: z.object({email: emailSchema, password: currentPasswordSchema}),
    responses: {200: tokensSchema},
    handler: ({context, body}) => logIn(context, body.email, body.password),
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
