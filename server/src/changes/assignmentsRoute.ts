import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {MAX_BATCH_BYTES, MAX_BATCH_CHANGE_COUNT} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {errorSchema, uuidSchema} from '../http/schemas.ts';
import {ChangedRecords} from '../realtime/ChangedRecords.ts';
import {orderSchema} from '../records/schemas.ts';
import {executeChange} from './executeChange.ts';
import {versionSchema} from './payloadSchemas.ts';

const orderBaseSchema = z.object({
  order_id: uuidSchema,
  version: versionSchema,
  depends_on_change_id: uuidSchema.nullish(),
});

const orderAssignmentSchema = z
  .object({order_id: z.guid(), order: orderSchema.optional(), error: errorSchema.optional()})
  .meta({id: 'OrderAssignment', description: 'Has either the assigned `order` or an `error`'});

export const assignmentsRoute = defineRoute({
  method: 'post',
  path: '/assignments',
  operationId: 'assignOrders',
  summary: 'Give several orders to a driver. A refusal stops none of the others',
  access: {permission: 'orders.assign'},
  maxBodyBytes: MAX_BATCH_BYTES,
  body: z.object({
    driver_member_id: uuidSchema,
    orders: z.array(orderBaseSchema).max(MAX_BATCH_CHANGE_COUNT),
  }),
  responses: {200: z.object({results: z.array(orderAssignmentSchema)})},
  async handler({context, auth, body: {driver_member_id, orders}}) {
    const changedRecords = new ChangedRecords(auth.business_id);
    const results: z.output<typeof orderAssignmentSchema>[] = [];
    try {
      for (const {order_id, version, depends_on_change_id} of orders) {
        const {result, appliedChange} = await executeChange(context, auth, {
          id: randomUUID(),
          payload: {type: 'order.assign', order_id, version, driver_member_id},
          at: new Date().toISOString(),
          depends_on_change_id,
        });
        const error = result.error ?? undefined;
        results.push({order_id, order: appliedChange?.records.order, error});
        if (appliedChange) {
          changedRecords.addChange(appliedChange);
        }
      }
    } finally {
      // Each order commits separately, so those before a failure are published too.
      context.realtime.publishRecords(changedRecords);
    }
    return {results};
  },
});
