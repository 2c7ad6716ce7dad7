import {z} from 'zod';
import {
  auditSchema,
  businessSchema,
  memberSchema,
  orderSchema,
  productSchema,
} from '../records/schemas.ts';

export const syncPageSchema = z
  .object({
    cursor: z.string(),
    has_more: z.boolean(),
    is_full_sync: z
      .boolean()
      .meta({description: 'True on the first page of a full sync, which replaces the cache'}),
    business: businessSchema,
    members: z.array(memberSchema),
    products: z.array(productSchema),
    orders: z.array(orderSchema),
    audits: z.array(auditSchema),
    assigned_order_ids: z
      .array(z.guid())
      .optional()
      .meta({description: 'For a driver: every order that the phone may keep'}),
  })
  .meta({id: 'SyncPage'});

export type SyncPage = z.output<typeof syncPageSchema>;
