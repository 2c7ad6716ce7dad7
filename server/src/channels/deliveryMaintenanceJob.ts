import {sql} from 'kysely';
import {defineJob} from '../jobs/defineJob.ts';
import {processDelivery} from './woocommerce/processDelivery.ts';

const RETENTION_DAYS = 30;

/** Interprets the webhooks that a crash or an outage interrupted, and deletes old deliveries. */
export const deliveryMaintenanceJob = defineJob({
  name: 'maintain-channel-deliveries',
  schedule: '*/5 * * * *',
  async run(context) {
    const deliveries = await context.database
      .selectFrom('channel_deliveries')
      .select(['id', 'business_id', 'connection_id'])
      .where('outcome', '=', 'received')
      .orderBy('received_at')
      .execute();
    for (const {id, business_id, connection_id} of deliveries) {
      await processDelivery(context, {id: connection_id, business_id}, id);
    }
    await context.database
      .deleteFrom('channel_deliveries')
      .where('received_at', '<', sql<string>`now() - make_interval(days => ${RETENTION_DAYS})`)
      .execute();
  },
});
