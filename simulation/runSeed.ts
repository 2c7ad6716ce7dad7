import assert from 'node:assert/strict';

import {ROLES, type Role} from '../src/domain';
import type {SyncPage} from '../src/services/generatedApi';
import {
  canRetry,
  retryChanges,
  selectFailedChanges,
  selectHasUnconfirmedChanges,
} from '../src/sync';
import {checkEffects} from './checks/checkEffects';
import {checkInvariants} from './checks/checkInvariants';
import {checkJournal, checkPhoneView, type AppliedWork} from './checks/checkPhones';
import {createPhone, type Phone} from './phone';
import {createRandom} from './random';
import {createScheduler, type Scheduler} from './scheduler';
import {recoverApp, runRandomStep} from './steps';
import {addInitialRecords, type TestShop} from './testShop';

const STEP_COUNT = 120;
const MAX_STEP_INTERVAL_MS = 2_000;
const START_DURATION_MS = 2_000;
/** Longer than the poll interval, the longest backoff and the longest delay in transit. */
const ROUND_DURATION_MS = 32_000;
const MAX_ROUND_COUNT = 12;

function fetchView(shop: TestShop, member: Role): Promise<SyncPage> {
  return shop.members[member].api.get('/sync');
}

/** Acts as a user would: reopens, signs in and presses Retry. Returns whether nothing was left. */
function finishWork(phone: Phone, shop: TestShop): boolean {
  if (!recoverApp(phone, shop)) {
    return false;
  }
  const {store} = phone.app;
  const unansweredIds = selectFailedChanges(store.getState())
    .filter(canRetry)
    .map(({id}) => id);
  if (unansweredIds.length > 0) {
    void store.dispatch(retryChanges(unansweredIds));
  }
  return unansweredIds.length === 0 && !selectHasUnconfirmedChanges(store.getState());
}

/** Never asks a phone to sync: its own triggers have to bring it up to date. */
async function stopFaultsAndSettle(
  phones: Phone[],
  shop: TestShop,
  scheduler: Scheduler,
): Promise<void> {
  for (const {platform, link, app} of phones) {
    link.mode = 'reliable';
    app.cancelKill();
    platform.storage.setFailure(null);
    platform.network.setConnected(true);
  }
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const isFinished = phones.map(phone => finishWork(phone, shop)).every(Boolean);
    await scheduler.advanceTime(ROUND_DURATION_MS);
    // Delayed requests still arrive during the first round.
    if (isFinished && roundIndex > 0) {
      return;
    }
  }
  assert.fail(`the queues did not drain in ${MAX_ROUND_COUNT} rounds`);
}

async function checkViews(phones: Phone[], shop: TestShop, scheduler: Scheduler): Promise<void> {
  for (const phone of phones) {
    const serverView = await fetchView(shop, phone.name);
    checkPhoneView(phone, serverView);
    // Storage alone must hold the same view.
    phone.platform.network.setConnected(false);
    phone.restartApp();
    await scheduler.advanceTime(START_DURATION_MS);
    checkPhoneView(phone, serverView);
    phone.app.kill();
  }
}

async function listAppliedWork(phones: Phone[], shop: TestShop): Promise<AppliedWork[]> {
  const results = await shop.queryRows<{change_id: string; sync_version: number}>(
    'select * from change_results where business_id = $1 and error is null',
  );
  const versions = new Map(results.map(row => [row.change_id, row.sync_version]));
  return phones
    .flatMap(phone => checkJournal(phone, versions))
    .sort((left, right) => left.syncVersion - right.syncVersion);
}

/** Rejects when a check fails. Resolves to a label for each outcome, for the coverage report. */
export async function runSeed(seed: number, shop: TestShop): Promise<string[]> {
  const random = createRandom(`${seed}`);
  const scheduler = createScheduler();
  await addInitialRecords(shop, random);
  const initialView = await fetchView(shop, 'admin');
  const phones = ROLES.map(role =>
    createPhone(role, shop.serverUrl, scheduler, createRandom(`${seed}:${role}`)),
  );

  try {
    await scheduler.advanceTime(START_DURATION_MS);
    phones.forEach(phone => recoverApp(phone, shop));
    await scheduler.advanceTime(START_DURATION_MS);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const phone = random.pickItem(phones) as Phone;
      void runRandomStep({phone, shop, random: createRandom(`${seed}:${stepIndex}`)});
      await scheduler.advanceTime(random.getInteger(0, MAX_STEP_INTERVAL_MS));
    }
    await stopFaultsAndSettle(phones, shop, scheduler);

    const view = await fetchView(shop, 'admin');
    await checkViews(phones, shop, scheduler);
    const payloads = (await listAppliedWork(phones, shop)).map(({payload}) => payload);
    await checkEffects(shop, initialView, view, payloads);
    await checkInvariants(shop, view);
    const entries = phones.flatMap(({journal}) => [...journal.values()]);
    return [
      ...payloads.map(({type}) => `applied ${type}`),
      ...entries.flatMap(({statuses}) => [...statuses].map(status => `was ${status}`)),
    ];
  } finally {
    phones.forEach(({app}) => app.kill());
  }
}
