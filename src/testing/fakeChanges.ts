import type {ErrorCode, ErrorDetails, Order} from '../domain';
import type {QueuedPayload} from '../sync';
import type {RecordLists} from '../sync/state/recordsSlice';
import type {FakeRecords} from './fakeRecords';
import {buildHttpError, type FakeRequest, type FakeRouter} from './fakeRouter';

export type ChangeAnswer =
  /** `records` is what the change turned the server's records into. */
  | {status: 'applied'; records?: RecordLists}
  /** `order` is the latest order, which a direct call returns with a conflict. */
  | {status: 'rejected'; code: ErrorCode; details?: ErrorDetails; order?: Order}
  | {status: 'deferred'};

export type AnswerChange = (payload: QueuedPayload) => ChangeAnswer;

/** Routes /changes and the queue's direct calls to `answerChange`, once for each change id. */
export function routeChanges(
  router: FakeRouter,
  records: FakeRecords,
  answerChange: AnswerChange,
): void {
  const answersById = new Map<string, ChangeAnswer & {sync_version?: number}>();

  function getAnswer(id: string, payload: QueuedPayload) {
    const storedAnswer = answersById.get(id);
    if (storedAnswer && storedAnswer.status !== 'deferred') {
      return storedAnswer;
    }
    const answer = answerChange(payload);
    if (answer.status === 'applied') {
      records.saveRecords(answer.records ?? {});
    }
    const versionedAnswer = {...answer, sync_version: records.getSyncVersion()};
    answersById.set(id, versionedAnswer);
    return versionedAnswer;
  }

  function handleDirectCall({body, path}: FakeRequest, type: string, idField: string) {
    const {change_id, ...fields} = body as {change_id: string};
    const answer = getAnswer(change_id, {
      ...fields,
      type,
      [idField]: path.split('/')[2],
    } as QueuedPayload);
    if (answer.status === 'rejected') {
      throw buildHttpError(answer.code, answer.details, {order: answer.order});
    }
    if (answer.status === 'deferred') {
      throw buildHttpError('internal_error');
    }
    return {sync_version: answer.sync_version};
  }

  router.respond('POST /changes', ({body}: FakeRequest) => {
    const {changes} = body as {changes: {id: string; payload: QueuedPayload}[]};
    let isDeferred = false;
    const results = changes.map(({id, payload}) => {
      const answer = isDeferred ? undefined : getAnswer(id, payload);
      isDeferred = !answer || answer.status === 'deferred';
      const error =
        answer?.status === 'rejected'
          ? {code: answer.code, message: answer.code, details: answer.details}
          : undefined;
      return {id, status: answer?.status ?? 'deferred', sync_version: answer?.sync_version, error};
    });
    return {results};
  });
  router.respond('GET /changes/applied', ({query: {ids = ''}}: FakeRequest) => ({
    changes: ids.split(',').flatMap(id => {
      const answer = answersById.get(id);
      return answer?.status === 'applied' ? [{id, sync_version: answer.sync_version}] : [];
    }),
  }));
  router.respond('POST /orders/:id/transition', (request: FakeRequest) =>
    handleDirectCall(request, 'order.transition', 'order_id'),
  );
  router.respond('POST /audits/:id/apply', (request: FakeRequest) =>
    handleDirectCall(request, 'audit.apply', 'audit_id'),
  );
}
