import {sql} from 'kysely';
import {defineJob} from '../jobs/defineJob.ts';
import {refreshCustomers} from './refreshCustomers.ts';

/** Limits the refresh that a request has to wait for to a few minutes of changes. */
export const refreshCustomersJob = defineJob({
  name: 'refresh-customers',
  schedule: '*/5 * * * *',
  async run({database}) {
    const changedBusinesses = await database
      .selectFrom('businesses')
      .leftJoin('customer_lists', 'customer_lists.business_id', 'businesses.id')
      .select('businesses.id')
      .where('businesses.sync_version', '>', sql<number>`coalesce(customer_lists.sync_version, 0)`)
      .execute();
    for (const {id} of changedBusinesses) {
      await refreshCustomers(database, id);
    }
  },
});
