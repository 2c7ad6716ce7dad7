import {
  MAX_BATCH_CHANGE_COUNT,
  TABLES_BY_CHANGE_TYPE,
  type ChangePayload,
  type QueuedChangeType,
} from '../../src/domain';
import type {ApiError} from '../../src/services/apiError';
import type {MemberSession} from './accounts';

export type ClientPayload = ChangePayload<QueuedChangeType | 'order.assign'>;

export interface PlannedChange<Payload = ClientPayload> {
  member: MemberSession;
  payload: Payload;
  /** When the change happened. Defaults to now. */
  at?: Date;
}

interface ChangeResults {
  results: {status: string; error?: ApiError}[];
}

async function sendBatch(batch: PlannedChange<ChangePayload<QueuedChangeType>>[]): Promise<void> {
  const now = new Date();
  const changes = batch.map(({payload, at = now}) => ({
    id: crypto.randomUUID(),
    table: TABLES_BY_CHANGE_TYPE[payload.type],
    payload,
    created_at: at,
  }));
  const response = await batch[0]?.member.api.post<ChangeResults>('/changes', {
    sent_at: now,
    changes,
  });
  response?.results.forEach(({status, error}, index) => {
    if (status !== 'applied') {
      throw new Error(`${changes[index]?.payload.type} was ${status}: ${error?.message}`);
    }
  });
}

async function sendAssignment({
  member,
  payload,
  at,
}: PlannedChange<ChangePayload<'order.assign'>>): Promise<void> {
  const {order_id, version, driver_member_id} = payload;
  const now = new Date();
  const body = {version, driver_member_id, created_at: at ?? now, sent_at: now};
  await member.api.post(`/orders/${order_id}/assign`, body);
}

/** Sends the changes in order, batching those of one member. Rejects unless all are applied. */
export async function sendChanges(changes: PlannedChange[]): Promise<void> {
  let batch: PlannedChange<ChangePayload<QueuedChangeType>>[] = [];
  for (const {member, payload, at} of changes) {
    const isBatchClosed = member !== batch[0]?.member || batch.length === MAX_BATCH_CHANGE_COUNT;
    if (isBatchClosed || payload.type === 'order.assign') {
      await sendBatch(batch);
      batch = [];
    }
    if (payload.type === 'order.assign') {
      await sendAssignment({member, payload, at});
    } else {
      batch.push({member, payload, at});
    }
  }
  await sendBatch(batch);
}
