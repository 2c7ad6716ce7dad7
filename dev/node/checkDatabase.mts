import {createDatabaseIfMissing, getLocalDatabaseUrl} from '../../server/scripts/localDatabase.ts';
import {exitWithError} from '../../server/src/commandLine.ts';

// Stops `npm test` before its first suite when PostgreSQL is unreachable.
await createDatabaseIfMissing(getLocalDatabaseUrl('_test')).catch(exitWithError);
