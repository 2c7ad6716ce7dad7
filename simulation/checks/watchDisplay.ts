import type {Order} from '../../src/domain';
import type {AppStore} from '../../src/store';
import {selectOrderTable} from '../../src/sync';
import type {Journal} from '../journal';

function hasRepeatedEffect({events, payments, proofs}: Order): boolean {
  const keys = [...events, ...payments].map(({id}) => id);
  keys.push(...proofs.map(proof => proof.recipient_name ?? ''));
  return new Set(keys).size < keys.length;
}

/**
 * Reports any moment at which an order shows a change both confirmed and overlaid. Phones that ran
 * out of attempts are exempt: after Retry they cannot know whether a record contains the change.
 */
export function watchDisplay(
  store: AppStore,
  journal: Journal,
  reportOrderId: (id: string) => void,
): void {
  let previousState = store.getState().sync;

  store.subscribe(() => {
    const {sync} = store.getState();
    const hasNewOrders = sync.records.orders !== previousState.records.orders;
    const hasChanged = hasNewOrders || sync.status.loadState !== previousState.status.loadState;
    previousState = sync;
    const order = hasChanged && selectOrderTable({sync}).toArray().find(hasRepeatedEffect);
    if (order && ![...journal.values()].some(({statuses}) => statuses.has('unanswered'))) {
      reportOrderId(order.id);
    }
  });
}
