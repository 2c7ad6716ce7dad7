import type {Product} from '../../domain';
import type {Change} from '../../services/generatedApi';
import {flushPromises, type TestStore} from '../../testing';
import {queueChanges, selectProductById, type ChangeInput} from '..';

/** Queues the changes and lets the engine run until it waits for a timer. */
export async function queueAndFlushChanges(
  {store}: TestStore,
  ...inputs: ChangeInput[]
): Promise<void> {
  await store.dispatch(queueChanges(inputs));
  await flushPromises();
}

export async function setConnected({platform}: TestStore, isConnected: boolean): Promise<void> {
  platform.network.setConnected(isConnected);
  await flushPromises();
}

/** Lists the changes of every POST /changes so far, repeats included. */
export function listSentChanges({server}: TestStore): Change[] {
  return server
    .listRequests('POST /changes')
    .flatMap(({body}) => (body as {changes: Change[]}).changes);
}

export function getStock({store}: TestStore, product: Product): number | undefined {
  return selectProductById(store.getState(), product.id)?.stock;
}
