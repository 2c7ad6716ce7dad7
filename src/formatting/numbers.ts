import {formatGroupedAmount} from '../domain';

const MINUS_SIGN = '−';

const CURRENCIES_BY_SYMBOL = {
  $: 'ARS AUD CAD CLP COP HKD MXN NZD SGD USD',
  '£': 'GBP',
  '€': 'EUR',
  '¥': 'CNY JPY',
  '₹': 'INR',
  '₩': 'KRW',
  '₦': 'NGN',
  '₱': 'PHP',
  '₺': 'TRY',
  '฿': 'THB',
  R$: 'BRL',
};

/** Returns the currency's symbol, or its ISO code when it has no widely known one. */
export function getCurrencySymbol(currency: string): string {
  const entry = Object.entries(CURRENCIES_BY_SYMBOL).find(([, codes]) => codes.includes(currency));
  return entry?.[0] ?? currency;
}

/** Returns "$1,842.50" or "KES 1,842.50", without floating-point arithmetic. */
export function formatMoney(cents: number, currency: string): string {
  const symbol = getCurrencySymbol(currency);
  const prefix = symbol === currency ? `${currency}\u00A0` : symbol;
  return `${cents < 0 ? MINUS_SIGN : ''}${prefix}${formatGroupedAmount(Math.abs(cents), currency)}`;
}

/** Formats an integer: "1,204" or "−3". */
export function formatNumber(value: number): string {
  return String(value)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', MINUS_SIGN);
}

/** Formats an integer change: "+2", "0" or "−3". */
export function formatDelta(delta: number): string {
  return `${delta > 0 ? '+' : ''}${formatNumber(delta)}`;
}

/** Returns "1 item" or "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
