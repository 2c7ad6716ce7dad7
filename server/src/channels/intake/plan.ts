import type {ChangePayload} from '../../domain/index.ts';

export const OUTCOMES = ['created', 'updated', 'unchanged', 'waiting', 'skipped'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface PlannedChange {
  payload: ChangePayload;
  /** When it happened, if not now. */
  at?: string;
}

/** What one incoming product or order does. A preview reports it, and an import applies it. */
export interface Plan {
  outcome: Outcome;
  /** User text. */
  detail: string;
  warnings: string[];
  changes: PlannedChange[];
}

export function createPlan(
  outcome: Outcome,
  detail: string,
  changes: PlannedChange[] = [],
  warnings: string[] = [],
): Plan {
  return {outcome, detail, changes, warnings};
}

const listFormat = new Intl.ListFormat('en-GB');

/** Joins the distinct labels: "name, price and stock". */
export function joinLabels(labels: string[]): string {
  return listFormat.format(new Set(labels));
}
