import {findLineToPack, type PackingOverride} from '../../domain';
import type {AppThunk} from '../../store';
import {queueChange, queueChanges, selectOrderById, type ChangeInput} from '../../sync';
import {buildTransition} from '../orders/orderPayloads';
import {countUnits} from '../orders/unitCount';
import {selectOrderLines} from './packingSelectors';

export type PackOutcome =
  | {kind: 'packed'; lineId: string}
  | {kind: 'not_on_order'}
  | {kind: 'quantity_exceeded'; orderedQty: number};

export interface OverrideInput {
  packing_override: PackingOverride;
  reason: string;
}

export function buildPack(orderId: string, lineId: string, delta: number): ChangeInput {
  return {type: 'order.pack', order_id: orderId, line_id: lineId, delta};
}

/** Packs one unit of a scanned product, or reports why the order does not take it. */
export function packUnit(orderId: string, productId: string): AppThunk<Promise<PackOutcome>> {
  return async (dispatch, getState) => {
    const lines = selectOrderLines(getState(), orderId).filter(
      line => line.product_id === productId,
    );
    if (lines.length === 0) {
      return {kind: 'not_on_order'};
    }
    const line = findLineToPack({lines}, productId);
    if (!line) {
      return {kind: 'quantity_exceeded', orderedQty: countUnits(lines)};
    }
    await dispatch(queueChange(buildPack(orderId, line.id, 1)));
    return {kind: 'packed', lineId: line.id};
  };
}

export function markOrderPacked(
  orderId: string,
  override?: OverrideInput,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    // The order is still confirmed if the server rejected the transition that started packing.
    const isStarted = selectOrderById(getState(), orderId)?.status !== 'confirmed';
    const completion = {...buildTransition(orderId, 'packed'), ...override};
    return dispatch(
      queueChanges(isStarted ? [completion] : [buildTransition(orderId, 'packing'), completion]),
    );
  };
}
