import type {Product} from '../../domain';
import {buildProduct} from '../../testing/factories';
import type {PaperWidthMm} from '../printerConfig';
import {printContentLines, printToParser} from '../testing/printToParser';
import {createProductLabel} from './productLabel';

function createLabel(overrides: Partial<Product>) {
  return createProductLabel(
    buildProduct({name: 'Wildflower honey', sku: 'hon-340', ...overrides}),
    'EUR',
  );
}

function printBarcode(barcode: string | null, width: PaperWidthMm) {
  return printToParser(createLabel({barcode}), {width_mm: width}).rows.find(
    row => row.type === 'barcode',
  );
}

describe.each([58, 80] as const)('at %i mm', width => {
  it('prints the name, price, code and SKU', () => {
    const lines = printContentLines(createLabel({barcode: '4006381333931'}), width);

    expect(lines).toEqual(['Wildflower honey', 'EUR 10.00', '4006381333931', 'SKU hon-340']);
  });

  it.each([
    ['an EAN-13', '4006381333931', 'ean13', '4006381333931'],
    ['a UPC-A', '036000291452', 'upca', '036000291452'],
    ['an EAN-8', '96385074', 'ean8', '96385074'],
    ['a zero-padded GTIN-14', '04006381333931', 'ean13', '4006381333931'],
    ['digits with a wrong check digit', '036000291453', 'code128', '036000291453'],
    ['the SKU in place of a missing barcode', null, 'code128', 'HON-340'],
    ['the SKU in place of an unprintable barcode', 'https://example.com', 'code128', 'HON-340'],
  ])('prints %s', (_name, barcode, symbology, value) => {
    expect(printBarcode(barcode, width)).toMatchObject({symbology, value});
  });
});

it.each([
  [58, 'HON-340'],
  [80, 'SUPPLIER-0012345'],
] as const)('prints the first code that fits %i mm', (width, expectedValue) => {
  expect(printBarcode('SUPPLIER-0012345', width)?.value).toBe(expectedValue);
});
