import {z} from 'zod';
import {DomainError} from '../domain/index.ts';
import {decodeCursor, encodeCursor} from './cursor.ts';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  cursor: z.string().optional().meta({description: 'next_cursor of the previous page'}),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export function parsePageCursor<Key>(
  keySchema: z.ZodType<Key>,
  cursor: string | undefined,
): Key | undefined {
  const key = decodeCursor(keySchema, cursor);
  if (cursor && key === undefined) {
    throw new DomainError('validation_failed', 'cursor must be a next_cursor of this list');
  }
  return key;
}

/** `rows` is the result of a query for limit + 1 rows; the extra row shows that more follow. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => object,
): {items: Row[]; next_cursor: string | null} {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {items: rows.slice(0, limit), next_cursor: lastRow ? encodeCursor(getKey(lastRow)) : null};
}
