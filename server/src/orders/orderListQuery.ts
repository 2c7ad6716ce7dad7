import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../domain/index.ts';
import {
  createTextSchema,
  dateSchema,
  longTextSchema,
  timestampSchema,
  uuidSchema,
} from '../http/schemas.ts';
import {pageQuerySchema} from '../records/paging.ts';
import {orderChannelSchema, orderStatusSchema, paymentMethodSchema} from '../records/schemas.ts';
import {ACTIVITY_TYPES} from './orderActivity.ts';

const timeBoundSchema = z.union([dateSchema, timestampSchema]).optional();
const flagSchema = z.stringbool().optional().meta({type: 'boolean'});

export const orderListQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH)
    .optional()
    .meta({description: 'An order number or reference, or part of a customer name or phone'}),
  status: orderStatusSchema.optional(),
  channel: orderChannelSchema.optional(),
  created_from: timeBoundSchema.meta({
    description: "The first instant, or the first day in the business's time zone",
  }),
  created_to: timeBoundSchema.meta({
    description: "The first excluded instant, or the last day in the business's time zone",
  }),
  unpaid: flagSchema,
  sold: flagSchema,
  was_packed: flagSchema,
  driver_member_id: uuidSchema.optional(),
  product_id: uuidSchema.optional(),
  customer_key: longTextSchema.optional(),
  activity: z
    .enum(ACTIVITY_TYPES)
    .optional()
    .meta({description: 'What happened to the order. The activity_* parameters narrow it'}),
  activity_from: timestampSchema.optional(),
  activity_to: timestampSchema.optional().meta({description: 'The first excluded instant'}),
  activity_member_id: z
    .union([uuidSchema, z.literal('none')])
    .optional()
    .meta({description: '`none` stands for a sales channel'}),
  activity_method: paymentMethodSchema.optional(),
});

export type OrderListQuery = z.output<typeof orderListQuerySchema>;
