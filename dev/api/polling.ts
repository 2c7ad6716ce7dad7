const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;

/** Calls `readValue` until it resolves to something other than undefined. */
export async function waitForValue<Value>(
  description: string,
  readValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value !== undefined) {
      return value;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
