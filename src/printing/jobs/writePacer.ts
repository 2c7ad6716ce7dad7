export const CHUNK_SIZE_BYTES = 256;
export const CHUNK_INTERVAL_MS = 50;
/** A line is 3.75 mm of paper, so this is 37.5 mm/s: a slow, battery-powered printer. */
export const LINE_DURATION_MS = 100;
/** How far sending may run ahead of printing. It must stay below the idle disconnect timeout. */
export const MAX_BACKLOG_MS = 5_000;

const LINE_FEED = 0x0a;

/**
 * Returns a function that records a written chunk and returns the delay before the next write.
 *
 * The link accepts bytes far faster than paper moves. Unpaced, a long job overflows the printer's
 * buffer, or is still in the phone's socket buffer when the idle link closes.
 */
export function createWritePacer(): (chunk: Uint8Array) => number {
  let printingEndsAt = 0;

  return chunk => {
    const lineCount = chunk.filter(byte => byte === LINE_FEED).length;
    // The upper bound applies only when the system clock was set back.
    const earlierBacklogMs = Math.min(Math.max(printingEndsAt - Date.now(), 0), MAX_BACKLOG_MS);
    const backlogMs = earlierBacklogMs + lineCount * LINE_DURATION_MS;
    printingEndsAt = Date.now() + backlogMs;
    const transferMs = Math.ceil((CHUNK_INTERVAL_MS * chunk.length) / CHUNK_SIZE_BYTES);
    return Math.max(transferMs, backlogMs - MAX_BACKLOG_MS);
  };
}
