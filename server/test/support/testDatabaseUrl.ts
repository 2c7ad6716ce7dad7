import {getLocalDatabaseUrl} from '../../scripts/localDatabase.ts';

export const TEST_DATABASE_URL = getLocalDatabaseUrl('_test');
