import {createSelector} from '@reduxjs/toolkit';
import type {AuditCount} from '../../domain';
import type {RootState} from '../../store';
import {
  compareText,
  createListSelector,
  memoizeByRecord,
  selectAuditById,
  selectAuditTable,
  selectFailedChanges,
} from '../../sync';
import {isCountOf} from '../../sync/changes/pendingChange';

const NO_COUNTS: AuditCount[] = [];

export const indexCountsByProduct = memoizeByRecord(
  (counts: AuditCount[]) => new Map(counts.map(count => [count.product_id, count])),
);

/** In the order in which the products were first counted. */
export function selectAuditCounts(state: RootState, auditId: string): AuditCount[] {
  return selectAuditById(state, auditId)?.counts ?? NO_COUNTS;
}

export function selectAuditCount(
  state: RootState,
  auditId: string,
  productId: string,
): AuditCount | undefined {
  return indexCountsByProduct(selectAuditCounts(state, auditId)).get(productId);
}

export const selectOpenAudits = createListSelector(selectAuditTable, {
  filter: audit => audit.status === 'open',
  compare: (left, right) => compareText(right.started_at, left.started_at),
});

/** Whether a count from this phone was rejected or ran out of attempts, which blocks applying. */
export function selectHasFailedCount(state: RootState, auditId: string): boolean {
  return selectFailedChanges(state).some(({payload}) => isCountOf(payload, auditId));
}

/** The most recently added product comes first. */
export const selectCountedProductIds = createSelector([selectAuditCounts], counts =>
  counts.map(count => count.product_id).reverse(),
);
