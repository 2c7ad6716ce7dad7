import {validate as isUuid} from 'uuid';

import type {Order} from '../../src/domain';
import type {AppStore} from '../../src/store';
import {selectOrderTable} from '../../src/sync';

/** A generated transition is identified by its reason, because queueing it again changes its id. */
function hasRepeatedEffect({events, payments, proofs}: Order): boolean {
  const keys = [
    ...events.map(({id, reason}) => (isUuid(reason) ? reason : id)),
    ...payments.map(({id}) => id),
    ...proofs.map(({recipient_name}) => recipient_name),
  ];
  return new Set(keys).size < keys.length;
}

/** Reports any moment at which an order shows a change both confirmed and overlaid. */
export function watchDisplay(store: AppStore, reportOrderId: (id: string) => void): void {
  let previous = store.getState().sync;

  store.subscribe(() => {
    const {sync} = store.getState();
    const hasChanged =
      sync.records.orders !== previous.records.orders ||
      sync.queue.changes !== previous.queue.changes;
    previous = sync;
    const order = hasChanged && selectOrderTable({sync}).toArray().find(hasRepeatedEffect);
    if (order) {
      reportOrderId(order.id);
    }
  });
}
