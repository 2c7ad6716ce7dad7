import {MAX_BATCH_CHANGE_COUNT, TABLES_BY_CHANGE_TYPE, type Order} from '../../domain';
import {RequestError} from '../../services/apiError';
import {getTimestamp} from '../../services/clock';
import type {
  ChangeResult,
  OrderConflict,
  OrderResult,
  PushChangesApiArg,
  PushChangesApiResponse,
} from '../../services/generatedApi';
import type {PendingChange, QueuedPayload} from '../changes/pendingChange';
import {isRejection} from './requestErrors';
import type {SyncContext} from './syncContext';

/** Far below the server's limit, so that a batch uploads within the timeout on a slow network. */
const MAX_BATCH_LENGTH = 200_000;

/** `order` is the latest order, which a direct call returns with a version conflict. */
export type SentChangeResult = ChangeResult & {order?: Order};

function getDirectCallUrl(payload: QueuedPayload): string | undefined {
  if (payload.type === 'order.transition') {
    return `/orders/${payload.order_id}/transition`;
  }
  return payload.type === 'audit.apply' ? `/audits/${payload.audit_id}/apply` : undefined;
}

/** Takes the changes before the next direct call. Each failed attempt quarters the batch. */
function takeBatch(changes: PendingChange[], attemptCount: number): PendingChange[] {
  const batch: PendingChange[] = [];
  let length = 0;
  for (const change of changes.slice(0, Math.ceil(MAX_BATCH_CHANGE_COUNT / 4 ** attemptCount))) {
    if (getDirectCallUrl(change.payload) || length > MAX_BATCH_LENGTH) {
      break;
    }
    batch.push(change);
    length += JSON.stringify(change.payload).length;
  }
  return batch;
}

async function sendBatch(context: SyncContext, batch: PendingChange[]): Promise<ChangeResult[]> {
  const changes = batch.map(({change_id, payload, created_at, depends_on_change_id}) => ({
    id: change_id,
    table: TABLES_BY_CHANGE_TYPE[payload.type],
    payload,
    created_at,
    depends_on_change_id,
  }));
  const body: PushChangesApiArg['body'] = {sent_at: getTimestamp(context.clock), changes};
  const request = {url: '/changes', method: 'POST', body};
  return (await context.sendRequest<PushChangesApiResponse>(request)).results;
}

/** Resolves when the server applied or rejected the change, and rejects when that is unknown. */
async function sendDirectCall(
  {clock, sendRequest}: SyncContext,
  url: string,
  {change_id, payload, created_at, depends_on_change_id}: PendingChange,
): Promise<SentChangeResult> {
  const sent_at = getTimestamp(clock);
  // The URL carries the type and the record id.
  const fields = {...payload, type: undefined, order_id: undefined, audit_id: undefined};
  const body = {...fields, change_id, created_at, sent_at, depends_on_change_id};
  try {
    const {sync_version, order} = await sendRequest<OrderResult>({url, method: 'POST', body});
    return {id: change_id, status: 'applied', sync_version, order};
  } catch (error) {
    if (!(error instanceof RequestError && isRejection(error))) {
      throw error;
    }
    return {id: change_id, status: 'rejected', ...(error.body as OrderConflict)};
  }
}

/** Sends `first` through its direct call, or in a batch with the changes that follow it. */
export async function sendChanges(
  context: SyncContext,
  first: PendingChange,
  waitingChanges: PendingChange[],
): Promise<SentChangeResult[]> {
  const url = getDirectCallUrl(first.payload);
  return url
    ? [await sendDirectCall(context, url, first)]
    : sendBatch(context, takeBatch(waitingChanges, first.attempts));
}
