import {addDays, CLOSED_RECORD_RETENTION_DAYS} from '../../domain';
import {baseApi} from '../../services/baseApi';
import type {ListOrdersApiArg, ListOrdersApiResponse} from '../../services/generatedApi';
import type {BusinessCalendar, OrderFilter} from './orderFilter';

type HistoryQuery = Pick<
  ListOrdersApiArg,
  'search' | 'status' | 'channel' | 'unpaid' | 'createdFrom' | 'createdTo'
>;

// The generated API has no infinite queries, so this one pages GET /orders with its types.
export const {useOrderHistoryInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    orderHistory: build.infiniteQuery<ListOrdersApiResponse, HistoryQuery, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.next_cursor},
      query: ({queryArg: {createdFrom, createdTo, ...filters}, pageParam}) => ({
        url: '/orders',
        params: {
          ...filters,
          created_from: createdFrom,
          created_to: createdTo,
          cursor: pageParam ?? undefined,
        },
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
