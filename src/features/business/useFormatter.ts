import {useMemo, useSyncExternalStore} from 'react';
import {getBusinessDay, type UtcOffset} from '../../domain';
import {formatDateTime, formatMoney, formatRelativeTime, formatTime} from '../../formatting';
import {useAppSelector} from '../../store';
import {selectBusiness} from '../../sync';

const MS_PER_MINUTE = 60_000;

/** Applies only until the first sync has delivered the business. */
const DEFAULT_SETTINGS = {currency: 'USD', utc_offsets: []};

interface Formatter {
  currency: string;
  utcOffsets: UtcOffset[];
  /** YYYY-MM-DD in the business's time zone. */
  today: string;
  formatMoney: (cents: number) => string;
  formatTime: (timestamp: string) => string;
  formatDateTime: (timestamp: string) => string;
  formatRelativeTime: (timestamp: string) => string;
}

function subscribeToMinutes(onChange: () => void): () => void {
  const timer = setInterval(onChange, MS_PER_MINUTE);
  return () => clearInterval(timer);
}

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Formats in the business's currency and time zone. Renews each minute to keep times current. */
export function useFormatter(): Formatter {
  const {currency, utc_offsets: utcOffsets} = useAppSelector(selectBusiness) ?? DEFAULT_SETTINGS;
  const minuteStartMs = useSyncExternalStore(subscribeToMinutes, getMinuteStartMs);
  return useMemo(
    () => ({
      currency,
      utcOffsets,
      today: getBusinessDay(new Date(minuteStartMs).toISOString(), utcOffsets),
      formatMoney: cents => formatMoney(cents, currency),
      formatTime: timestamp => formatTime(timestamp, utcOffsets),
      formatDateTime: timestamp => formatDateTime(timestamp, utcOffsets),
      formatRelativeTime: timestamp => formatRelativeTime(timestamp, utcOffsets),
    }),
    [currency, utcOffsets, minuteStartMs],
  );
}
