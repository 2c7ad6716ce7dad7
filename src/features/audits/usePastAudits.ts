import {useMemo} from 'react';
import type {Audit} from '../../domain';
import {baseApi} from '../../services/baseApi';
import type {AuditSummary, ListAuditsApiResponse} from '../../services/generatedApi';
import {useAppSelector} from '../../store';
import {compareText, createListSelector, selectAuditTable, selectIsOnline} from '../../sync';
import {
  CURSOR_PAGINATION,
  getHistoryStatus,
  loadNextPage,
  type PagedHistory,
} from '../requests/pagination';
import {getVariance} from './auditGroups';

interface PastAudits extends PagedHistory {
  audits: AuditSummary[];
}

const {useAuditHistoryInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    auditHistory: build.infiniteQuery<ListAuditsApiResponse, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam}) => ({url: '/audits', params: {cursor: pageParam ?? undefined}}),
    }),
  }),
});

function compareLatestClosedFirst(
  left: Pick<Audit, 'closed_at'>,
  right: Pick<Audit, 'closed_at'>,
): number {
  return compareText(right.closed_at ?? '', left.closed_at ?? '');
}

const selectClosedAudits = createListSelector(selectAuditTable, {
  filter: audit => audit.status !== 'open',
  compare: compareLatestClosedFirst,
});

function summarizeAudit({counts, ...audit}: Audit): AuditSummary {
  const differences = counts.filter(count => getVariance(count) !== 0);
  return {...audit, product_count: counts.length, difference_count: differences.length};
}

/** Lists the cached closed audits, merged with older ones from the server. */
export function usePastAudits(): PastAudits {
  const cachedAudits = useAppSelector(selectClosedAudits);
  const isOnline = useAppSelector(selectIsOnline);
  const history = useAuditHistoryInfiniteQuery();
  const pages = history.data?.pages;

  const audits = useMemo(() => {
    const cachedIds = new Set(cachedAudits.map(audit => audit.id));
    const olderAudits = (pages ?? [])
      .flatMap(page => page.audits)
      .filter(audit => audit.status !== 'open' && !cachedIds.has(audit.id));
    return [...cachedAudits.map(summarizeAudit), ...olderAudits].sort(compareLatestClosedFirst);
  }, [cachedAudits, pages]);

  return {
    audits,
    historyStatus: getHistoryStatus(history, isOnline),
    loadMore: () => loadNextPage(history),
  };
}
