import assert from 'node:assert/strict';

import {ROLES, type Role} from '../src/domain';
import type {SyncPage} from '../src/services/generatedApi';
import {
  canRetry,
  retryChanges,
  selectConnection,
  selectFailedChanges,
  selectHasUnconfirmedChanges,
  selectWaitingCount,
} from '../src/sync';
import {checkEffects} from './checks/checkEffects';
import {checkInvariants} from './checks/checkInvariants';
import {checkJournals, checkPhotos} from './checks/checkJournals';
import {checkPhoneView} from './checks/checkPhones';
import {createPhone, type Phone} from './phone';
import {createRandom} from './random';
import {createScheduler, type Scheduler} from './scheduler';
import {recoverApp, runRandomStep} from './steps';
import {addInitialRecords, type TestShop} from './testShop';

const STEP_COUNT = 120;
/** A server restart takes real time, so only one seed in this many has one. */
const RESTART_SEED_INTERVAL = 7;
const MAX_STEP_INTERVAL_MS = 2_000;
const START_DURATION_MS = 2_000;
/** Longer than the poll interval, the longest backoff and the longest delay in transit. */
const ROUND_DURATION_MS = 32_000;
const MAX_ROUND_COUNT = 12;

function fetchView(shop: TestShop, member: Role): Promise<SyncPage> {
  return shop.members[member].api.get('/sync');
}

/** Restarts the app, signs in and retries as needed. Returns whether the queue was already drained. */
function resumeQueue(phone: Phone, shop: TestShop): boolean {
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
  return (
    unansweredIds.length + selectWaitingCount(store.getState()) === 0 &&
    !selectHasUnconfirmedChanges(store.getState())
  );
}

/** Stops the faults. It never calls syncNow, so each phone's own triggers have to update it. */
async function drainQueues(phones: Phone[], shop: TestShop, scheduler: Scheduler): Promise<void> {
  for (const {platform, link, app} of phones) {
    link.mode = 'reliable';
    app.cancelKill();
    platform.storage.setFailure(null);
    platform.network.setConnected(true);
  }
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const isFinished = phones.map(phone => resumeQueue(phone, shop)).every(Boolean);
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
    const connection = selectConnection(phone.app.store.getState());
    assert.equal(connection, 'online', `the socket of the ${phone.name} phone did not reconnect`);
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
      if (seed % RESTART_SEED_INTERVAL === 0 && stepIndex === STEP_COUNT / 2) {
        await shop.restartServer();
      }
      const phone = random.pickItem(phones) as Phone;
      void runRandomStep({phone, shop, random: createRandom(`${seed}:${stepIndex}`)});
      await scheduler.advanceTime(random.getInteger(0, MAX_STEP_INTERVAL_MS));
    }
    await drainQueues(phones, shop, scheduler);

    const view = await fetchView(shop, 'admin');
    const photoUrls = await checkPhotos(phones, shop);
    await checkViews(phones, shop, scheduler);
    const payloads = await checkJournals(phones, shop, view.orders);
    await checkEffects(shop, initialView, view, payloads);
    await checkInvariants(shop, view);
    const entries = phones.flatMap(({journal}) => [...journal.values()]);
    return [
      ...payloads.map(({type}) => `applied ${type}`),
      ...photoUrls.map(() => 'uploaded photo'),
      ...entries.flatMap(({statuses}) => [...statuses].map(status => `was ${status}`)),
    ];
  } finally {
    phones.forEach(({app}) => app.kill());
  }
}
