import {z} from 'zod';
import {MAX_CHANGE_LOOKUP_COUNT} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {uuidSchema} from '../http/schemas.ts';

export const appliedChangesRoute = defineRoute({
  method: 'get',
  path: '/changes/applied',
  operationId: 'listAppliedChanges',
  summary: "Read which of the member's changes were applied, without sending them again",
  access: 'member',
  query: z.object({
    ids: z
      .string()
      .meta({description: `Up to ${MAX_CHANGE_LOOKUP_COUNT} change ids, separated by commas`})
      .transform(ids => ids.split(','))
      .pipe(z.array(uuidSchema).max(MAX_CHANGE_LOOKUP_COUNT)),
  }),
  responses: {200: z.object({changes: z.array(z.object({id: z.guid(), sync_version: z.int()}))})},
  async handler({context, auth, query}) {
    const changes = await context.database
      .selectFrom('change_results')
      .select(['change_id as id', 'sync_version'])
      .where('business_id', '=', auth.business_id)
      .where('member_id', '=', auth.member_id)
      .where('change_id', 'in', query.ids)
      .where('error', 'is', null)
      .execute();
    return {changes};
  },
});
