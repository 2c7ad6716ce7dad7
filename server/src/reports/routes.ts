import {z} from 'zod';
import type {MemberAuth} from '../auth/authenticate.ts';
import type {ServerContext} from '../context.ts';
import type {Database} from '../database/database.ts';
import {MAX_REPORT_DAY_COUNT, type Business} from '../domain/index.ts';
import {defineRoute} from '../http/defineRoute.ts';
import {dateSchema} from '../http/schemas.ts';
import {readBusiness} from '../records/readRecords.ts';
import {readDayClose} from './dayClose.ts';
import {readDriverReport} from './driverReport.ts';
import {readFulfilmentReport} from './fulfilmentReport.ts';
import {buildPeriod, buildPeriods, dayRangeSchema, type DayRange} from './periods.ts';
import {readProductReport} from './productReport.ts';
import {readReorderList} from './reorderList.ts';
import {readSalesReport} from './salesReport.ts';
import {
  dayCloseSchema,
  driverReportSchema,
  fulfilmentReportSchema,
  productReportSchema,
  reorderListSchema,
  salesReportSchema,
  type Comparison,
  type Period,
} from './schemas.ts';

const REPORT_ROUTE = {method: 'get', access: {permission: 'reports.read'}} as const;

interface RangeRequest {
  context: ServerContext;
  auth: MemberAuth;
  query: DayRange;
}

function createRangeHandler<Report>(
  readReport: (
    database: Database,
    business: Business,
    periods: Comparison<Period>,
  ) => Promise<Report>,
): (request: RangeRequest) => Promise<Report> {
  return async ({context: {database}, auth, query}) => {
    const business = await readBusiness(database, auth.business_id);
    return readReport(database, business, buildPeriods(query, business.time_zone));
  };
}

export const reportRoutes = [
  defineRoute({
    ...REPORT_ROUTE,
    path: '/reports/sales',
    operationId: 'getSalesReport',
    summary: 'Read sales over time and by channel, beside the previous period',
    query: dayRangeSchema,
    responses: {200: salesReportSchema},
    handler: createRangeHandler(readSalesReport),
  }),
  defineRoute({
    ...REPORT_ROUTE,
    path: '/reports/products',
    operationId: 'getProductReport',
    summary: 'Read the products with the highest sales, beside the previous period',
    query: dayRangeSchema,
    responses: {200: productReportSchema},
    handler: createRangeHandler(readProductReport),
  }),
  defineRoute({
    ...REPORT_ROUTE,
    path: '/reports/fulfilment',
    operationId: 'getFulfilmentReport',
    summary: 'Read the median time to packed and to delivered, beside the previous period',
    query: dayRangeSchema,
    responses: {200: fulfilmentReportSchema},
    handler: createRangeHandler(readFulfilmentReport),
  }),
  defineRoute({
    ...REPORT_ROUTE,
    path: '/reports/drivers',
    operationId: 'getDriverReport',
    summary: "Read each driver's deliveries and failures, beside the previous period",
    query: dayRangeSchema,
    responses: {200: driverReportSchema},
    handler: createRangeHandler(readDriverReport),
  }),
  defineRoute({
    ...REPORT_ROUTE,
    path: '/reports/day-close',
    operationId: 'getDayClose',
    summary: "Read a day's takings, the cash with drivers and the unpaid orders",
    query: z.object({day: dateSchema}),
    responses: {200: dayCloseSchema},
    async handler({context: {database}, auth, query: {day}}) {
      const {id, time_zone} = await readBusiness(database, auth.business_id);
      const period = buildPeriod({first_day: day, last_day: day}, time_zone);
      // One snapshot, so that cash handed in meanwhile is either with a driver or in the till.
      return database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(transaction => readDayClose(transaction, id, period));
    },
  }),
  defineRoute({
    ...REPORT_ROUTE,
    path: '/reports/reorder',
    operationId: 'getReorderList',
    summary: 'List the products to reorder, most urgent first',
    query: z.object({
      cover_days: z.coerce
        .number()
        .int()
        .min(1)
        .max(MAX_REPORT_DAY_COUNT)
        .meta({description: 'How many days the stock should last'}),
    }),
    responses: {200: reorderListSchema},
    handler: async ({context: {database}, auth, query}) =>
      readReorderList(database, await readBusiness(database, auth.business_id), query.cover_days),
  }),
];
