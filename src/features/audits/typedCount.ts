import type {ChangeInput} from '../../sync';
import {buildCount, buildCountReset} from './auditActions';

export const COUNT_MODES = ['edit', 'add', 'recount'] as const;
export type CountMode = (typeof COUNT_MODES)[number];

interface TypedCount {
  mode: CountMode;
  qty: number;
  /** The count that the user saw before typing. */
  shownQty: number;
}

/** Only a recount moves the time as of which `expected` is derived. */
export function buildTypedCount(
  auditId: string,
  productId: string,
  {mode, qty, shownQty}: TypedCount,
): ChangeInput[] {
  switch (mode) {
    case 'edit':
      return [buildCount(auditId, productId, qty - shownQty)];
    case 'add':
      return [buildCount(auditId, productId, qty)];
    case 'recount':
      return [buildCountReset(auditId, productId), buildCount(auditId, productId, qty)];
  }
}
