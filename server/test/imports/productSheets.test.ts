import {describe, expect, it} from 'vitest';
import {buildWorkbook, parseProducts} from './parseFixtures.ts';

describe('the price of a product row', () => {
  it.each(['Price (cost),Price (retail)', 'Price,Selling price'])(
    'comes from the second of the columns %s',
    async headers => {
      const {values} = await parseProducts(`Name,${headers}\nTea,1,3`);

      expect(values[0]?.fields.price_cents).toBe(300);
    },
  );

  it("is 0 for the accounting format's dash", async () => {
    const {values} = await parseProducts('Name,Price\nSample, £-   ');

    expect(values[0]?.fields.price_cents).toBe(0);
  });

  it.each([
    ['has ended', ',2020-01-31 23:59:59', 300],
    ['has not started', '2999-01-01 0:00:00,', 300],
    ['is running', '2020-01-01 0:00:00,2999-01-31 23:59:59', 200],
  ])('follows a sale that %s', async (_title, dates, expectedCents) => {
    const {values} = await parseProducts(
      `Name,Date sale price starts,Date sale price ends,Sale price,Regular price\nTea,${dates},2,3`,
    );

    expect(values[0]?.fields.price_cents).toBe(expectedCents);
  });
});

describe('the stock of a product row', () => {
  it('is blank for a dash, with a warning', async () => {
    const {items} = await parseProducts('Name,Price,Stock\nTea,3, - ');

    expect(items).toMatchObject([
      {value: {stock: undefined}, warnings: ['Stock “-” in row 2 is taken as blank, not as 0.']},
    ]);
  });

  it("gets a notice for a workbook's formula error", async () => {
    const {notices} = await parseProducts(
      buildWorkbook([
        ['Name', 'Price', 'Stock'],
        ['Tea', 3, '#N/A'],
      ]),
    );

    expect(notices).toEqual([expect.stringContaining('Cell C2 has a formula error')]);
  });

  it('is blank for the 0 of a variant that Shopify does not track', async () => {
    const {values} = await parseProducts(
      'Handle,Title,Variant Inventory Tracker,Variant Inventory Qty\ntea,Tea,,0\njam,Jam,shopify,0',
    );

    expect(values.map(product => product.stock)).toEqual([undefined, 0]);
  });
});

describe('the barcode of a product row', () => {
  it.each(['N/A', '-', '0', '#N/A'])('is left out for the cell %s', async text => {
    const {values} = await parseProducts(`Name,Price,Barcode\nTea,3,${text}`);

    expect(values).toMatchObject([{fields: {barcode: undefined}}]);
  });

  it.each([
    ['a UPC without its leading zero', '36000291452', '36000291452', '036000291452'],
    ['two codes in one cell', '"5012345678900, 5012345678917"', '5012345678900', '5012345678917'],
  ])('gets an alternate for %s', async (_title, text, barcode, alternate) => {
    const {values} = await parseProducts(`Name,Price,Barcode\nTea,3,${text}`);

    expect(values[0]?.fields).toMatchObject({barcode, alternate_barcodes: [alternate]});
  });
});

describe('the name and SKU of a product row', () => {
  it('include the size and colour', async () => {
    const {values} = await parseProducts('Name,Size,Colour,Price\nTee,S,Red,10\nTee,M,Red,10');

    expect(values).toMatchObject([
      {sku: 'TEE-S-RED', fields: {name: 'Tee - S / Red'}},
      {sku: 'TEE-M-RED', fields: {name: 'Tee - M / Red'}},
    ]);
  });

  it('cannot be a formula error', async () => {
    const {items} = await parseProducts('Name,SKU,Price\n#REF!,TEA-1,3');

    expect(items).toMatchObject([
      {skip_reason: 'Name “#REF!” in row 2 is a spreadsheet error. Correct that cell.'},
    ]);
  });

  it('cannot be a cell that a workbook turned into a date', async () => {
    const {items} = await parseProducts(
      buildWorkbook([
        ['Name', 'SKU', 'Price'],
        ['Tea', new Date('2027-03-01'), 3],
      ]),
    );

    expect(items).toMatchObject([{skip_reason: expect.stringContaining('turned into a date')}]);
  });
});
