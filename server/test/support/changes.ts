import {randomUUID} from 'node:crypto';
import {
  TABLES_BY_CHANGE_TYPE,
  type ChangePayload,
  type QueuedChangeType,
} from '../../src/domain/index.ts';
import type {SyncPage} from '../../src/sync/schemas.ts';
import type {TestUser} from './testBusiness.ts';

const MINUTES_PER_DAY = 1440;

export type QueuedPayload = ChangePayload<QueuedChangeType>;

export interface TestChange {
  id: string;
  table: string;
  payload: unknown;
  created_at: string;
  depends_on_change_id?: string;
}

export function getMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

export function getDaysAgo(dayCount: number): string {
  return getMinutesAgo(dayCount * MINUTES_PER_DAY);
}

export function buildChange(
  payload: QueuedPayload,
  overrides: Partial<TestChange> = {},
): TestChange {
  return {
    id: randomUUID(),
    table: TABLES_BY_CHANGE_TYPE[payload.type],
    payload,
    created_at: new Date().toISOString(),
    ...overrides,
  };
}

export async function pushChanges({api}: TestUser, changes: TestChange[]) {
  const response = await api
    .post('/changes')
    .send({sent_at: new Date().toISOString(), changes})
    .expect(200);
  return response.body.results;
}

/** Returns the change's result, applied or not. */
export async function pushChange(
  member: TestUser,
  payload: QueuedPayload,
  overrides?: Partial<TestChange>,
) {
  const [result] = await pushChanges(member, [buildChange(payload, overrides)]);
  return result;
}

/** Like pushChange, but fails the test unless the change is applied. */
export async function commitChange(
  member: TestUser,
  payload: QueuedPayload,
  overrides?: Partial<TestChange>,
): Promise<void> {
  const {status, error} = await pushChange(member, payload, overrides);
  if (status !== 'applied') {
    throw new Error(`${payload.type} was ${status}: ${error.message}`);
  }
}

export async function pullChanges({api}: TestUser, since?: string): Promise<SyncPage> {
  return (await api.get('/sync').query({since}).expect(200)).body;
}
