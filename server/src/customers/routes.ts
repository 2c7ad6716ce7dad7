import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.ts';
import {longTextSchema} from '../http/schemas.ts';
import {
  customerListQuerySchema,
  customerSchema,
  listCustomers,
  readCustomer,
} from './readCustomers.ts';

export const customerRoutes = [
  defineRoute({
    method: 'get',
    path: '/customers',
    operationId: 'listCustomers',
    summary: 'List and search the customers derived from orders',
    access: {permission: 'customers.read'},
    query: customerListQuerySchema,
    responses: {
      200: z.object({customers: z.array(customerSchema), next_cursor: z.string().nullable()}),
    },
    handler: ({context, auth, query}) => listCustomers(context.database, auth.business_id, query),
  }),
  // The key holds a name or phone number, so it stays out of the path, which is logged.
  defineRoute({
    method: 'get',
    path: '/customers/lookup',
    operationId: 'getCustomer',
    summary: "Read one customer's details and totals",
    access: {permission: 'customers.read'},
    query: z.object({customer_key: longTextSchema}),
    responses: {200: customerSchema},
    handler: ({context, auth, query}) =>
      readCustomer(context.database, auth.business_id, query.customer_key),
  }),
];
