// ISO 4217 minor units. Intl reports CLDR's digits, which differ for several currencies.
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

/**
 * Parses a non-negative amount with a decimal point or comma into minor units. Returns null for any
 * other text, including more decimals than the currency has: "1,000" is never read as 1.00.
 */
export function parseAmount(text: string, currency: string): number | null {
  const digitCount = getMinorUnitDigits(currency);
  const [, whole = '', fraction = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (whole + fraction === '' || fraction.length > digitCount) {
    return null;
  }
  const cents = Number(whole + fraction.padEnd(digitCount, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Formats minor units for an input field or a file: "-1234.50". */
export function formatPlainAmount(cents: number, currency: string): string {
  const digitCount = getMinorUnitDigits(currency);
  const digits = String(Math.abs(cents)).padStart(digitCount + 1, '0');
  const whole = digits.slice(0, digits.length - digitCount);
  const fraction = digitCount > 0 ? `.${digits.slice(-digitCount)}` : '';
  return `${cents < 0 ? '-' : ''}${whole}${fraction}`;
}

/** Formats minor units in ASCII with thousands separators: "-1,234.50". */
export function formatGroupedAmount(cents: number, currency: string): string {
  return formatPlainAmount(cents, currency).replace(/\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Returns cents × part ÷ whole for non-negative integers, rounded half up; 0 when whole is 0. */
export function prorateAmount(cents: number, part: number, whole: number): number {
  if (whole === 0) {
    return 0;
  }
  return Number((BigInt(cents) * BigInt(2 * part) + BigInt(whole)) / BigInt(2 * whole));
}
