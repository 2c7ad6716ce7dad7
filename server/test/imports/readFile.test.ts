import {describe, expect, it} from 'vitest';
import {buildWorkbook, parseOrders, parseProducts} from './parseFixtures.ts';

const CLEAN_FILE = 'Name,SKU,Price,Stock\n"Café, ground",COF-1,1234.50,1200\nTea,TEA-1,3.20,4\n';

describe('reading a file', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
    ['Windows line ends', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
    ['title rows', `Price list, spring\n\n${CLEAN_FILE}`],
    ['a row of totals', `${CLEAN_FILE}Total,,1237.70,1204`],
    ['empty rows', CLEAN_FILE.replace('Tea,', '\n,,,\nTea,')],
    ['padded upper-case headers', CLEAN_FILE.replace('Name,SKU,Price', ' NAME ,sku,PRICE ')],
    ['decomposed accents', CLEAN_FILE.normalize('NFD')],
    ['currency signs', CLEAN_FILE.replace('1234.50', '"£1,234.50"').replace('3.20', '3.20 GBP')],
    ['decimal commas', 'Name;SKU;Price;Stock\nCafé, ground;COF-1;1.234,5;1.200\nTea;TEA-1;3,2;4'],
    ['tabs', 'Name\tSKU\tPrice\tStock\nCafé, ground\tCOF-1\t1234.5\t1200\nTea\tTEA-1\t3.2\t4'],
    [
      'spaces after commas',
      'SKU, Name, Price, Stock\nCOF-1, "Café, ground", 1234.5, 1200\nTEA-1, Tea, 3.2, 4',
    ],
    [
      'the XLSX format',
      buildWorkbook([
        ['Name', 'SKU', 'Price', 'Stock'],
        ['Café, ground', 'COF-1', 1234.5, 1200],
        ['Tea', 'TEA-1', 3.1999999999999997, 4],
      ]),
    ],
  ])('gives the same products with %s', async (_variant, content) => {
    const expected = await parseProducts(CLEAN_FILE);

    const {values} = await parseProducts(content);

    expect(values).toHaveLength(2);
    expect(values).toEqual(expected.values);
  });

  it.each([
    ['Windows-1252 text', Buffer.from(CLEAN_FILE, 'latin1'), /not UTF-8.*save it as “CSV UTF-8”/],
    ['an empty file', '', /has no products/],
    ['an unclosed quotation mark', 'Name,Price\n"Tea,3\nJam,4', /Row 2 has a quotation mark/],
    ['a truncated workbook', buildWorkbook([['Name'], ['Tea']]).slice(0, 200), /damaged/],
    ['50,001 rows', `Name,Price\n${'Tea,3\n'.repeat(50_001)}`, /limit is 50,000/],
  ])('refuses %s and names the cause', async (_input, content, expectedMessage) => {
    await expect(parseProducts(content)).rejects.toThrow(expectedMessage);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const {items} = await parseProducts('Price list\n\nName,Price\n\nTea,ask');

    expect(items).toMatchObject([
      {row_number: 5, skip_reason: 'Price “ask” in row 5 is not a number.'},
    ]);
  });

  it('skips a row that an unquoted decimal comma has shifted', async () => {
    const {items} = await parseProducts('Name,Price\nTea,3,20');

    expect(items).toMatchObject([{value: null}]);
  });

  it('asks for the columns when it recognises none', async () => {
    const {problem, columns} = await parseProducts('Tuote;Hinta\nTee;3,20');

    expect(problem?.code).toBe('missing_column');
    expect(columns).toEqual([
      {header: 'Tuote', sample: 'Tee'},
      {header: 'Hinta', sample: '3,20'},
    ]);
  });

  it('reads the columns that column_mapping names', async () => {
    const {values} = await parseProducts('Tuote;Hinta\nTee;3,20', {
      column_mapping: {name: 'Tuote', price: 'Hinta'},
    });

    expect(values).toMatchObject([{fields: {name: 'Tee', price_cents: 320}}]);
  });
});

