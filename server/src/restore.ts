import {exitWithError} from './commandLine.ts';
import {restoreDatabase} from './database/backups.ts';

const databaseUrl = process.env.DATABASE_URL || exitWithError('DATABASE_URL is required');
const filePath = process.argv[2] ?? exitWithError('Usage: npm run restore -- <backup file>');
await restoreDatabase(databaseUrl, filePath).catch(exitWithError);
console.log(`Restored ${filePath}`);
