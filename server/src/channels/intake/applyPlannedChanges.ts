import {applyPayloads, type BusinessTransaction} from '../../changes/businessTransaction.ts';
import {DomainError} from '../../domain/index.ts';
import type {PlannedChange} from './plan.ts';

/**
 * Applies changes with a manager's rights; `memberId` is null for a sales channel. They were planned
 * under the same lock, so a refusal is exceptional and rolls the transaction back.
 */
export async function applyPlannedChanges(
  transaction: BusinessTransaction,
  memberId: string | null,
  changes: PlannedChange[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const now = new Date().toISOString();
  const results = await applyPayloads(
    transaction,
    {business_id: transaction.businessId, member_id: memberId, role: 'manager'},
    changes.map(({payload, at = now}) => ({payload, at})),
  );
  const refusal = results.find(result => result instanceof DomainError);
  if (refusal) {
    throw refusal;
  }
}
