import {createSelector} from '@reduxjs/toolkit';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppDispatch, useAppSelector} from '../../store';
import {selectIsOnline, selectProductTable} from '../../sync';
import {usePermission} from '../business/usePermission';
import {selectOrdersToPack} from '../packing/selectOrdersToPack';
import {prefetchThumbnail, pruneThumbnails} from './photoCache';

const PREFETCHED_ORDER_COUNT = 150;
/** Keeps pruning from delaying the storage reads of startup. */
const PRUNE_DELAY_MS = 30_000;

const selectPhotoUrlsToPack = createSelector(
  [selectOrdersToPack, selectProductTable],
  (orders, products) => {
    const lines = orders.slice(0, PREFETCHED_ORDER_COUNT).flatMap(order => order.lines);
    return [...new Set(lines.flatMap(line => products.get(line.product_id)?.photo_url ?? []))];
  },
);

/** Stores the thumbnails that a packer will need offline, and removes unused ones. */
export function ThumbnailCacheUpdater(): null {
  const dispatch = useAppDispatch();
  const canPack = usePermission('orders.pack');
  const urls = useAppSelector(
    state => (canPack && selectIsOnline(state) ? selectPhotoUrlsToPack(state) : []),
    shallowEqual,
  );
  const [storedUrls] = useState(() => new Set<string>());

  useEffect(() => {
    let isCancelled = false;
    const prefetchThumbnailsSerially = async () => {
      for (const url of urls) {
        if (!isCancelled && !storedUrls.has(url) && (await dispatch(prefetchThumbnail(url)))) {
          storedUrls.add(url);
        }
      }
    };
    prefetchThumbnailsSerially();
    return () => {
      isCancelled = true;
    };
  }, [dispatch, urls, storedUrls]);

  useEffect(() => {
    // After a failure the next start prunes instead.
    const timer = setTimeout(
      () => dispatch(pruneThumbnails()).catch(() => undefined),
      PRUNE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch]);

  return null;
}
