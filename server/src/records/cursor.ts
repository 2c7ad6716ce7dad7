import type {z} from 'zod';

export function encodeCursor(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns undefined when `cursor` is absent or is not an encoded value of the schema. */
export function decodeCursor<Value>(
  schema: z.ZodType<Value>,
  cursor: string | undefined,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor ?? '', 'base64url').toString()));
  } catch {
    return undefined;
  }
}
