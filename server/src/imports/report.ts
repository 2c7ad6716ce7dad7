import {OUTCOMES, type Outcome} from '../channels/intake/plan.ts';
import {sumBy} from '../domain/index.ts';
import type {ImportReport, ImportRow} from './schemas.ts';

/** For each outcome, and again for rows with warnings. The counts cover every row. */
const MAX_LISTED_ROW_COUNT = 1_000;

function countByOutcome(getCount: (outcome: Outcome) => number): ImportReport['counts'] {
  return Object.fromEntries(
    OUTCOMES.map(outcome => [outcome, getCount(outcome)]),
  ) as ImportReport['counts'];
}

export function buildReport(rows: ImportRow[]): ImportReport {
  const listedCounts = new Map<string, number>();
  const listedRows = rows.filter(row => {
    const group = row.warnings.length > 0 ? 'warning' : row.outcome;
    const count = (listedCounts.get(group) ?? 0) + 1;
    listedCounts.set(group, count);
    return count <= MAX_LISTED_ROW_COUNT;
  });
  return {
    counts: countByOutcome(outcome => sumBy(rows, row => Number(row.outcome === outcome))),
    warning_count: sumBy(rows, row => Number(row.warnings.length > 0)),
    rows: listedRows,
  };
}
