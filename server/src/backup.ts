import {exitWithError} from './commandLine.ts';
import {backUpDatabase} from './database/backups.ts';

const databaseUrl = process.env.DATABASE_URL || exitWithError('DATABASE_URL is required');
const filePath = process.argv[2] ?? exitWithError('Usage: npm run backup -- <new file>');
await backUpDatabase(databaseUrl, filePath).catch(exitWithError);
console.log(`Wrote ${filePath}`);
