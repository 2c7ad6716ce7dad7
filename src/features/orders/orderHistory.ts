import {addDays, CLOSED_RECORD_RETENTION_DAYS} from '../../domain';
import {baseApi} from '../../services/baseApi';
import type {ListOrdersApiArg, ListOrdersApiResponse} from '../../services/generatedApi';
import {CURSOR_PAGINATION} from '../requests/pagination';
import type {BusinessCalendar, OrderFilter} from './orderFilter';

export type HistoryQuery = Omit<ListOrdersApiArg, 'cursor' | 'limit'>;

/** The generated argument types are in camelCase, and the server's parameters in snake_case. */
function convertToParams(query: ListOrdersApiArg) {
  return Object.fromEntries(
    Object.entries(query).map(([name, value]) => [
      name.replace(/[A-Z]/g, '_$&').toLowerCase(),
      value,
    ]),
  );
}

// The generated API has no infinite queries, so this one pages GET /orders with its types.
export const {useOrderHistoryInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    orderHistory: build.infiniteQuery<ListOrdersApiResponse, HistoryQuery, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam}) => ({
        url: '/orders',
        params: convertToParams({...queryArg, cursor: pageParam ?? undefined}),
      }),
    }),
  }),
});

/**
 * The cache holds every order created within the retention period, so the query covers only the
 * days up to that period's first. Returns null when the filter excludes all of those days.
 */
export function buildHistoryQuery(
  filter: OrderFilter,
  {today}: BusinessCalendar,
): HistoryQuery | null {
  const lastHistoryDay = addDays(today, -CLOSED_RECORD_RETENTION_DAYS + 1);
  const toDay = filter.toDay && filter.toDay < lastHistoryDay ? filter.toDay : lastHistoryDay;
  if (filter.isClosedToday || (filter.fromDay && filter.fromDay > toDay)) {
    return null;
  }

  return {
    search: filter.search?.trim() || undefined,
    status: filter.status,
    channel: filter.channel,
    unpaid: filter.isUnpaid || undefined,
    createdFrom: filter.fromDay,
    createdTo: toDay,
  };
}
