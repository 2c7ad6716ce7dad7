import {MAX_ZERO_COUNT_BATCH_SIZE} from '../../domain';
import type {AppThunk} from '../../store';
import {queueChanges, selectProducts, type ChangeInput} from '../../sync';
import {listUncountedProducts} from './auditGroups';
import {selectAuditCount, selectAuditCounts} from './auditSelectors';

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
  return (dispatch, getState) => {
    const state = getState();
    const productIds = listUncountedProducts(
      selectProducts(state),
      selectAuditCounts(state, auditId),
    ).map(product => product.id);
    const changes: ChangeInput[] = [];
    for (let start = 0; start < productIds.length; start += MAX_ZERO_COUNT_BATCH_SIZE) {
      const product_ids = productIds.slice(start, start + MAX_ZERO_COUNT_BATCH_SIZE);
      changes.push({type: 'audit.count_zero', audit_id: auditId, product_ids});
    }
    return dispatch(queueChanges(changes));
  };
}
