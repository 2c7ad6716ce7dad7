import {v4 as createUuid} from 'uuid';
import type {RootState} from '../../../store';
import {selectOrderById, selectProductById} from '../../../sync';
import {createDraftLine} from './draftLines';
import {selectOrderDraft, type OrderDraft} from './orderDraftsSlice';
import {convertToFormValues} from './orderFormValues';
import type {OrderPrefill} from './orderPrefill';

interface OrderDrafts {
  /** The form before any edit. */
  initialDraft: OrderDraft;
  /** Edits from an earlier visit that never became an order. */
  storedDraft: OrderDraft | undefined;
}

export function loadOrderDrafts(
  state: RootState,
  prefill: OrderPrefill,
  currency: string,
): OrderDrafts {
  const key = JSON.stringify(prefill);
  const storedDraft = selectOrderDraft(state, key);
  const lines = (prefill.lines ?? []).flatMap(({product_id, qty}) => {
    const product = selectProductById(state, product_id);
    return product ? [createDraftLine(product, qty)] : [];
  });
  return {
    initialDraft: {
      key,
      orderId: createUuid(),
      values: convertToFormValues(prefill, currency),
      lines,
    },
    storedDraft: selectOrderById(state, storedDraft?.orderId) ? undefined : storedDraft,
  };
}
