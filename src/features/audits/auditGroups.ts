import type {AuditCount, Product} from '../../domain';
import {indexCountsByProduct} from './auditSelectors';

interface CountGroups {
  /** Largest variance first. */
  differences: AuditCount[];
  matches: AuditCount[];
  /** The counts that applying the audit skipped. */
  skipped: AuditCount[];
}

export function getVariance({counted, expected}: AuditCount): number {
  return counted - expected;
}

export function groupCounts(counts: AuditCount[]): CountGroups {
  const usableCounts = counts.filter(count => !count.needs_recount);
  return {
    differences: usableCounts
      .filter(count => getVariance(count) !== 0)
      .sort((left, right) => Math.abs(getVariance(right)) - Math.abs(getVariance(left))),
    matches: usableCounts.filter(count => getVariance(count) === 0),
    skipped: counts.filter(count => count.needs_recount),
  };
}

/** Archived and untracked products can be counted, but no audit is expected to cover them. */
export function listUncountedProducts(products: Product[], counts: AuditCount[]): Product[] {
  const countsByProduct = indexCountsByProduct(counts);
  return products.filter(
    product => product.is_stock_tracked && !product.is_archived && !countsByProduct.has(product.id),
  );
}

/** Whether a later audit has been applied to the product of a skipped count. */
export function isRecounted(count: AuditCount, product: Product | undefined): boolean {
  return (product?.last_counted_at ?? '') > count.first_counted_at;
}
