import assert from 'node:assert/strict';

import type {SyncPage} from '../../src/services/generatedApi';
import {
  compareText,
  selectAudits,
  selectBusiness,
  selectFailedChanges,
  selectMembers,
  selectOrders,
  selectProducts,
  type QueuedPayload,
} from '../../src/sync';
import type {JournalEntry} from '../journal';
import type {Phone} from '../phone';

/** The sync_version of each change id that the server applied. */
export type AppliedVersions = Map<string, number>;

export interface AppliedWork {
  payload: QueuedPayload;
  syncVersion: number;
}

function sortById<Row extends {id: string}>(rows: Row[]): Row[] {
  return [...rows].sort((left, right) => compareText(left.id, right.id));
}

export function checkPhoneView({name, app, doubledOrderIds}: Phone, serverView: SyncPage): void {
  assert.equal(
    doubledOrderIds.length,
    0,
    `the ${name} phone showed a change twice on ${doubledOrderIds[0]}`,
  );
  const state = app.store.getState();
  const tables = {
    members: selectMembers,
    products: selectProducts,
    orders: selectOrders,
    audits: selectAudits,
  };
  assert.deepEqual({name, business: selectBusiness(state)}, {name, business: serverView.business});
  for (const table of Object.keys(tables) as (keyof typeof tables)[]) {
    assert.deepEqual(
      {name, [table]: sortById<{id: string}>(tables[table](state))},
      {name, [table]: sortById<{id: string}>(serverView[table])},
    );
  }
}

function listAppliedVersions({changeIds}: JournalEntry, versions: AppliedVersions): number[] {
  return [...changeIds].flatMap(id => versions.get(id) ?? []);
}

/** Checks that each accepted change was applied once, needs attention, or was discarded. */
export function checkJournal(
  {name, app, journal}: Phone,
  versions: AppliedVersions,
): AppliedWork[] {
  const failedIds = new Set(selectFailedChanges(app.store.getState()).map(({id}) => id));
  return [...journal].flatMap(([id, entry]) => {
    const {payload, predecessor, discardedAs} = entry;
    const label = `${payload.type} ${id} of the ${name} phone`;
    const [syncVersion, ...repeats] = listAppliedVersions(entry, versions);
    assert.equal(repeats.length, 0, `${label} was applied more than once`);
    if (syncVersion === undefined) {
      assert.ok(failedIds.has(id) || discardedAs, `${label} was lost`);
      return [];
    }
    assert.ok(
      !failedIds.has(id) && discardedAs !== 'rejected',
      `${label} was applied, but shown as rejected`,
    );
    if (predecessor) {
      const [predecessorVersion = Infinity] = listAppliedVersions(predecessor, versions);
      assert.ok(
        predecessorVersion < syncVersion,
        `${label} was applied without the change that it built on`,
      );
    }
    return [{payload, syncVersion}];
  });
}
