import {IANAZone} from 'luxon';
import {MS_PER_DAY, type UtcOffset} from '../domain/index.ts';

const PAST_YEAR_COUNT = 5;
const FUTURE_YEAR_COUNT = 2;
/** No zone changes its offset twice within this time. */
const PROBE_INTERVAL_MS = 14 * MS_PER_DAY;

const offsetsByZoneAndYear = new Map<string, UtcOffset[]>();

/** Finds by bisection the first instant after startMs that has the offset of endMs. */
function findTransitionMs(zone: IANAZone, startMs: number, endMs: number): number {
  const endOffset = zone.offset(endMs);
  let [lowMs, highMs] = [startMs, endMs];
  while (highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (zone.offset(middleMs) === endOffset) {
      highMs = middleMs;
    } else {
      lowMs = middleMs;
    }
  }
  return highMs;
}

function computeUtcOffsets(timeZone: string, year: number): UtcOffset[] {
  const zone = IANAZone.create(timeZone);
  const firstMs = Date.UTC(year - PAST_YEAR_COUNT);
  const startTimesMs = [firstMs];
  for (let ms = firstMs; ms < Date.UTC(year + FUTURE_YEAR_COUNT); ms += PROBE_INTERVAL_MS) {
    if (zone.offset(ms) !== zone.offset(ms + PROBE_INTERVAL_MS)) {
      startTimesMs.push(findTransitionMs(zone, ms, ms + PROBE_INTERVAL_MS));
    }
  }
  return startTimesMs.map(ms => ({
    starts_at: new Date(ms).toISOString(),
    offset_minutes: zone.offset(ms),
  }));
}

export function getUtcOffsets(timeZone: string, year = new Date().getUTCFullYear()): UtcOffset[] {
  const cacheKey = `${timeZone.toLowerCase()} ${year}`;
  const offsets = offsetsByZoneAndYear.get(cacheKey) ?? computeUtcOffsets(timeZone, year);
  offsetsByZoneAndYear.set(cacheKey, offsets);
  return offsets;
}
