// Runs the seeds in its arguments, and reports each to main.mts.
import {inspect} from 'node:util';

import {getLocalDatabaseUrl, resetDatabase} from '../server/scripts/localDatabase.ts';
import {exitWithError} from '../server/src/commandLine.ts';
import {runSeed} from './runSeed';
import {startSimulationServer} from './server.mts';

export type SeedResult = {seed: number; labels: string[]} | {seed: number; error: string};

const [workerIndex, ...seeds] = process.argv.slice(2).map(Number);
// Replacing the epoch affects a whole database, so each worker has its own.
const databaseUrl = getLocalDatabaseUrl(`_simulation_${workerIndex}`);
await resetDatabase(databaseUrl).catch(exitWithError);
const server = await startSimulationServer(databaseUrl);

for (const seed of seeds) {
  const result: SeedResult = await runSeed(seed, await server.createShop()).then(
    labels => ({seed, labels}),
    (error: Error) => ({seed, error: error.stack ?? inspect(error)}),
  );
  process.send?.(result);
}
await server.stop();
