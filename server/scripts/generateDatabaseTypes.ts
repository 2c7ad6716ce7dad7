import {fileURLToPath} from 'node:url';
import {Cli} from 'kysely-codegen';
import {exitWithError} from '../src/commandLine.ts';
import {getLocalDatabaseUrl, resetDatabase} from './localDatabase.ts';

// A scratch database makes the output depend on the migrations alone.
const databaseUrl = getLocalDatabaseUrl('_codegen');
await resetDatabase(databaseUrl).catch(exitWithError);

await new Cli().generate({
  url: databaseUrl,
  dialect: 'postgres',
  outFile: fileURLToPath(new URL('../src/database/generatedSchema.ts', import.meta.url)),
  // Matches the type parsers in src/database/pool.ts.
  typeMapping: {timestamptz: 'string', date: 'string', int8: 'number'},
});
