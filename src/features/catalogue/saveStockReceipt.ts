import type {AppThunk} from '../../store';
import {queueChanges} from '../../sync';
import {buildAdjustment} from './stockAdjustment';

/** Queues one `received` adjustment for each line. stockReceiptSlice then clears the receipt. */
export function saveStockReceipt(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const {id, lines, note} = getState().stockReceipt;
    const changes = lines.map(({productId, qty}) =>
      buildAdjustment(productId, qty, 'received', note),
    );
    return dispatch(queueChanges(changes, {draft_id: id}));
  };
}
