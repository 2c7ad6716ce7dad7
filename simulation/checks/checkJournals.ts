import assert from 'node:assert/strict';

import {getPhotoUrl, type Order} from '../../src/domain';
import {selectFailedChanges, selectFailedPhotos, type QueuedPayload} from '../../src/sync';
import type {JournalEntry} from '../journal';
import type {Phone} from '../phone';
import type {TestShop} from '../testShop';

interface ResultRow {
  change_id: string;
  sync_version: number;
  error: {code: string} | null;
}

interface ServerHistory {
  resultsById: Map<string, ResultRow>;
  orders: Order[];
}

interface AppliedPayload {
  payload: QueuedPayload;
  syncVersion: number;
}

function listResults({changeIds}: JournalEntry, {resultsById}: ServerHistory): ResultRow[] {
  return [...changeIds].flatMap(id => resultsById.get(id) ?? []);
}

function listAppliedVersions(entry: JournalEntry, history: ServerHistory): number[] {
  return listResults(entry, history).flatMap(({error, sync_version}) =>
    error ? [] : sync_version,
  );
}

/** Whether the entry conflicted with the same transition from another phone, and holds no input. */
function isRedundantTransition(entry: JournalEntry, history: ServerHistory): boolean {
  const {payload} = entry;
  if (payload.type !== 'order.transition') {
    return false;
  }
  const events = history.orders.find(({id}) => id === payload.order_id)?.events ?? [];
  return (
    ['confirmed', 'packing', 'out_for_delivery'].includes(payload.to_status) &&
    listResults(entry, history).at(-1)?.error?.code === 'version_conflict' &&
    events.some(({to_status}) => to_status === payload.to_status)
  );
}

function checkJournal({name, app, journal}: Phone, history: ServerHistory): AppliedPayload[] {
  const failedIds = new Set(selectFailedChanges(app.store.getState()).map(({id}) => id));
  return [...journal].flatMap(([id, entry]) => {
    const {payload, predecessor, discardedAs} = entry;
    const label = `${payload.type} ${id} of the ${name} phone`;
    const [syncVersion, ...repeats] = listAppliedVersions(entry, history);
    assert.equal(repeats.length, 0, `${label} was applied more than once`);
    if (syncVersion === undefined) {
      assert.ok(
        failedIds.has(id) || discardedAs || isRedundantTransition(entry, history),
        `${label} was lost`,
      );
      return [];
    }
    assert.ok(
      !failedIds.has(id) && discardedAs !== 'rejected',
      `${label} was applied, but shown as rejected`,
    );
    if (predecessor && !isRedundantTransition(predecessor, history)) {
      const [predecessorVersion = Infinity] = listAppliedVersions(predecessor, history);
      assert.ok(
        predecessorVersion < syncVersion,
        `${label} was applied without the change that it built on`,
      );
    }
    return [{payload, syncVersion}];
  });
}

/**
 * Checks that each accepted change was applied once, needs attention, or was discarded. Resolves to
 * the applied payloads, in the order in which they were applied.
 */
export async function checkJournals(
  phones: Phone[],
  shop: TestShop,
  orders: Order[],
): Promise<QueuedPayload[]> {
  const rows = await shop.queryRows<ResultRow>(
    'select * from change_results where business_id = $1',
  );
  const history = {resultsById: new Map(rows.map(row => [row.change_id, row])), orders};
  return phones
    .flatMap(phone => checkJournal(phone, history))
    .sort((left, right) => left.syncVersion - right.syncVersion)
    .map(({payload}) => payload);
}

/** Checks that each accepted photo was uploaded or needs attention. Resolves to the uploaded URLs. */
export async function checkPhotos(phones: Phone[], shop: TestShop): Promise<string[]> {
  const listUrls = (photos: {id: string}[]) => photos.map(({id}) => getPhotoUrl(id));
  const uploadedUrls = listUrls(
    await shop.queryRows('select id from photos where business_id = $1'),
  );
  for (const {name, app, photoUrls} of phones) {
    const keptUrls = [...uploadedUrls, ...listUrls(selectFailedPhotos(app.store.getState()))];
    for (const url of photoUrls) {
      assert.ok(keptUrls.includes(url), `${url} of the ${name} phone was lost`);
    }
  }
  return uploadedUrls;
}
