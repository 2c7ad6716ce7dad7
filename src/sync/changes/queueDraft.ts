import {v4 as createUuid} from 'uuid';

import {
  decideChange,
  DomainError,
  type ChangeEffects,
  type Order,
  type RecordReader,
} from '../../domain';
import {getTimestamp} from '../../services/clock';
import type {SyncContext} from '../engine/syncContext';
import {
  selectProductsByBarcodeKey,
  selectProductsBySkuKey,
  selectShelfQty,
} from '../selectors/productLookup';
import {getOrderBase, selectFailedChanges, type OrderBase} from '../selectors/queueSelectors';
import {
  selectAuditById,
  selectMemberById,
  selectOrderById,
  selectProductById,
} from '../selectors/recordSelectors';
import {selectCurrentRole} from '../selectors/statusSelectors';
import {changesSaved} from '../state/queueSlice';
import {syncReducer, type StateWithSync} from '../state/syncReducer';
import {dependsOnUnanswered} from './dependants';
import {getOrderFingerprint} from './orderFingerprint';
import {
  isCountOf,
  type PendingChange,
  type PredictedEffects,
  type QueuedPayload,
} from './pendingChange';

type WithOptionalBase<Payload> = Payload extends {version: number}
  ? Omit<Payload, 'version'> & Partial<OrderBase>
  : Payload;

/** A payload whose `version` defaults to the order's current one. A form passes its OrderBase. */
export type ChangeInput = WithOptionalBase<QueuedPayload>;

/** Builds changes one after another, each on top of the effects of the earlier ones. */
export interface QueueDraft {
  /** Throws DomainError when a rule refuses the change. `entry` names a queue entry to replace. */
  addChange(input: ChangeInput, entry?: Pick<PendingChange, 'id' | 'created_at'>): PendingChange;
}

function createRecordReader(state: StateWithSync, fallbackOrder?: Order): RecordReader {
  return {
    getOrder: id =>
      selectOrderById(state, id) ?? (fallbackOrder?.id === id ? fallbackOrder : undefined),
    getProduct: id => selectProductById(state, id),
    getMember: id => selectMemberById(state, id),
    getAudit: id => selectAuditById(state, id),
    findProductBySku: key => selectProductsBySkuKey(state, key)[0],
    findProductByBarcode: key => selectProductsByBarcodeKey(state, key)[0],
    getShelfQty: id => selectShelfQty(state, id),
  };
}

function resolveVersion(
  state: StateWithSync,
  input: ChangeInput,
): Pick<PendingChange, 'payload' | 'depends_on_change_id'> {
  const {type} = input;
  if (type !== 'order.update' && type !== 'order.transition' && type !== 'order.return') {
    return {payload: input};
  }
  const {version, depends_on_change_id, ...fields} = input;
  const base =
    version === undefined ? getOrderBase(state, input.order_id) : {version, depends_on_change_id};
  return {
    payload: {...fields, version: base.version},
    depends_on_change_id: base.depends_on_change_id,
  };
}

function assertNoFailedCount(state: StateWithSync, auditId: string): void {
  if (selectFailedChanges(state).some(({payload}) => isCountOf(payload, auditId))) {
    throw new DomainError('dependency_failed', `audit ${auditId} has a count that failed`, {
      field: 'counts',
    });
  }
}

/** An unanswered change is not displayed, so a new one could repeat it or be overwritten on Retry. */
function assertNoUnansweredDependency(state: StateWithSync, payload: QueuedPayload): void {
  const unanswered = selectFailedChanges(state).find(
    change => change.outcome.status === 'unanswered' && dependsOnUnanswered({payload}, change),
  );
  if (unanswered) {
    throw new DomainError('dependency_failed', `change ${unanswered.change_id} has no result`, {
      field: 'attempts',
    });
  }
}

/** Drops the ledger and an applied audit's copy of its counts, which could exceed a storage value. */
function convertToPredictedEffects({
  order,
  products,
  audit,
  member,
}: ChangeEffects): PredictedEffects {
  const fields = {...audit?.fields};
  delete fields.counts;
  return {order, products, member, audit: audit && {...audit, fields}};
}

export function createQueueDraft(
  {owner, clock, getState}: SyncContext,
  fallbackOrder?: Order,
): QueueDraft {
  let state: StateWithSync = getState();

  return {
    addChange(input, entry) {
      const change_id = createUuid();
      const created_at = entry?.created_at ?? getTimestamp(clock);
      const {payload, depends_on_change_id} = resolveVersion(state, input);
      if (payload.type === 'audit.apply') {
        assertNoFailedCount(state, payload.audit_id);
      }
      assertNoUnansweredDependency(state, payload);
      const actor = {...owner, role: selectCurrentRole(state)};
      const records = createRecordReader(state, fallbackOrder);
      const effects = decideChange(payload, {actor, change_id, at: created_at, records});
      const order = 'order_id' in payload ? records.getOrder(payload.order_id) : undefined;
      const change: PendingChange = {
        id: entry?.id ?? change_id,
        change_id,
        sequence: state.sync.queue.nextSequence,
        payload,
        created_at,
        depends_on_change_id,
        attempts: 0,
        outcome: {status: 'waiting'},
        effects: convertToPredictedEffects(effects),
        order_fingerprint:
          order && payload.type === 'order.transition' ? getOrderFingerprint(order) : undefined,
        order_number: order?.number,
      };
      state = {sync: syncReducer(state.sync, changesSaved([change]))};
      return change;
    },
  };
}
