import {createSelector} from '@reduxjs/toolkit';
import {baseApi} from '../../services/baseApi';
import type {CashHandIn, ListCashHandInsApiResponse} from '../../services/generatedApi';
import {useAppSelector} from '../../store';
import {selectIsOnline, selectMembers, selectWaitingChanges} from '../../sync';
import {
  CURSOR_PAGINATION,
  getHistoryStatus,
  loadNextPage,
  type PagedHistory,
} from '../requests/pagination';

export type ListedHandIn = CashHandIn & {isPending?: boolean};

interface CashHandIns extends PagedHistory {
  handIns: ListedHandIn[];
}

const {useHandInHistoryInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    // The argument is only a cache key.
    handInHistory: build.infiniteQuery<ListCashHandInsApiResponse, number, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam}) => ({url: '/cash-hand-ins', params: {cursor: pageParam ?? undefined}}),
    }),
  }),
});

/** Increases with every hand-in, because each one changes its driver's member record. */
const selectMembersSyncVersion = createSelector([selectMembers], members =>
  Math.max(0, ...members.map(member => member.sync_version)),
);

const selectPendingHandIns = createSelector([selectWaitingChanges], changes =>
  changes
    .flatMap(({id, payload, created_at}): ListedHandIn[] =>
      payload.type === 'cash.hand_in'
        ? [{note: null, ...payload, id, member_id: null, at: created_at, isPending: true}]
        : [],
    )
    .reverse(),
);

/** Lists this phone's unsent hand-ins, then the server's, newest first. */
export function useCashHandIns(): CashHandIns {
  const pendingHandIns = useAppSelector(selectPendingHandIns);
  const isOnline = useAppSelector(selectIsOnline);
  const history = useHandInHistoryInfiniteQuery(useAppSelector(selectMembersSyncVersion));
  const pages = history.data?.pages ?? [];
  return {
    handIns: [...pendingHandIns, ...pages.flatMap(page => page.hand_ins)],
    historyStatus: getHistoryStatus(history, isOnline),
    loadMore: () => loadNextPage(history),
  };
}
