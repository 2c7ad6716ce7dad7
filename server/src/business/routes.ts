import {z} from 'zod';
import {tokensSchema} from '../auth/schemas.ts';
import {reissueTokens} from '../auth/sessions.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {nameSchema} from '../http/schemas.ts';
import {createBusiness} from './createBusiness.ts';
import {currencySchema, timeZoneSchema} from './schemas.ts';

export const businessRoutes = [
  defineRoute({
    method: 'post',
    path: '/business',
    operationId: 'createBusiness',
    summary: 'Create a business and become its Admin',
    access: 'user',
    body: z.object({name: nameSchema, currency: currencySchema, time_zone: timeZoneSchema}),
    responses: {200: tokensSchema},
    async handler({context, auth, body}) {
      await createBusiness(context.database, auth.user_id, body);
      return reissueTokens(context, auth.session_id);
    },
  }),
];
