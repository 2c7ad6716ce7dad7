import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {readSyncPage} from './readSyncPage.ts';
import {syncPageSchema} from './schemas.ts';

export const syncRoutes = [
  defineRoute({
    method: 'get',
    path: '/sync',
    operationId: 'pullChanges',
    summary: 'Read the records that changed after a cursor',
    access: 'member',
    query: z.object({
      since: z
        .string()
        .optional()
        .meta({description: 'A missing, foreign or future cursor starts a full sync'}),
    }),
    responses: {200: syncPageSchema},
    handler: ({context, auth, query}) =>
      context.database
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(transaction => readSyncPage(transaction, auth, query.since)),
  }),
];
