import {z} from 'zod';
import {
  DomainError,
  MAX_BATCH_BYTES,
  MAX_BATCH_CHANGE_COUNT,
  type ChangePayload,
} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {convertToDomainError} from '../http/errorHandler.ts';
import {parseInput} from '../http/parseInput.ts';
import {codeTextSchema, errorSchema, timestampSchema, uuidSchema} from '../http/schemas.ts';
import {ChangedRecords} from '../realtime/ChangedRecords.ts';
import {computeChangeTime} from './changeTime.ts';
import {executeChange} from './executeChange.ts';
import {changePayloadSchema} from './payloadSchemas.ts';
import type {StoredResult} from './types.ts';

const changeSchema = z
  .object({
    id: uuidSchema,
    table: codeTextSchema,
    // Validated for each change, so that a malformed payload does not stop the batch.
    payload: z.unknown().optional().meta({$ref: '#/components/schemas/ChangePayload'}),
    created_at: timestampSchema,
    depends_on_change_id: uuidSchema.nullish(),
  })
  .meta({id: 'Change'});

const changeResultSchema = z
  .object({
    id: z.guid(),
    status: z.enum(['applied', 'rejected', 'deferred']),
    sync_version: z.int().optional(),
    error: errorSchema.optional(),
  })
  .meta({id: 'ChangeResult'});

type ChangeResult = z.output<typeof changeResultSchema>;

function parsePayload(payload: unknown): ChangePayload | DomainError {
  try {
    return parseInput(changePayloadSchema, payload);
  } catch (error) {
    return convertToDomainError(error);
  }
}

function formatResult({change_id: id, sync_version, error}: StoredResult): ChangeResult {
  return error ? {id, status: 'rejected', error} : {id, status: 'applied', sync_version};
}

export const batchRoute = defineRoute({
  method: 'post',
  path: '/changes',
  operationId: 'pushChanges',
  summary: 'Apply queued changes in order, each exactly once',
  access: 'member',
  maxBodyBytes: MAX_BATCH_BYTES,
  body: z.object({
    sent_at: timestampSchema,
    changes: z.array(changeSchema).max(MAX_BATCH_CHANGE_COUNT),
  }),
  responses: {200: z.object({results: z.array(changeResultSchema)})},
  async handler({context, auth, body}) {
    const receivedAtMs = Date.now();
    const changedRecords = new ChangedRecords(auth.business_id);
    const results: ChangeResult[] = [];
    try {
      for (const {id, payload, created_at, depends_on_change_id} of body.changes) {
        const at = computeChangeTime(created_at, body.sent_at, receivedAtMs);
        const {result, appliedChange} = await executeChange(context, auth, {
          id,
          payload: parsePayload(payload),
          at,
          depends_on_change_id,
        });
        results.push(formatResult(result));
        if (appliedChange) {
          changedRecords.addChange(appliedChange);
        }
      }
    } catch (cause) {
      // The failed change may have committed. Resending its id returns the stored result.
      const {code, message} = convertToDomainError(cause);
      if (results.length === 0 && code !== 'internal_error') {
        throw cause;
      }
      context.logger.error({err: cause}, 'Change failed; deferring the rest of its batch');
      for (const {id} of body.changes.slice(results.length)) {
        results.push({id, status: 'deferred', error: {code, message}});
      }
    }
    context.realtime.publishRecords(changedRecords);
    return {results};
  },
});
