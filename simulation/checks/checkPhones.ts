import assert from 'node:assert/strict';

import type {SyncPage} from '../../src/services/generatedApi';
import {
  compareText,
  selectAudits,
  selectBusiness,
  selectMembers,
  selectOrders,
  selectProducts,
} from '../../src/sync';
import type {Phone} from '../phone';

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
