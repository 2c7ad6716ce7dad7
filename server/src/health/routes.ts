import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    access: 'public',
    responses: {200: z.object({status: z.literal('ok'), service: z.literal('packrun')})},
    async handler({context}) {
      await context.pool.query('select 1');
      return {status: 'ok', service: 'packrun'} as const;
    },
  }),
];
