import {sql} from 'kysely';
import {defineJob} from '../jobs/defineJob.ts';

export const deleteOldImportsJob = defineJob({
  name: 'delete-old-imports',
  schedule: '20 3 * * *',
  async run({database}) {
    await database
      .deleteFrom('imports')
      .where('created_at', '<', sql<string>`now() - interval '1 day'`)
      .execute();
  },
});
