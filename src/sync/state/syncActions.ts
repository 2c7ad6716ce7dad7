import {createAction} from '@reduxjs/toolkit';

import type {Order} from '../../domain';
import type {ApiError} from '../../services/apiError';

/** Resets the records, the queue and the status in memory. */
export const syncStopped = createAction('sync/stopped');

/** The server's `order:assigned` event. The order reaches the cache with the next pull. */
export const orderAssigned = createAction<Order>('sync/orderAssigned');

/** The server's `order:unassigned` event. The order leaves the cache with the next pull. */
export const orderUnassigned = createAction<Pick<Order, 'id'>>('sync/orderUnassigned');

/** A queued change was rejected or ran out of attempts. */
export const changeFailed = createAction<ApiError>('sync/changeFailed');
