import {getCustomerKey} from '../../../src/domain/index.ts';
import {createOrder} from '../../support/index.ts';
import {MANAGERS, SELLERS, type PermissionRow} from '../permissionRow.ts';

const DAY_RANGE = {first_day: '2026-03-01', last_day: '2026-03-30'};

function buildReportRow(subject: string, query: object): PermissionRow {
  return {subject, allowed: MANAGERS, arrange: () => ({query})};
}

export const rows: PermissionRow[] = [
  buildReportRow('getSalesReport', DAY_RANGE),
  buildReportRow('getProductReport', DAY_RANGE),
  buildReportRow('getFulfilmentReport', DAY_RANGE),
  buildReportRow('getDriverReport', DAY_RANGE),
  buildReportRow('getDayClose', {day: '2026-03-01'}),
  buildReportRow('getReorderList', {cover_days: 14}),
  {
    subject: 'listCustomers',
    allowed: SELLERS,
    arrange: () => ({query: {search: 'café', sort: 'spent', limit: 10}}),
  },
  {
    subject: 'getCustomer',
    allowed: SELLERS,
    namesRecord: true,
    async arrange({business}) {
      const order = await createOrder(business, {customer_name: `Customer of ${business.id}`});
      return {query: {customer_key: getCustomerKey(order)}};
    },
  },
];
