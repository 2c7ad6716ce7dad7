import {z} from 'zod';
import {tokensSchema} from '../auth/schemas.ts';
import {reissueTokens} from '../auth/sessions.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema, uuidSchema} from '../http/schemas.ts';
import {memberSchema, roleSchema} from '../records/schemas.ts';
import {changeRole, leaveBusiness, removeMember} from './changeMember.ts';

const replacementSchema = z.object({
  replacement_driver_id: uuidSchema
    .nullish()
    .describe('Required for a driver with open orders. Null returns them to the dispatch board.'),
});

export const memberRoutes = [
  defineRoute({
    method: 'patch',
    path: '/members/:id',
    operationId: 'changeMemberRole',
    summary: 'Change the role of a member',
    access: {permission: 'team.manage'},
    params: idParamsSchema,
    body: replacementSchema.extend({role: roleSchema}),
    responses: {200: z.object({member: memberSchema})},
    handler: async ({context, auth, params, body}) => ({
      member: await changeRole(context, auth, {member_id: params.id, ...body}),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/members/:id/remove',
    operationId: 'removeMember',
    summary: 'Remove a member from the business',
    access: {permission: 'team.manage'},
    params: idParamsSchema,
    body: replacementSchema,
    responses: {200: z.object({member: memberSchema})},
    handler: async ({context, auth, params, body}) => ({
      member: await removeMember(context, auth, {member_id: params.id, ...body}),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/business/leave',
    operationId: 'leaveBusiness',
    summary: 'End your own membership',
    access: 'member',
    responses: {200: tokensSchema},
    async handler({context, auth}) {
      await leaveBusiness(context, auth.business_id, auth.member_id);
      return reissueTokens(context, auth.session_id);
    },
  }),
];
