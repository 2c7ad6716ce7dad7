import {z} from 'zod';
import {orderChannelSchema, paymentMethodSchema} from '../records/schemas.ts';

export interface Comparison<Figures> {
  current: Figures;
  previous: Figures;
}

function createComparisonShape<Schema extends z.ZodType>(schema: Schema): Comparison<Schema> {
  return {current: schema, previous: schema};
}

const intervalShape = {starts_at: z.iso.datetime(), ends_at: z.iso.datetime()};

const periodSchema = z
  .object({first_day: z.iso.date(), last_day: z.iso.date(), ...intervalShape})
  .meta({id: 'ReportPeriod'});

const salesShape = {sales_cents: z.int(), order_count: z.int(), new_order_count: z.int()};
const salesFiguresSchema = z.object(salesShape).meta({id: 'SalesFigures'});

const periodSalesSchema = z
  .object({
    period: periodSchema,
    totals: salesFiguresSchema,
    intervals: z.array(z.object({...intervalShape, ...salesShape}).meta({id: 'IntervalSales'})),
  })
  .meta({id: 'PeriodSales'});

export const salesReportSchema = z
  .object({
    interval_unit: z.enum(['hour', 'day', 'week']),
    ...createComparisonShape(periodSalesSchema),
    channels: z.array(
      z.object({channel: orderChannelSchema, ...createComparisonShape(salesFiguresSchema)}),
    ),
  })
  .meta({id: 'SalesReport'});

export const productReportSchema = z
  .object({
    products: z.array(
      z.object({
        product_id: z.guid(),
        name: z.string(),
        ...createComparisonShape(z.object({sold_qty: z.int(), sales_cents: z.int()})),
      }),
    ),
  })
  .meta({id: 'ProductReport'});

const durationSchema = z
  .object({order_count: z.int(), median_seconds: z.int().nullable()})
  .meta({id: 'FulfilmentDuration'});

export const fulfilmentReportSchema = z
  .object(createComparisonShape(z.object({packed: durationSchema, delivered: durationSchema})))
  .meta({id: 'FulfilmentReport'});

const driverShape = {member_id: z.guid(), name: z.string()};

export const driverReportSchema = z
  .object({
    drivers: z.array(
      z.object({
        ...driverShape,
        ...createComparisonShape(z.object({delivery_count: z.int(), failure_count: z.int()})),
      }),
    ),
  })
  .meta({id: 'DriverReport'});

const takingsSchema = z
  .object({
    payment_count: z.int(),
    taken_cents: z.int(),
    refund_count: z.int(),
    refunded_cents: z.int(),
    net_cents: z.int(),
  })
  .meta({id: 'Takings'});

const unpaidOrdersSchema = z.object({order_count: z.int(), amount_due_cents: z.int()});

export const dayCloseSchema = z
  .object({
    period: periodSchema,
    takings: takingsSchema,
    methods: z.array(z.object({method: paymentMethodSchema, takings: takingsSchema})),
    members: z.array(
      z.object({
        member_id: z.guid().nullable().meta({description: 'Null for a sales channel'}),
        name: z.string().nullable(),
        takings: takingsSchema,
      }),
    ),
    cash: z.object({
      direct_cents: z.int(),
      handed_in_cents: z.int(),
      hand_in_difference_cents: z.int(),
      till_cents: z.int(),
    }),
    drivers: z.array(z.object({...driverShape, cash_in_hand_cents: z.int()})),
    unpaid: z.object({same_day: unpaidOrdersSchema, earlier: unpaidOrdersSchema}),
  })
  .meta({id: 'DayClose'});

const reorderItemSchema = z
  .object({
    product_id: z.guid(),
    name: z.string(),
    sku: z.string(),
    stock: z.int(),
    daily_qty: z.number(),
    days_left: z.int().nullable().meta({description: 'Null without recent sales'}),
    reorder_qty: z.int(),
  })
  .meta({id: 'ReorderItem'});

export const reorderListSchema = z
  .object({items: z.array(reorderItemSchema), total_count: z.int()})
  .meta({id: 'ReorderList'});

export type Period = z.output<typeof periodSchema>;
export type SalesFigures = z.output<typeof salesFiguresSchema>;
export type SalesReport = z.output<typeof salesReportSchema>;
export type ProductReport = z.output<typeof productReportSchema>;
export type FulfilmentReport = z.output<typeof fulfilmentReportSchema>;
export type DriverReport = z.output<typeof driverReportSchema>;
export type Takings = z.output<typeof takingsSchema>;
export type DayClose = z.output<typeof dayCloseSchema>;
export type ReorderItem = z.output<typeof reorderItemSchema>;
export type ReorderList = z.output<typeof reorderListSchema>;
