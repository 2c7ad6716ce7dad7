import {createFakePlatform, type FakePlatform} from '../../../dev/fakes/createFakePlatform';
import {getPrintedTexts, TEST_PRINTER} from '../testing/testPrinter';
import {PrintQueue, type PrintAttempt, type PrintOutcome} from './PrintQueue';

const OWNER_KEY = 'owner-1';

let platform: FakePlatform;
let queue: PrintQueue;

beforeEach(async () => {
  jest.useFakeTimers();
  platform = createFakePlatform();
  await startQueue();
});

async function startQueue(ownerKey: string | null = OWNER_KEY): Promise<void> {
  queue = new PrintQueue(platform);
  await queue.switchOwner(ownerKey);
}

async function restartQueue(ownerKey?: string | null): Promise<void> {
  queue.dispose();
  await jest.runAllTimersAsync();
  await startQueue(ownerKey);
}

function enqueueTexts(...texts: string[]): PrintAttempt {
  return queue.enqueueJob(
    {title: 'Labels', documents: texts.map(text => [{type: 'text', text}])},
    TEST_PRINTER,
  );
}

async function waitForOutcome(attempt: PrintAttempt): Promise<PrintOutcome> {
  await jest.runAllTimersAsync();
  return attempt.outcome;
}

function runAfterFirstDocument(action: () => void): void {
  const unsubscribe = queue.subscribe(jobs => {
    if (jobs[0]?.sentCount === 1) {
      unsubscribe();
      action();
    }
  });
}

async function createPartlySentJob(): Promise<string> {
  runAfterFirstDocument(() => platform.printer.setState({isPoweredOn: false}));
  const {jobId} = enqueueTexts('A', 'B', 'C');
  await jest.advanceTimersByTimeAsync(100);
  platform.printer.setState({isPoweredOn: true});
  return jobId;
}

it('sends jobs one at a time, in order', async () => {
  enqueueTexts('A', 'B');

  await waitForOutcome(enqueueTexts('C'));

  expect(getPrintedTexts(platform)).toEqual(['A', 'B', 'C']);
});

it('removes a job once it is sent', async () => {
  const outcome = await waitForOutcome(enqueueTexts('A'));

  expect(outcome).toBe('sent');
  expect(queue.getJobs()).toEqual([]);
});

it.each([
  ['bluetooth_off', {adapterState: 'off'}],
  ['bluetooth_unsupported', {adapterState: 'unsupported'}],
  ['permission_denied', {adapterState: 'unauthorized'}],
  ['connection_failed', {isPoweredOn: false}],
] as const)('fails with %s when the device state is %j', async (expectedCode, state) => {
  platform.printer.setState(state);

  expect(await waitForOutcome(enqueueTexts('A'))).toBe(expectedCode);
});

it('makes no Bluetooth call when the permission is refused', async () => {
  platform.permissions.setStatus('bluetooth', 'denied');
  const getAdapterState = jest.spyOn(platform.printer, 'getAdapterState');

  const outcome = await waitForOutcome(enqueueTexts('A'));

  expect(outcome).toBe('permission_denied');
  expect(getAdapterState).not.toHaveBeenCalled();
});

it('reports bluetooth_off when iOS reports the permission as unavailable', async () => {
  platform.permissions.setStatus('bluetooth', 'unavailable');
  platform.printer.setState({adapterState: 'off'});

  expect(await waitForOutcome(enqueueTexts('A'))).toBe('bluetooth_off');
});

it('does not resend after a write fails inside a document', async () => {
  const writeChunk = jest
    .spyOn(platform.printer, 'writeChunk')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('broken pipe'));

  const outcome = await waitForOutcome(enqueueTexts('A'));

  expect(outcome).toBe('write_failed');
  expect(writeChunk).toHaveBeenCalledTimes(2);
});

it('sends later jobs without reprinting a failed one', async () => {
  await createPartlySentJob();

  await waitForOutcome(enqueueTexts('D'));

  expect(getPrintedTexts(platform)).toEqual(['A', 'D']);
});

it('resumes a retried job at its first unsent document', async () => {
  const jobId = await createPartlySentJob();

  queue.retryJob(jobId, TEST_PRINTER);
  await jest.runAllTimersAsync();

  expect(getPrintedTexts(platform)).toEqual(['A', 'B', 'C']);
});

it('ignores a retry of a job that is already being retried', async () => {
  const jobId = await createPartlySentJob();
  queue.retryJob(jobId, TEST_PRINTER);

  expect(queue.retryJob(jobId, TEST_PRINTER)).toBeNull();
});

it('stops sending a discarded job', async () => {
  const attempt = enqueueTexts('A', 'B');
  runAfterFirstDocument(() => queue.discardJob(attempt.jobId));

  const outcome = await waitForOutcome(attempt);

  expect(outcome).toBe('discarded');
  expect(getPrintedTexts(platform)).toEqual(['A']);
});

it('prints when storage is full', async () => {
  platform.storage.setFailure('full');

  expect(await waitForOutcome(enqueueTexts('A'))).toBe('sent');
});

describe('after a restart', () => {
  it('lists unsent jobs in order, without printing them', async () => {
    const jobIds = [enqueueTexts('A').jobId, enqueueTexts('B').jobId];

    await restartQueue();
    await jest.runAllTimersAsync();

    expect(queue.getJobs()).toMatchObject(jobIds.map(id => ({id, errorCode: 'interrupted'})));
    expect(getPrintedTexts(platform)).toEqual([]);
  });

  it('resumes a retried job at its first unsent document', async () => {
    const jobId = await createPartlySentJob();
    await restartQueue();

    queue.retryJob(jobId, TEST_PRINTER);
    await jest.runAllTimersAsync();

    expect(getPrintedTexts(platform)).toEqual(['A', 'B', 'C']);
  });

  it('stores nothing of a job that was sent', async () => {
    await waitForOutcome(enqueueTexts('A', 'B'));

    await restartQueue();

    expect(platform.storage.values.size).toBe(0);
  });

  it.each([null, 'owner-2'])('erases the stored jobs when ownerKey is %s', async ownerKey => {
    await createPartlySentJob();

    await restartQueue(ownerKey);

    expect(queue.getJobs()).toEqual([]);
    expect(platform.storage.values.size).toBe(0);
  });
});
