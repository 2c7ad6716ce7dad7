// Run by the end-to-end tests, which cannot wait seven days. The argument is a business id.
import PgBoss from 'pg-boss';
import {getLocalDatabaseUrl} from '../../scripts/localDatabase.ts';
import {deleteBusinessesJob} from '../../src/business/deleteBusinessesJob.ts';

const boss = new PgBoss({
  connectionString: getLocalDatabaseUrl('_e2e'),
  schedule: false,
  supervise: false,
});
await boss.start();
await boss
  .getDb()
  .executeSql(
    `update businesses set deletion_requested_at = deletion_requested_at - interval '8 days' where id = $1`,
    [process.argv[2]],
  );
await boss.send(deleteBusinessesJob.name, {});
await boss.stop();
