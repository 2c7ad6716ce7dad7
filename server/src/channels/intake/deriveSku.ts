import {createHash} from 'node:crypto';

const MAX_SLUG_LENGTH = 48;
const HASH_LENGTH = 8;

/** Derives the same ASCII SKU from the same text. A hash distinguishes texts that have the same slug. */
export function deriveSku(text: string): string {
  const words = text.toUpperCase().replace(/[\s/-]+/g, '-');
  const slug = words
    .normalize('NFKD')
    .replace(/[^A-Z0-9-]/g, '')
    .slice(0, MAX_SLUG_LENGTH);
  if (slug === words) {
    return slug;
  }
  const hash = createHash('sha256').update(words).digest('hex').slice(0, HASH_LENGTH);
  return [...slug.split('-').filter(Boolean), hash.toUpperCase()].join('-');
}
