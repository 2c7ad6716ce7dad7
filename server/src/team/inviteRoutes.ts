import {z} from 'zod';
import {secretSchema, tokenOrCodeSchema, tokensSchema} from '../auth/schemas.ts';
import {reissueTokens} from '../auth/sessions.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {emailSchema, idParamsSchema} from '../http/schemas.ts';
import {memberSchema, roleSchema} from '../records/schemas.ts';
import {acceptInvite, previewInvite} from './acceptInvite.ts';
import {revokeInvite, sendInvite} from './invites.ts';
import {inviteSummarySchema, listExpiredInviteIds} from './pendingInvites.ts';

export const inviteRoutes = [
  defineRoute({
    method: 'post',
    path: '/invites',
    operationId: 'sendInvite',
    summary: 'Invite an address by mail, or resend its invite',
    access: {permission: 'team.manage'},
    isRateLimited: true,
    body: z.object({email: emailSchema, role: roleSchema}),
    responses: {200: z.object({member: memberSchema})},
    handler: async ({context, auth, body}) => ({
      member: await sendInvite(context, auth.business_id, body),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/:id',
    operationId: 'revokeInvite',
    summary: 'Revoke the invite of a member',
    access: {permission: 'team.manage'},
    params: idParamsSchema,
    responses: {200: z.object({member: memberSchema})},
    handler: async ({context, auth, params}) => ({
      member: await revokeInvite(context, auth.business_id, params.id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/invites/expired',
    operationId: 'listExpiredInvites',
    summary: 'List the invited members whose invite has expired',
    access: {permission: 'team.manage'},
    responses: {200: z.object({member_ids: z.array(z.string())})},
    handler: async ({context, auth}) => ({
      member_ids: await listExpiredInviteIds(context.database, auth.business_id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/invites/preview',
    operationId: 'previewInvite',
    summary: 'Describe the invite of a mailed link, without using it',
    access: 'public',
    isRateLimited: true,
    query: z.object({token: secretSchema}),
    responses: {200: inviteSummarySchema},
    handler: ({context, query}) => previewInvite(context, query.token),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    operationId: 'acceptInvite',
    summary: 'Join a business with the link or code of an invite',
    access: 'user',
    isRateLimited: true,
    body: tokenOrCodeSchema,
    responses: {200: tokensSchema},
    async handler({context, auth, body}) {
      await acceptInvite(context, auth.user_id, body);
      return reissueTokens(context, auth.session_id);
    },
  }),
];
