import {z} from 'zod';
import {tokensSchema} from '../auth/schemas.ts';
import {reissueTokens} from '../auth/sessions.ts';
import {DomainError} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {businessSchema} from '../records/schemas.ts';
import {createBusiness} from './createBusiness.ts';
import {businessProfileSchema, newBusinessSchema} from './schemas.ts';
import {listTimeZones} from './timeZones.ts';
import {requestDeletion, updateProfile, withdrawDeletion} from './updateBusiness.ts';

const businessResponses = {200: z.object({business: businessSchema})};

export const businessRoutes = [
  defineRoute({
    method: 'post',
    path: '/business',
    operationId: 'createBusiness',
    summary: 'Create a business and become its Admin',
    access: 'user',
    body: newBusinessSchema,
    responses: {200: tokensSchema},
    async handler({context, auth, body}) {
      if (!context.config.ALLOW_NEW_BUSINESSES) {
        throw new DomainError('business_creation_disabled', 'ALLOW_NEW_BUSINESSES is false');
      }
      await createBusiness(context.database, auth.user_id, body);
      return reissueTokens(context, auth.session_id);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/business',
    operationId: 'updateBusiness',
    summary: 'Change fields of the business profile',
    access: {permission: 'business.manage'},
    body: businessProfileSchema,
    responses: businessResponses,
    handler: async ({context, auth, body}) => ({
      business: await updateProfile(context, auth.business_id, body),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/business/deletion',
    operationId: 'requestDeletion',
    summary: 'Schedule the deletion of the business and all its data',
    access: {permission: 'business.manage'},
    responses: businessResponses,
    handler: async ({context, auth}) => ({
      business: await requestDeletion(context, auth.business_id),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/business/deletion',
    operationId: 'withdrawDeletion',
    summary: 'Withdraw the deletion request',
    access: {permission: 'business.manage'},
    responses: businessResponses,
    handler: async ({context, auth}) => ({
      business: await withdrawDeletion(context, auth.business_id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/time-zones',
    operationId: 'listTimeZones',
    summary: 'List the time zones that a business can choose',
    access: 'user',
    responses: {200: z.object({time_zones: z.array(z.string())})},
    handler: () => ({time_zones: listTimeZones()}),
  }),
];