describe('numbers', () => {
  it('asks for the decimal separator when no value reveals it', async () => {
    const {problem} = await parseProducts('Name;Price\nSofa;1.250');

    expect(problem).toEqual({
      code: 'ambiguous_number',
      message:
        'Price “1.250” in row 2 could mean 1.25 or 1250. Choose the decimal separator that this file uses.',
    });
  });

  it('asks for the decimal separator when the file uses both', async () => {
    const {problem} = await parseProducts('Name;Price\nSofa;1.250\nTea;3,2\nJam;4.5');

    expect(problem?.code).toBe('ambiguous_number');
  });

  it.each([
    ['point', 125],
    ['comma', 125_000],
  ] as const)(
    'reads 1.250 with a decimal %s as %i cents',
    async (decimal_separator, expectedCents) => {
      const {values} = await parseProducts('Name;Price\nSofa;1.250', {decimal_separator});

      expect(values[0]?.fields.price_cents).toBe(expectedCents);
    },
  );

  it.each(['0.125', '-3', 'NaN', '#REF!', 'about 3', '3 4', '1.2.3', '99999999999999'])(
    'skips a row with the price %s',
    async price => {
      const {items} = await parseProducts(`Name,Price\nTea,${price}`);

      expect(items).toMatchObject([{value: null}]);
    },
  );

  it.each([
    ['JPY', '¥1200', 1200],
    ['BHD', '0.255', 255],
    ['INR', '"₹1,23,456.50"', 12_345_650],
  ])('stores %s %s in minor units', async (currency, price, expectedCents) => {
    const {values} = await parseProducts(`Name,Price\nTea,${price}`, {currency});

    expect(values[0]?.fields.price_cents).toBe(expectedCents);
  });
});

describe('dates', () => {
  function buildOrderFile(...dates: string[]): string {
    return [
      'Order;Date;SKU;Quantity',
      ...dates.map((date, index) => `${index};${date};TEA-1;1`),
    ].join('\n');
  }

  it.each([
    ['2025-01-31 09:15:00', '2025-01-30T20:15:00.000Z'],
    ['2025-01-31 09:15:00 +0100', '2025-01-31T08:15:00.000Z'],
    ['2025-04-06 09:00', '2025-04-05T21:00:00.000Z'],
    ['January 31, 2025', '2025-01-30T11:00:00.000Z'],
    ['31.01.2025', '2025-01-30T11:00:00.000Z'],
    ['1/31/25 2:30 PM', '2025-01-31T01:30:00.000Z'],
    ['31 Jan 2025', '2025-01-30T11:00:00.000Z'],
  ])('reads %s for a business in Auckland', async (date, expected) => {
    const {values} = await parseOrders(buildOrderFile(date), {time_zone: 'Pacific/Auckland'});

    expect(values[0]?.content.created_at).toBe(expected);
  });

  it("reads a workbook's date cell in the business's time zone", async () => {
    const workbook = buildWorkbook([
      ['Order', 'Date', 'SKU', 'Quantity'],
      [1, new Date('2025-07-01T12:00:00Z'), 'TEA-1', 1],
    ]);

    const {values} = await parseOrders(workbook, {time_zone: 'Europe/London'});

    expect(values[0]?.content.created_at).toBe('2025-07-01T11:00:00.000Z');
  });

  it('asks for the date order when no date reveals it', async () => {
    const {problem} = await parseOrders(buildOrderFile('01/02/2025'));

    expect(problem?.code).toBe('ambiguous_date');
  });

  it('takes the date order from another row', async () => {
    const {values} = await parseOrders(buildOrderFile('01/02/2025', '13/02/2025'));

    expect(values[0]?.content.created_at).toBe('2025-02-01T00:00:00.000Z');
  });

  it.each(['2025-02-30', '45688', 'soon'])('skips an order dated %s', async date => {
    const {items} = await parseOrders(buildOrderFile(date));

    expect(items).toMatchObject([{value: null}]);
  });
});
