import {matchesOrderLabel, parseOrderLabelCode, type OrderLabel} from './orderReference.ts';
import {extractNationalNumber, extractPhoneDigits} from './phoneNumbers.ts';
import type {Order} from './records.ts';

const MIN_PHONE_QUERY_LENGTH = 3;

interface OrderSearch {
  /** Matches an order whose getOrderSearchText contains it. */
  text: string;
  /** True for one or two letters, which match only at the start of a word. */
  isWordPrefix: boolean;
  /** Each matches one order exactly. */
  labels: OrderLabel[];
}

/** Removes case, accents and repeated spaces, so that "cafe" finds "Café". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Includes the national form of an international phone number, so that either form finds it. */
export function getOrderSearchText(
  order: Pick<Order, 'customer_name' | 'customer_phone' | 'external_number'>,
): string {
  const text = normalizeSearchText(`${order.customer_name} ${order.external_number ?? ''}`);
  const digits = extractPhoneDigits(order.customer_phone);
  const nationalDigits = `0${extractNationalNumber(order.customer_phone)}`;
  return nationalDigits.endsWith(digits)
    ? `${text} ${digits}`
    : `${text} ${digits}/${nationalDigits}`;
}

/** Identifies a customer by phone number, or by name when the order has none. */
export function getCustomerKey(order: Pick<Order, 'customer_name' | 'customer_phone'>): string {
  const digits = extractNationalNumber(order.customer_phone);
  return digits ? `phone:${digits}` : `name:${normalizeSearchText(order.customer_name)}`;
}

/** Returns the substring to find in a search text. A phone number loses its punctuation. */
export function parseSearchSubstring(query: string): string {
  const text = normalizeSearchText(query).replace(/^#/, '');
  const digits = text.startsWith('+') ? extractNationalNumber(text) : extractPhoneDigits(text);
  const isPhoneNumber = /^[\d ()+.-]+$/.test(text) && digits.length >= MIN_PHONE_QUERY_LENGTH;
  return isPhoneNumber ? digits : text;
}

export function parseOrderSearch(query: string): OrderSearch {
  const text = parseSearchSubstring(query);
  const isOrderNumber =
    /^\d+$/.test(text) && (query.includes('#') || text.length < MIN_PHONE_QUERY_LENGTH);
  return {
    // The phone digits end the search text, so a trailing space keeps them from matching.
    text: isOrderNumber ? `${text} ` : text,
    isWordPrefix: /^[a-z]{1,2}$/.test(text),
    labels: [text, `ORD-${text}`, `REF-${text}`].flatMap(code => parseOrderLabelCode(code) ?? []),
  };
}

/** `searchText` is the order's getOrderSearchText, which a caller with many orders caches. */
export function matchesOrderSearch(
  order: Pick<Order, 'id' | 'number'>,
  searchText: string,
  search: OrderSearch,
): boolean {
  const hasText = search.isWordPrefix
    ? searchText.startsWith(search.text) || searchText.includes(` ${search.text}`)
    : searchText.includes(search.text);
  return hasText || search.labels.some(label => matchesOrderLabel(order, label));
}
