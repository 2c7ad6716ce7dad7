import pTimeout from 'p-timeout';
import {PrinterError, type PrinterErrorCode} from '../../printer';

export const QUERY_TIMEOUT_MS = 3_000;
export const CONNECT_TIMEOUT_MS = 15_000;
export const WRITE_TIMEOUT_MS = 10_000;
export const DISCOVERY_TIMEOUT_MS = 20_000;
/** Covers a system dialog that waits for the user, such as the PIN prompt. */
export const PROMPT_TIMEOUT_MS = 60_000;

function isAdapterDisabledError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'BLUETOOTH_NOT_ENABLED';
}

/** Awaits `call` for at most `timeoutMs`, and rejects with a PrinterError on any failure. */
export async function awaitNativeCall<Result>(
  call: Promise<Result>,
  timeoutMs: number,
  errorCode: PrinterErrorCode,
): Promise<Result> {
  try {
    return await pTimeout(call, {milliseconds: timeoutMs});
  } catch (error) {
    throw new PrinterError(
      isAdapterDisabledError(error) ? 'bluetooth_off' : errorCode,
      String(error),
    );
  }
}

/** Awaits a call whose failure needs no handling, such as cleanup with the adapter already off. */
export async function awaitOptionalCall(
  call: Promise<unknown>,
  timeoutMs = QUERY_TIMEOUT_MS,
): Promise<void> {
  await pTimeout(call, {milliseconds: timeoutMs}).catch(() => undefined);
}
