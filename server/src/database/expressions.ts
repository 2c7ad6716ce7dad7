import {sql, type RawBuilder} from 'kysely';

export type Condition = RawBuilder<boolean>;

export interface TimeInterval {
  starts_at: string;
  /** The first excluded instant. */
  ends_at: string;
}

/** Sums as a number, and as 0 over no rows. PostgreSQL's own sum is a nullable numeric. */
export function buildSum(column: string, condition: Condition = sql`true`): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)::bigint`;
}

export function buildCount(condition: Condition = sql`true`): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})`;
}

export function buildIntervalCondition(
  column: string,
  {starts_at, ends_at}: TimeInterval,
): Condition {
  return sql`(${sql.ref(column)} >= ${starts_at} and ${sql.ref(column)} < ${ends_at})`;
}

export function buildSubstringCondition(column: string, text: string): Condition {
  return sql`${sql.ref(column)} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}
