import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {FAKE_PRINTER_58, FAKE_PRINTER_80} from '../../../dev/fakes/printer/FakePrinterTransport';
import {DRAIN_DURATION_MS, IDLE_DISCONNECT_MS, PrinterConnection} from './PrinterConnection';
import {CHUNK_INTERVAL_MS, CHUNK_SIZE_BYTES, LINE_DURATION_MS, MAX_BACKLOG_MS} from './writePacer';

const PREAMBLE = Uint8Array.of(0x1b, 0x40);
const TEN_LINES = new Uint8Array(10).fill(0x0a);
const SEND_DURATION_MS = 500;

function createConnection() {
  const {printer, appState} = createFakePlatform();
  const connection = new PrinterConnection(printer, appState);
  async function sendLineFeeds(count: number, deviceId = FAKE_PRINTER_58.id): Promise<void> {
    const sending = connection.send(
      deviceId,
      [PREAMBLE, new Uint8Array(count).fill(0x0a)],
      () => false,
    );
    await jest.advanceTimersByTimeAsync(SEND_DURATION_MS);
    await sending;
  }
  /** Resolves to the time that sending took, in milliseconds. */
  async function sendSegments(segments: Uint8Array[]): Promise<number> {
    const startedAt = Date.now();
    const durationMs = connection
      .send(FAKE_PRINTER_58.id, [PREAMBLE, ...segments], () => false)
      .then(() => Date.now() - startedAt);
    await jest.runAllTimersAsync();
    return durationMs;
  }
  return {printer, appState, sendLineFeeds, sendSegments};
}

beforeEach(() => jest.useFakeTimers());

it('splits a long segment into paced chunks', async () => {
  const {printer, sendSegments} = createConnection();
  const writes: {size: number; time: number}[] = [];
  jest.setSystemTime(0);
  jest.spyOn(printer, 'writeChunk').mockImplementation(async (_deviceId, chunk) => {
    writes.push({size: chunk.length, time: Date.now()});
  });

  await sendSegments([new Uint8Array(2 * CHUNK_SIZE_BYTES + 10).fill(0x41)]);

  expect(writes.slice(1)).toEqual([
    {size: CHUNK_SIZE_BYTES, time: 1},
    {size: CHUNK_SIZE_BYTES, time: 1 + CHUNK_INTERVAL_MS},
    {size: 10, time: 1 + 2 * CHUNK_INTERVAL_MS},
  ]);
});

it('sends a long job no faster than a slow printer prints it', async () => {
  const {sendSegments} = createConnection();

  const durationMs = await sendSegments(new Array(30).fill(TEN_LINES));

  expect(durationMs).toBeGreaterThanOrEqual(300 * LINE_DURATION_MS - MAX_BACKLOG_MS);
});

it('sends a short job without waiting for the paper', async () => {
  const {sendSegments} = createConnection();

  const durationMs = await sendSegments(new Array(3).fill(TEN_LINES));

  expect(durationMs).toBeLessThan(LINE_DURATION_MS);
});

it('reuses the open link for the next document', async () => {
  const {printer, sendLineFeeds} = createConnection();
  await sendLineFeeds(1);
  const connect = jest.spyOn(printer, 'connect');

  await sendLineFeeds(1);

  expect(connect).not.toHaveBeenCalled();
});

it('disconnects when idle', async () => {
  const {printer, sendLineFeeds} = createConnection();
  await sendLineFeeds(1);

  await jest.advanceTimersByTimeAsync(IDLE_DISCONNECT_MS);

  expect(printer.getState().connectedDeviceId).toBeNull();
});

it('disconnects when the app leaves the foreground after the output has drained', async () => {
  const {printer, appState, sendLineFeeds} = createConnection();
  await sendLineFeeds(1);
  await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);

  appState.setForeground(false);

  expect(printer.getState().connectedDeviceId).toBeNull();
});

it('stays connected when the app leaves the foreground right after a write', async () => {
  const {printer, appState, sendLineFeeds} = createConnection();
  await sendLineFeeds(1);

  appState.setForeground(false);

  expect(printer.getState().connectedDeviceId).toBe(FAKE_PRINTER_58.id);
});

it('reconnects and prints once when the open link is stale', async () => {
  const {printer, sendLineFeeds} = createConnection();
  await sendLineFeeds(1);
  printer.setState({connectedDeviceId: null, printouts: []});

  await sendLineFeeds(3);

  expect(printer.getState().printouts.map(printout => printout.rows.length)).toEqual([3]);
});

it('closes the previous link before connecting to another printer', async () => {
  const {printer, sendLineFeeds} = createConnection();
  await sendLineFeeds(1);
  const disconnect = jest.spyOn(printer, 'disconnect');

  await sendLineFeeds(1, FAKE_PRINTER_80.id);

  expect(disconnect.mock.calls).toEqual([[FAKE_PRINTER_58.id]]);
});
