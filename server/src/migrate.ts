import {exitWithError} from './commandLine.ts';
import {migrateDatabase} from './database/migrator.ts';

const databaseUrl = process.env.DATABASE_URL || exitWithError('DATABASE_URL is required');
const migrationNames = await migrateDatabase(databaseUrl).catch(exitWithError);
console.log(
  migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'The database is up to date',
);
