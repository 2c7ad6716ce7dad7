import {PrinterError, type PrinterErrorCode} from '../../../printer';

export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** Runs all fake timers, and returns the code of the PrinterError that rejects `call`, if any. */
export async function getRejectionCode(call: Promise<unknown>): Promise<PrinterErrorCode | null> {
  const code = call.then(
    () => null,
    (error: unknown) => (error instanceof PrinterError ? error.code : null),
  );
  await jest.runAllTimersAsync();
  return code;
}
