import {fork} from 'node:child_process';
import {once} from 'node:events';
import {parseArgs} from 'node:util';

import {exitWithError} from '../server/src/commandLine.ts';
import type {SeedResult} from './worker.mts';

const {values} = parseArgs({
  options: {
    first: {type: 'string', default: '1'},
    count: {type: 'string', default: '100'},
    workers: {type: 'string', default: '1'},
  },
});

function readPositiveInteger(name: keyof typeof values): number {
  const value = Number(values[name]);
  if (!Number.isSafeInteger(value) || value < 1) {
    exitWithError(new Error(`--${name} must be a positive integer, received ${values[name]}`));
  }
  return value;
}

const firstSeed = readPositiveInteger('first');
const seeds = Array.from({length: readPositiveInteger('count')}, (_, index) => firstSeed + index);
const workerCount = Math.min(readPositiveInteger('workers'), seeds.length);
const outcomeCounts = new Map<string, number>();
let passCount = 0;

function recordResult(result: SeedResult): void {
  if ('error' in result) {
    console.error(`Seed ${result.seed} failed: ${result.error}`);
    return;
  }
  passCount += 1;
  result.labels.forEach(label => outcomeCounts.set(label, (outcomeCounts.get(label) ?? 0) + 1));
  console.log(`Seed ${result.seed} passed`);
}

async function runWorker(workerIndex: number): Promise<void> {
  const workerSeeds = seeds.filter((_, index) => index % workerCount === workerIndex);
  const worker = fork(
    new URL('worker.mts', import.meta.url),
    [workerIndex, ...workerSeeds].map(String),
  );
  worker.on('message', recordResult);
  await once(worker, 'close');
}

const startMs = performance.now();
await Promise.all(Array.from({length: workerCount}, (_, index) => runWorker(index)));

const seconds = Math.round((performance.now() - startMs) / 1000);
console.table(Object.fromEntries([...outcomeCounts].sort()));
console.log(`${passCount} of ${seeds.length} seeds passed in ${seconds} s`);
process.exitCode = passCount === seeds.length ? 0 : 1;
