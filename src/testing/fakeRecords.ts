import {canReadOrder, type Business, type Member} from '../domain';
import type {SyncPage} from '../services/generatedApi';
import type {RecordLists, SyncedRecord} from '../sync/state/recordsSlice';

export interface FakeRecords {
  /** Stores the records under the next sync_version, and returns them as stored. */
  saveRecords(records: RecordLists): RecordLists;
  /** Replaces every record and starts a new epoch, as a restored backup does. */
  restoreBackup(records: RecordLists): void;
  getSyncVersion(): number;
  getMember(memberId: string): Member | undefined;
  readPage(member: Member, since: string | undefined): SyncPage;
}

export function createFakeRecords(initialBusiness: Business): FakeRecords {
  let stored: Required<RecordLists> = {
    business: initialBusiness,
    members: [],
    products: [],
    orders: [],
    audits: [],
  };
  let epoch = 1;
  let syncVersion = 0;

  function replaceRows<Row extends SyncedRecord>(rows: Row[], newRows: Row[] = []): Row[] {
    return [...new Map([...rows, ...newRows].map(row => [row.id, row])).values()];
  }

  function saveRecords({business, members, products, orders, audits}: RecordLists): RecordLists {
    syncVersion += 1;
    const stampRow = <Row>(row: Row) => ({...row, sync_version: syncVersion});
    const saved = {
      business: business && stampRow(business),
      members: members?.map(stampRow),
      products: products?.map(stampRow),
      orders: orders?.map(stampRow),
      audits: audits?.map(stampRow),
    };
    stored = {
      business: saved.business ?? stored.business,
      members: replaceRows(stored.members, saved.members),
      products: replaceRows(stored.products, saved.products),
      orders: replaceRows(stored.orders, saved.orders),
      audits: replaceRows(stored.audits, saved.audits),
    };
    return saved;
  }

  function readPage(member: Member, since: string | undefined): SyncPage {
    const cursorPrefix = `${epoch}.${member.role}.`;
    const is_full_sync = !since?.startsWith(cursorPrefix);
    const sinceVersion = is_full_sync ? 0 : Number(since?.slice(cursorPrefix.length));
    const isNew = (row: SyncedRecord) => row.sync_version > sinceVersion;
    const isDriver = member.role === 'driver';
    const orders = stored.orders.filter(order =>
      canReadOrder({...member, member_id: member.id}, order),
    );
    return {
      cursor: cursorPrefix + syncVersion,
      has_more: false,
      is_full_sync,
      business: stored.business,
      members: (isDriver ? [member] : stored.members).filter(isNew),
      products: isDriver ? [] : stored.products.filter(isNew),
      orders: orders.filter(isNew),
      audits: isDriver ? [] : stored.audits.filter(isNew),
      assigned_order_ids: isDriver ? orders.map(order => order.id) : undefined,
    };
  }

  return {
    saveRecords,
    restoreBackup(records) {
      const {business, members} = stored;
      stored = {business, members: [], products: [], orders: [], audits: []};
      epoch += 1;
      syncVersion = 0;
      saveRecords({business, members, ...records});
    },
    getSyncVersion: () => syncVersion,
    getMember: memberId => stored.members.find(member => member.id === memberId),
    readPage,
  };
}
