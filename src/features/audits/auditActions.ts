import type {AppThunk} from '../../store';
import {queueChanges, selectProducts, type ChangeInput} from '../../sync';
import {listUncountedProducts} from './auditGroups';
import {selectAuditCount, selectAuditCounts} from './auditSelectors';

/** Bounds the work between two storage writes, so that a large catalogue does not block the UI. */
const ZERO_COUNT_BATCH_SIZE = 50;

export function buildCount(auditId: string, productId: string, delta: number): ChangeInput {
  return {type: 'audit.count', audit_id: auditId, product_id: productId, delta};
}

export function buildCountReset(auditId: string, productId: string): ChangeInput {
  return {type: 'audit.reset_count', audit_id: auditId, product_id: productId};
}

/**
 * Reverses one scan. When that scan created the count and nothing was added since, the count is
 * removed, because applying a count of 0 would erase the product's stock.
 */
export function undoCount(
  auditId: string,
  productId: string,
  {isFirstCount}: {isFirstCount: boolean},
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const isOnlyUnit = selectAuditCount(getState(), auditId, productId)?.counted === 1;
    const change =
      isFirstCount && isOnlyUnit
        ? buildCountReset(auditId, productId)
        : buildCount(auditId, productId, -1);
    return dispatch(queueChanges([change]));
  };
}

export function countRemainingAsZero(auditId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const changes = listUncountedProducts(
      selectProducts(state),
      selectAuditCounts(state, auditId),
    ).map(product => buildCount(auditId, product.id, 0));
    for (let start = 0; start < changes.length; start += ZERO_COUNT_BATCH_SIZE) {
      await dispatch(queueChanges(changes.slice(start, start + ZERO_COUNT_BATCH_SIZE)));
    }
  };
}
