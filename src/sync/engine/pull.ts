import {MS_PER_DAY, sumBy} from '../../domain';
import {getTimestamp} from '../../services/clock';
import type {SyncPage} from '../../services/generatedApi';
import {selectAppliedChanges} from '../selectors/queueSelectors';
import {recordsEvicted, recordsReceived} from '../state/recordsSlice';
import {statusUpdated} from '../state/statusSlice';
import {lookUpAppliedChanges} from './appliedLookup';
import {listExpiredIds, listUnassignedIds} from './eviction';
import type {SyncContext} from './syncContext';

export interface Puller {
  /** Call only when no change is waiting. Resumes after a failed page. */
  pullRecords(): Promise<void>;
  /** True from the first request of a pull until its last page has been merged. */
  isDownloading(): boolean;
}

interface Download {
  pages: SyncPage[];
  /** The changes applied before the download began, whose effects it must contain. */
  confirmedChangeIds: string[];
}

export function createPuller(context: SyncContext, storedCursor: string | undefined): Puller {
  const {clock, dispatch, getState, cacheStorage, queueStorage} = context;
  let cursor = storedCursor;
  let download: Download | undefined;
  let undeletedChangeIds: string[] = [];
  let lastEvictionMs = -Infinity;

  async function downloadPage({pages}: Download): Promise<SyncPage> {
    const since = pages[pages.length - 1]?.cursor ?? cursor;
    const page = await context.sendRequest<SyncPage>({url: '/sync', params: {since}});
    if (page.is_full_sync) {
      await cacheStorage.deleteCheckpoint();
      pages.length = 0;
    }
    pages.push(page);
    if (pages[0]?.is_full_sync) {
      const productCount = sumBy(pages, ({products}) => products.length);
      const orderCount = sumBy(pages, ({orders}) => orders.length);
      dispatch(statusUpdated({progress: {productCount, orderCount}}));
    }
    return page;
  }

  /** Merges every page in one action, so that no screen shows half of a change. */
  function mergeDownload({pages, confirmedChangeIds}: Download, lastPage: SyncPage): void {
    dispatch(
      recordsReceived({
        isFullSync: pages[0]?.is_full_sync,
        confirmedChangeIds,
        business: lastPage.business,
        members: pages.flatMap(page => page.members),
        products: pages.flatMap(page => page.products),
        orders: pages.flatMap(page => page.orders),
        audits: pages.flatMap(page => page.audits),
      }),
    );
    if (lastPage.assigned_order_ids) {
      dispatch(recordsEvicted(listUnassignedIds(getState(), lastPage.assigned_order_ids)));
    }
    if (clock.getTime() - lastEvictionMs > MS_PER_DAY) {
      lastEvictionMs = clock.getTime();
      dispatch(recordsEvicted(listExpiredIds(getState(), lastEvictionMs)));
    }
    cursor = lastPage.cursor;
    undeletedChangeIds.push(...confirmedChangeIds);
  }

  /** Records, then the cursor, then the applied changes: the app may be killed after any write. */
  async function storeDownload(lastPage: SyncPage): Promise<void> {
    const checkpoint = {cursor: lastPage.cursor, synced_at: getTimestamp(clock)};
    dispatch(statusUpdated({lastSyncedAt: checkpoint.synced_at, progress: null}));
    await cacheStorage.save(getState().sync.records, checkpoint);
    await queueStorage.remove(undeletedChangeIds);
    undeletedChangeIds = [];
  }

  return {
    async pullRecords() {
      download ??= {
        pages: [],
        confirmedChangeIds: selectAppliedChanges(getState()).map(({id}) => id),
      };
      let page: SyncPage;
      do {
        page = await downloadPage(download);
      } while (page.has_more);
      await lookUpAppliedChanges(context);
      mergeDownload(download, page);
      download = undefined;
      await storeDownload(page);
    },
    isDownloading: () => download !== undefined,
  };
}
