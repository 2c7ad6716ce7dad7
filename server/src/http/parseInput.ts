import type {z} from 'zod';
import {DomainError} from '../domain/index.ts';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Returns the parsed value, or throws `validation_failed` naming each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => ({path: issue.path.join('.'), message: issue.message}));
  const descriptions = issues.map(({path, message}) => (path ? `${path}: ${message}` : message));
  throw new DomainError('validation_failed', descriptions.join('; '), {
    field: issues[0]?.path,
    issues,
  });
}
