import fc from 'fast-check';

const NESTING_DEPTH = 50_000;

/** JSON text that JSON.stringify cannot write, by the string that stands for it in a request. */
const JSON_BY_PLACEHOLDER = {
  '<nested arrays>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<nested objects>': `${'{"a":'.repeat(NESTING_DEPTH / 2)}1${'}'.repeat(NESTING_DEPTH / 2)}`,
  '<infinite number>': '1e999',
};

/** Every field of every request receives each of these. */
export const BOUNDARY_VALUES: unknown[] = [
  'a\0b',
  'a\ud800b',
  1e308,
  2 ** 31,
  -1,
  null,
  '',
  'not-an-id',
  '<nested arrays>',
];

export const malformedValueArbitrary: fc.Arbitrary<unknown> = fc.oneof(
  fc.constantFrom<unknown>(
    ...Object.keys(JSON_BY_PLACEHOLDER),
    Number.MAX_SAFE_INTEGER,
    0.5,
    true,
    [],
    {},
    ['a\0b'],
    [null],
    'x'.repeat(10_000),
    "'%_\\",
    '__proto__',
    'constructor',
    '00000000-0000-0000-0000-000000000000',
    '0000-01-01',
    '2027-02-30',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '2027-01-01T00:00:00+23:59',
  ),
  fc.string({unit: 'binary'}),
  fc.maxSafeInteger(),
  fc.double({noNaN: true}),
  fc.json({maxDepth: 3}).map(json => Buffer.from(json).toString('base64url')),
  fc.array(fc.oneof(fc.string(), fc.integer())),
);

export function serializeMalformedBody(body: unknown): string {
  return Object.entries(JSON_BY_PLACEHOLDER).reduce(
    (json, [placeholder, text]) => json.replace(`"${placeholder}"`, text),
    JSON.stringify(body),
  );
}
