/**
 * Converts the time of a change from the phone's clock to the server's. Both clocks were read when
 * the request was sent, which gives their difference. The result is never in the future.
 */
export function computeChangeTime(
  createdAt: string | undefined,
  sentAt: string | undefined,
  receivedAtMs: number,
): string {
  const clockOffsetMs = sentAt ? receivedAtMs - Date.parse(sentAt) : 0;
  const changeTimeMs = createdAt ? Date.parse(createdAt) + clockOffsetMs : receivedAtMs;
  return new Date(Math.max(0, Math.min(changeTimeMs, receivedAtMs))).toISOString();
}
