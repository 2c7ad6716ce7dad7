import {z} from 'zod';
import {DomainError} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {idParamsSchema} from '../http/schemas.ts';
import {countWaitingOrders} from './matching/readOrdersToMatch.ts';
import {publishIntakeUpdate} from './publishIntakeUpdate.ts';
import {listRejectedOrders} from './rejectedOrders.ts';
import {rejectedOrderSchema} from './schemas.ts';

const access = {permission: 'data.import'} as const;

const intakeStatusSchema = z
  .object({
    waiting_count: z.int().meta({description: 'The orders that wait for a product to be matched'}),
    rejected_orders: z.array(rejectedOrderSchema),
    failing_connections: z
      .array(z.object({id: z.string(), name: z.string()}))
      .meta({description: 'The connections whose latest webhook had a wrong signature'}),
  })
  .meta({id: 'IntakeStatus'});

export type IntakeStatus = z.output<typeof intakeStatusSchema>;

export const intakeStatusRoutes = [
  defineRoute({
    method: 'get',
    path: '/intake-status',
    operationId: 'getIntakeStatus',
    summary: 'Get what keeps incoming orders from being added',
    access,
    responses: {200: intakeStatusSchema},
    handler: async ({context: {database}, auth: {business_id}}) => ({
      waiting_count: await countWaitingOrders(database, business_id),
      rejected_orders: await listRejectedOrders(database, business_id),
      failing_connections: await database
        .selectFrom('channel_connections')
        .select(['id', 'name'])
        .where('business_id', '=', business_id)
        .where('signature_failed_at', 'is not', null)
        .orderBy('created_at')
        .execute(),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/rejected-orders/:id',
    operationId: 'dismissRejectedOrder',
    summary: 'Stop listing a store order that could not be added',
    access,
    params: idParamsSchema,
    responses: {204: null},
    async handler({context, auth: {business_id}, params: {id}}) {
      await context.database
        .updateTable('rejected_orders')
        .set('is_dismissed', true)
        .where('business_id', '=', business_id)
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(
          () => new DomainError('not_found', `Rejected order ${id} does not exist`),
        );
      publishIntakeUpdate(context, business_id);
    },
  }),
];
