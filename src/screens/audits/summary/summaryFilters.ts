import type {ReactNode} from 'react';
import type {AuditCount} from '../../../domain';
import {groupCounts} from '../../../features/audits/auditGroups';

export interface SummaryFilter {
  label: string;
  productIds: string[];
  emptyText?: string;
  /** Shown above the rows, if there are any. */
  action?: ReactNode;
}

function listProductIds(counts: AuditCount[]): string[] {
  return counts.map(count => count.product_id);
}

export function listCountFilters(counts: AuditCount[]): SummaryFilter[] {
  const {differences, matches, skipped} = groupCounts(counts);
  return [
    ...(skipped.length > 0 ? [{label: 'Skipped', productIds: listProductIds(skipped)}] : []),
    {label: 'Differences', productIds: listProductIds(differences), emptyText: 'No differences'},
    {label: 'Match', productIds: listProductIds(matches), emptyText: 'No matching counts'},
  ];
}
