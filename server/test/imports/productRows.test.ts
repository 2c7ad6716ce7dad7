import {describe, expect, it} from 'vitest';
import {parseProducts} from './parseFixtures.ts';

describe('product rows', () => {
  it('names Shopify variants after their first row and ignores image rows', async () => {
    const {items} = await parseProducts(`Handle,Title,Type,Option1 Value,Variant SKU,Variant Price
gloves,Gloves,Garden,Green,,9.99
gloves,,,Yellow,,15.99
gloves,,,,,
lamp,Lamp,Home,Default Title,,69.99`);

    expect(items.map(item => item.value)).toMatchObject([
      {sku: 'GLOVES-GREEN', fields: {name: 'Gloves - Green', category: 'Garden'}},
      {sku: 'GLOVES-YELLOW', fields: {name: 'Gloves - Yellow', category: 'Garden'}},
      {sku: 'LAMP', fields: {name: 'Lamp', category: 'Home'}},
    ]);
  });

  it('skips a WooCommerce parent and gives its category to the variation', async () => {
    const {items} =
      await parseProducts(`Type,SKU,Name,In stock?,Stock,Sale price,Regular price,Categories,Parent
variable,tee,Tee,1,,,,Clothing > Shirts
variation,tee-red,Tee - Red,1,,18,20,,tee`);

    expect(items.map(item => item.value)).toMatchObject([
      null,
      {sku: 'tee-red', stock: undefined, fields: {price_cents: 1800, category: 'Shirts'}},
    ]);
  });

  it("reads Square's first location and names the other", async () => {
    const {values, notices} =
      await parseProducts(`Item Name,Variation Name,SKU,Price,Current Quantity Shop,Current Quantity Van
Tea,Regular,TEA-1,3.20,7,2`);

    expect(values).toMatchObject([{stock: 7, fields: {name: 'Tea'}}]);
    expect(notices[0]).toContain('Current Quantity Van');
  });

  it("reads Loyverse's three-decimal stock and variable prices", async () => {
    const {values} =
      await parseProducts(`SKU,Name,Track stock,Price [Shop],In stock [Shop],Low stock [Shop]
10001,Tea,Y,variable,94.000,5.000
10002,Jam,N,4,-2.000,`);

    expect(values).toMatchObject([
      {stock: 94, fields: {price_cents: 0, low_stock_threshold: 5, is_stock_tracked: true}},
      {stock: -2, fields: {price_cents: 400, is_stock_tracked: false}},
    ]);
  });

  it("removes a barcode's leading apostrophe", async () => {
    const {values} = await parseProducts("Name,Price,Barcode\nTea,3,'036000291452");

    expect(values[0]?.fields.barcode).toBe('036000291452');
  });

  it.each([
    ['0036000291452', 'Barcode 0036000291452 is repeated from row 2, so it is left out.'],
    [
      '3.65275E+11',
      'Barcode “3.65275E+11” in row 3 was shortened by a spreadsheet, so it is left out.',
    ],
  ])(
    'keeps the product without the barcode %s and reports it',
    async (barcode, expectedWarning) => {
      const {items} = await parseProducts(
        `Name,Price,Barcode\nTea,3,036000291452\nJam,4,${barcode}`,
      );

      expect(items[1]).toMatchObject({
        value: {fields: {barcode: undefined}},
        warnings: [expectedWarning],
      });
    },
  );

  it('skips a row that repeats a SKU in another case', async () => {
    const {items} = await parseProducts('Name,SKU,Price\nTea,TEA-1,3\nGreen tea,tea-1,4');

    expect(items[1]).toMatchObject({skip_reason: 'SKU tea-1 is repeated from row 2.'});
  });

  it('derives distinct SKUs for names that differ outside ASCII letters', async () => {
    const {values} = await parseProducts('Name,Price\n緑茶,3\n紅茶,3\nC book,3\nC++ book,3');

    expect(new Set(values.map(product => product.sku)).size).toBe(4);
  });

  it('warns about a price in another currency', async () => {
    const {items} = await parseProducts('Name,Price\nTea,$3');

    expect(items).toMatchObject([
      {warnings: ['Price “$3” in row 2 is taken as GBP, not converted.']},
    ]);
  });
});
