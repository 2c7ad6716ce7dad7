export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const CURRENCY_SIGN = String.raw`[A-Z]{0,2}\p{Sc}|[A-Z]{3}|kr\.?|zł|Kč|Ft|lei|Rs\.?|Rp|RM|KSh|Fr\.?|R|円|元`;
const CURRENCY_SIGN_PATTERN = new RegExp(
  `(?<=^-?)(?:${CURRENCY_SIGN}) ?| ?(?:${CURRENCY_SIGN})$`,
  'u',
);

// Groups of two digits before the last group are the Indian style: 1,23,456.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?(e[+-]?\d{1,2})?$/i,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(e[+-]?\d{1,2})?$/i,
};

export function findCurrencySign(text: string): string | undefined {
  return CURRENCY_SIGN_PATTERN.exec(text.normalize('NFKC'))?.[0].trim();
}

/** Whether a currency code or symbol cannot stand for `currency`. "$" fits every dollar. */
export function createForeignSignTest(currency: string): (sign: string) => boolean {
  const sample = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  }).format(0);
  return sign =>
    /^[A-Z]{3}$/.test(sign)
      ? sign !== currency
      : /\p{Sc}$/u.test(sign) && !sample.includes(sign.slice(-1));
}

/**
 * Returns the number in plain form without trailing zeros ("-1234.5"), or null if `text` is not a
 * number under that separator.
 */
export function parseDecimal(text: string, separator: DecimalSeparator): string | null {
  const numberText = text.normalize('NFKC').replace('−', '-').replace(CURRENCY_SIGN_PATTERN, '');
  // The accounting format writes zero as a currency sign and a dash.
  if (numberText === '-' && findCurrencySign(text)) {
    return '0';
  }
  const [, sign, whole = '', fraction = '', exponent = ''] =
    NUMBER_PATTERNS[separator].exec(numberText) ?? [];
  if (whole + fraction === '') {
    return null;
  }
  // A decimal of up to 15 digits survives the round trip through a double unchanged.
  return String(Number(`${sign}0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`));
}
