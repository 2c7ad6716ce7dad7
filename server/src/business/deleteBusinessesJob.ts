import {sql} from 'kysely';
import type {Database} from '../database/database.ts';
import {DELETION_DELAY_DAYS} from '../domain/index.ts';
import {defineJob} from '../jobs/defineJob.ts';

function selectDueBusinesses(database: Database) {
  return database
    .selectFrom('businesses')
    .select('id')
    .where(
      'deletion_requested_at',
      '<=',
      sql<string>`now() - make_interval(hours => ${DELETION_DELAY_DAYS * 24})`,
    );
}

/** pg-boss has no API that finds jobs by their data. */
async function deleteJobsMentioning(database: Database, businessId: string): Promise<void> {
  for (const tableName of ['pgboss.job', 'pgboss.archive']) {
    await sql`delete from ${sql.table(tableName)} where strpos(data::text, ${businessId}) > 0`.execute(
      database,
    );
  }
}

/** Returns false if the request was withdrawn before the row was locked. */
function deleteBusinessIfDue(database: Database, businessId: string): Promise<boolean> {
  return database.transaction().execute(async transaction => {
    const business = await selectDueBusinesses(transaction)
      .where('id', '=', businessId)
      .forUpdate()
      .executeTakeFirst();
    if (!business) {
      return false;
    }
    await transaction
      .updateTable('users')
      .from('members')
      .set({membership_end_reason: 'business_deleted'})
      .whereRef('members.user_id', '=', 'users.id')
      .where('members.business_id', '=', businessId)
      .where('members.status', '=', 'active')
      .execute();
    await deleteJobsMentioning(transaction, businessId);
    // Every table of a business, photos included, cascades from this row.
    await transaction.deleteFrom('businesses').where('id', '=', businessId).execute();
    return true;
  });
}

export const deleteBusinessesJob = defineJob({
  name: 'delete-businesses',
  schedule: '*/15 * * * *',
  options: {expireInHours: 2},
  async run({database, logger, realtime, writeQueue}) {
    for (const {id} of await selectDueBusinesses(database).execute()) {
      if (await writeQueue.runWrite(id, () => deleteBusinessIfDue(database, id))) {
        realtime.disconnectBusiness(id);
        logger.info({business_id: id}, 'Business deleted');
      }
    }
  },
});
