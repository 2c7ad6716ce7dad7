// Every record here already includes this phone's pending changes.
import {
  isClosedStatus,
  normalizeSearchText,
  type Audit,
  type Business,
  type Member,
  type Order,
  type Product,
} from '../../domain';
import type {StateWithSync} from '../state/syncReducer';
import {createListSelector} from '../tables/createListSelector';
import {memoizeByRecord} from '../tables/memoizeByRecord';
import type {RecordTable} from '../tables/recordTable';
import {compareText} from '../tables/sortedList';
import {
  selectAuditOverlay,
  selectMemberOverlay,
  selectOrderOverlay,
  selectProductOverlay,
} from './overlays';

type OptionalId = string | null | undefined;

export function selectOrderTable(state: StateWithSync): RecordTable<Order> {
  return selectOrderOverlay(state).visible;
}

export function selectProductTable(state: StateWithSync): RecordTable<Product> {
  return selectProductOverlay(state).visible;
}

export function selectMemberTable(state: StateWithSync): RecordTable<Member> {
  return selectMemberOverlay(state).visible;
}

export function selectAuditTable(state: StateWithSync): RecordTable<Audit> {
  return selectAuditOverlay(state).visible;
}

export function selectOrderById(state: StateWithSync, id: OptionalId): Order | undefined {
  return selectOrderTable(state).get(id ?? '');
}

export function selectProductById(state: StateWithSync, id: OptionalId): Product | undefined {
  return selectProductTable(state).get(id ?? '');
}

export function selectMemberById(state: StateWithSync, id: OptionalId): Member | undefined {
  return selectMemberTable(state).get(id ?? '');
}

export function selectAuditById(state: StateWithSync, id: OptionalId): Audit | undefined {
  return selectAuditTable(state).get(id ?? '');
}

/** Undefined until the first sync has finished, and after sign-out. */
export function selectBusiness(state: StateWithSync): Business | undefined {
  return state.sync.records.business;
}

const getNameSortKey = memoizeByRecord((record: {name: string}) =>
  normalizeSearchText(record.name),
);

export function compareByName(left: {name: string}, right: {name: string}): number {
  return compareText(getNameSortKey(left), getNameSortKey(right));
}

export function compareNewestFirst(left: Order, right: Order): number {
  return compareText(right.created_at, left.created_at) || (right.number ?? 0) - (left.number ?? 0);
}

export const selectOrders = createListSelector(selectOrderTable, {compare: compareNewestFirst});

export const selectOpenOrders = createListSelector(selectOrderTable, {
  filter: order => !isClosedStatus(order.status),
  compare: compareNewestFirst,
});

/** Includes archived products. */
export const selectProducts = createListSelector(selectProductTable, {compare: compareByName});

/** Includes invited and removed members. */
export const selectMembers = createListSelector(selectMemberTable, {compare: compareByName});

export const selectAudits = createListSelector(selectAuditTable, {
  compare: (left, right) => compareText(right.started_at, left.started_at),
});
