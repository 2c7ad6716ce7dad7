import {z} from 'zod';
import {OUTCOMES} from './intake/plan.ts';

export const connectionKindSchema = z
  .enum(['api', 'woocommerce'])
  .meta({id: 'ChannelConnectionKind'});

const deliverySchema = z
  .object({
    id: z.string(),
    outcome: z.enum([...OUTCOMES, 'received', 'failed']),
    detail: z.string().nullable(),
    external_number: z.string().nullable(),
    order_id: z.string().nullable(),
    received_at: z.string(),
  })
  .meta({id: 'ChannelDelivery'});

export const connectionSchema = z
  .object({
    id: z.string(),
    kind: connectionKindSchema,
    name: z.string(),
    url: z.string().meta({description: 'Where the store sends its orders'}),
    signature_failed_at: z.string().nullable().meta({
      description: 'Set by a wrongly signed webhook, and cleared by a correctly signed one',
    }),
    revoked_at: z.string().nullable(),
    created_at: z.string(),
    deliveries: z.array(deliverySchema).meta({description: 'The latest ones, newest first'}),
  })
  .meta({id: 'ChannelConnection'});

export const credentialsSchema = z
  .object({
    connection: connectionSchema,
    secret: z.string().meta({description: 'The API key or webhook secret. It is not shown again'}),
  })
  .meta({id: 'ChannelCredentials'});

export const rejectedOrderSchema = z
  .object({
    id: z.string(),
    connection_name: z.string(),
    external_number: z.string(),
    reason: z.string(),
  })
  .meta({id: 'RejectedOrder'});

export type RejectedOrder = z.output<typeof rejectedOrderSchema>;
export type ChannelConnection = z.output<typeof connectionSchema>;
export type ChannelDelivery = z.output<typeof deliverySchema>;
