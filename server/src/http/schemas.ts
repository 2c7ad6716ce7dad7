import {z} from 'zod';
import {
  ERROR_STATUSES,
  MAX_CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  type ErrorCode,
} from '../domain/index.ts';

/** PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/** Trimmed text, possibly empty. Every string that reaches SQL must pass this or a stricter format. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or a lone surrogate');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const codeTextSchema = createTextSchema(MAX_CODE_LENGTH);

/** Lower case, as PostgreSQL returns it, so that ids compare equal in JavaScript. */
export const uuidSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: uuidSchema});

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, {abort: true})
  .check(z.email());

function hasSupportedYear(isoDate: string): boolean {
  return isoDate >= '1900' && isoDate < '3000';
}

const YEAR_RANGE_MESSAGE = 'year must be between 1900 and 2999';
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const timestampSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(hasSupportedYear, {error: YEAR_RANGE_MESSAGE, abort: true})
  // Normalised to UTC: PostgreSQL refuses offsets beyond 15:59, and strings then sort by time.
  .overwrite(timestamp => new Date(timestamp).toISOString());

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]).meta({id: 'ErrorCode'}),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({id: 'ApiError'});

export const errorResponseSchema = z.object({error: errorSchema}).meta({id: 'ErrorResponse'});
