import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import type {MemberAuth} from '../auth/authenticate.ts';
import type {ServerContext} from '../context.ts';
import {DomainError, hasPermission, type ChangePayload} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {ErrorWithBody} from '../http/errorHandler.ts';
import {errorSchema, idParamsSchema, timestampSchema, uuidSchema} from '../http/schemas.ts';
import {ChangedRecords} from '../realtime/ChangedRecords.ts';
import {findOrder, readAudit} from '../records/readRecords.ts';
import {auditSchema, orderSchema} from '../records/schemas.ts';
import {computeChangeTime} from './changeTime.ts';
import {executeChange, type ChangeOutcome} from './executeChange.ts';
import {transitionFieldsSchema, versionSchema} from './payloadSchemas.ts';

const envelopeSchema = z.object({
  change_id: uuidSchema.optional(),
  created_at: timestampSchema.optional(),
  sent_at: timestampSchema.optional(),
  depends_on_change_id: uuidSchema.nullish(),
});

const orderResultSchema = z.object({order: orderSchema.optional(), sync_version: z.int()}).meta({
  id: 'OrderResult',
  description: '`order` is absent when a driver repeats a change to an order since reassigned',
});
const orderConflictSchema = z
  .object({error: errorSchema, order: orderSchema.optional()})
  .meta({id: 'OrderConflict'});

type Envelope = z.output<typeof envelopeSchema>;

async function executeDirectChange(
  context: ServerContext,
  auth: MemberAuth,
  envelope: Envelope,
  payload: ChangePayload,
): Promise<ChangeOutcome> {
  const outcome = await executeChange(context, auth, {
    id: envelope.change_id ?? randomUUID(),
    payload,
    at: computeChangeTime(envelope.created_at, envelope.sent_at, Date.now()),
    depends_on_change_id: envelope.depends_on_change_id,
  });
  if (outcome.appliedChange) {
    const changedRecords = new ChangedRecords(auth.business_id);
    changedRecords.addChange(outcome.appliedChange);
    context.realtime.publishRecords(changedRecords);
  }
  return outcome;
}

async function executeOrderChange(
  context: ServerContext,
  auth: MemberAuth,
  envelope: Envelope,
  payload: ChangePayload<'order.transition' | 'order.assign'>,
): Promise<z.output<typeof orderResultSchema>> {
  const {result, appliedChange} = await executeDirectChange(context, auth, envelope, payload);
  const order =
    appliedChange?.records.order ?? (await findOrder(context.database, auth, payload.order_id));
  if (result.error) {
    throw new ErrorWithBody({details: undefined, ...result.error}, {order});
  }
  return {order, sync_version: result.sync_version};
}

export const directRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders/:id/transition',
    operationId: 'transitionOrder',
    summary: 'Move an order to another status',
    access: 'member',
    params: idParamsSchema,
    body: envelopeSchema.extend(transitionFieldsSchema.shape),
    responses: {200: orderResultSchema, 409: orderConflictSchema},
    handler: ({context, auth, params, body}) =>
      executeOrderChange(context, auth, body, {
        ...body,
        type: 'order.transition',
        order_id: params.id,
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/assign',
    operationId: 'assignOrder',
    summary: 'Give an order to a driver',
    access: 'member',
    params: idParamsSchema,
    body: envelopeSchema.extend({version: versionSchema, driver_member_id: uuidSchema}),
    responses: {200: orderResultSchema, 409: orderConflictSchema},
    handler: ({context, auth, params, body}) =>
      executeOrderChange(context, auth, body, {...body, type: 'order.assign', order_id: params.id}),
  }),
  defineRoute({
    method: 'post',
    path: '/audits/:id/apply',
    operationId: 'applyAudit',
    summary: 'Write a movement for each counted product that differs, and close the audit',
    access: 'member',
    params: idParamsSchema,
    body: envelopeSchema,
    responses: {200: z.object({audit: auditSchema.optional(), sync_version: z.int()})},
    async handler({context, auth, params, body}) {
      const {result} = await executeDirectChange(context, auth, body, {
        type: 'audit.apply',
        audit_id: params.id,
      });
      if (result.error) {
        throw new DomainError(result.error.code, result.error.message, result.error.details);
      }
      // A repeated change gets its result even if the member has since become a driver.
      const audit = hasPermission(auth.role, 'products.read')
        ? await readAudit(context.database, auth.business_id, params.id)
        : undefined;
      return {audit, sync_version: result.sync_version};
    },
  }),
];
