import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {Audit, Business, Member, Order, Product} from '../../domain';
import {RecordTable} from '../tables/recordTable';

export const TABLE_NAMES = ['members', 'products', 'orders', 'audits'] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export interface SyncedRecord {
  id: string;
  sync_version: number;
}

export interface RecordLists {
  business?: Business;
  members?: Member[];
  products?: Product[];
  orders?: Order[];
  audits?: Audit[];
}

/** Server-confirmed records only. Selectors overlay the queue on them. */
export interface RecordsState {
  business: Business | undefined;
  members: RecordTable<Member>;
  products: RecordTable<Product>;
  orders: RecordTable<Order>;
  audits: RecordTable<Audit>;
}

interface ReceivedRecords extends RecordLists {
  /** Replaces the cache instead of merging into it. */
  isFullSync?: boolean;
  /** The queue entries whose effects these records contain. */
  confirmedChangeIds?: string[];
}

export const EMPTY_RECORDS: RecordsState = {
  business: undefined,
  members: new RecordTable(),
  products: new RecordTable(),
  orders: new RecordTable(),
  audits: new RecordTable(),
};

/** Keeps the newer record, and the identity of each part, such as a line, that is unchanged. */
function mergeRecord<Row extends SyncedRecord>(cached: Row | undefined, received: Row): Row {
  return cached && cached.sync_version > received.sync_version
    ? cached
    : copyWithStructuralSharing(cached, received);
}

function mergeTable<Row extends SyncedRecord>(table: RecordTable<Row>, rows: Row[] = []) {
  return table.update(rows.map(row => mergeRecord(table.get(row.id), row)));
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: EMPTY_RECORDS,
  reducers: {
    cacheLoaded: (_state, {payload}: PayloadAction<RecordsState>) => payload,
    recordsReceived(draft, {payload}: PayloadAction<ReceivedRecords>) {
      const state = payload.isFullSync ? EMPTY_RECORDS : current(draft);
      return {
        business: payload.business ? mergeRecord(state.business, payload.business) : state.business,
        members: mergeTable(state.members, payload.members),
        products: mergeTable(state.products, payload.products),
        orders: mergeTable(state.orders, payload.orders),
        audits: mergeTable(state.audits, payload.audits),
      };
    },
    /** Takes the ids of orders and audits. */
    recordsEvicted(state, {payload}: PayloadAction<string[]>) {
      state.orders = state.orders.update([], payload);
      state.audits = state.audits.update([], payload);
    },
  },
});

export const {cacheLoaded, recordsReceived, recordsEvicted} = recordsSlice.actions;
