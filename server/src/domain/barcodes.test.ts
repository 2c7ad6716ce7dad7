import {describe, expect, it} from 'vitest';
import {extractProductBarcode, getBarcodeLookupKeys, normalizeBarcode} from './barcodes.ts';

describe('normalizeBarcode', () => {
  it.each([
    '036000291452',
    '0036000291452',
    ' 00036000291452 ',
    ']C1010003600029145210LOT7',
    'C10100036000291452',
    '\u001d010003600029145221SERIAL',
    '(01)00036000291452',
    'https://example.com/01/00036000291452/10/LOT7',
  ])('converts %j to its GTIN-14', code => {
    expect(normalizeBarcode(code)).toBe('00036000291452');
  });

  it.each(['036000291453', 'SHELF-a1'])('keeps %s, which is not a valid GTIN', code => {
    expect(normalizeBarcode(code)).toBe(code);
  });
});

describe('getBarcodeLookupKeys', () => {
  it.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands UPC-E %s to UPC-A %s first', (upcE, upcA) => {
    expect(getBarcodeLookupKeys(upcE, 'upc-e')[0]).toBe(normalizeBarcode(upcA));
  });

  it('returns both readings of a typed code that is valid as EAN-8 and UPC-E', () => {
    expect(getBarcodeLookupKeys('01234565')).toEqual(['00000001234565', '00012345000065']);
  });
});

describe('extractProductBarcode', () => {
  it('drops the batch field of a GS1 code', () => {
    expect(extractProductBarcode(']C1010003600029145210LOT7')).toBe('00036000291452');
  });
});
