/** ITU-T E.164 country codes are prefix-free. Those not listed here have three digits. */
const COUNTRY_CODE = '[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\\d{3}';
const INTERNATIONAL_PREFIX_PATTERN = new RegExp(`^(\\+|00)(${COUNTRY_CODE})`);
/** Leading zeros, or the 1 before a ten-digit North American number. */
const TRUNK_PREFIX_PATTERN = /^0*(1(?=\d{10}$))?/;

export function extractPhoneDigits(phone: string | null): string {
  return phone?.replace(/\D/g, '') ?? '';
}

/** Returns "1632960001" for both "01632 960001" and "+44 1632 960001". */
export function extractNationalNumber(phone: string | null): string {
  const dialString = phone?.replace(/[^\d+]/g, '') ?? '';
  const digits = extractPhoneDigits(dialString.replace(INTERNATIONAL_PREFIX_PATTERN, ''));
  return digits.replace(TRUNK_PREFIX_PATTERN, '');
}
