import {
  COLUMN_ALIASES,
  SOURCE_SIGNATURES,
  type ImportField,
  type ImportKind,
  type ImportSource,
} from './columnAliases.ts';

/** The header of each field's column. Null leaves a field out. */
export type ColumnMapping = Partial<Record<ImportField, string | null>>;

// "Price (GBP)" is the price, but "Price (cost)" is not, and "VAT (%)" is no amount.
const SIGNIFICANT_SUFFIX_PATTERN = /\((?:%|percent|rate|cost|buy|purchase|supplier)/i;

function normalizeHeader(header: string): string {
  const name = SIGNIFICANT_SUFFIX_PATTERN.test(header) ? header : header.replace(/[[(].*/, '');
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%?]/gu, '');
}

export function detectSource(headers: string[]): ImportSource {
  const headerKeys = new Set(headers.map(normalizeHeader));
  const signature = SOURCE_SIGNATURES.find(candidate =>
    candidate.headers.every(header => headerKeys.has(normalizeHeader(header))),
  );
  return signature?.source ?? 'sheet';
}

/** Returns, for each recognised field, the headers that match its best alias. */
export function matchColumns(kind: ImportKind, headers: string[]): Map<ImportField, string[]> {
  const source = detectSource(headers);
  const columns = headers.map(header => ({header, key: normalizeHeader(header)}));

  function matchAlias(alias: string): string[] {
    const name = alias.replace(`${source}:`, '');
    if (name.includes(':')) {
      return [];
    }
    const aliasKey = normalizeHeader(name);
    return columns
      .filter(({key}) => (name.endsWith('*') ? key.startsWith(aliasKey) : key === aliasKey))
      .map(({header}) => header);
  }

  const headersByField = new Map<ImportField, string[]>();
  for (const [field, aliases] of Object.entries(COLUMN_ALIASES[kind])) {
    const matches = aliases
      .split('|')
      .map(matchAlias)
      .find(({length}) => length > 0);
    if (matches) {
      headersByField.set(field as ImportField, matches);
    }
  }
  return headersByField;
}

export function mapColumns(
  kind: ImportKind,
  headers: string[],
  overrides: ColumnMapping,
): {mapping: ColumnMapping; notices: string[]} {
  const mapping: ColumnMapping = {...overrides};
  const notices: string[] = [];
  const reassignedHeaders = new Set<unknown>(Object.values(overrides));
  for (const [field, [header, otherHeader]] of matchColumns(kind, headers)) {
    if (field in overrides || reassignedHeaders.has(header)) {
      continue;
    }
    mapping[field] = header;
    if (otherHeader) {
      notices.push(
        `“${header}” is used, not “${otherHeader}”. Change the column if that is the wrong one.`,
      );
    }
  }
  return {mapping, notices};
}
