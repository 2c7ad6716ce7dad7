import {getPrintedLines} from '../../../dev/fakes/printer/printoutContent';
import {DEFAULT_PRINT_FORMAT} from '../printerConfig';
import {printToParser} from '../testing/printToParser';
import {fitBarcode} from './fitBarcode';
import {layoutDocument} from './layoutDocument';
import type {PrintBlock} from './types';

function printLines(block: PrintBlock): string[] {
  return getPrintedLines(printToParser([block]));
}

describe('text', () => {
  it('wraps at a space and indents under the prefix', () => {
    const lines = printLines({
      type: 'text',
      prefix: '2 x ',
      text: 'Single origin espresso beans from Huila',
    });

    expect(lines).toEqual(['2 x Single origin espresso beans', '    from Huila']);
  });

  it('splits a word that is longer than the line', () => {
    expect(printLines({type: 'text', text: 'a'.repeat(33)})).toEqual(['a'.repeat(32), 'a']);
  });

  it('wraps large text at half the column count', () => {
    expect(printLines({type: 'text', text: 'a'.repeat(17), isLarge: true})).toEqual([
      'a'.repeat(16),
      'a',
    ]);
  });

  it('reports each missing character once', () => {
    const layout = layoutDocument([{type: 'text', text: '茶茶 ₹'}], DEFAULT_PRINT_FORMAT);

    expect(layout.missingCharacters).toEqual(['茶', '₹']);
  });
});

describe('pair', () => {
  it('aligns the value with the right edge', () => {
    expect(printLines({type: 'pair', label: 'Total', value: '1,234,567.89'})).toEqual([
      'Total               1,234,567.89',
    ]);
  });

  it('moves the value to its own line when it would touch the label', () => {
    expect(printLines({type: 'pair', label: 'a'.repeat(28), value: '9.99'})).toEqual([
      'a'.repeat(28),
      '9.99'.padStart(32),
    ]);
  });
});

describe('barcode', () => {
  it.each([
    [6, 32, 3],
    [7, 32, 2],
    [12, 32, 2],
    [12, 48, 3],
    [21, 48, 2],
  ])('fits %i characters in %i columns at module width %i', (length, columnCount, expected) => {
    const row = fitBarcode({symbology: 'code128', value: '1'.repeat(length)}, columnCount);

    expect(row?.moduleWidthDots).toBe(expected);
  });

  it.each([
    ['1'.repeat(13), 32],
    ['1'.repeat(22), 48],
    ['A{C1', 48],
    ['', 48],
  ])('refuses %j in %i columns', (value, columnCount) => {
    expect(fitBarcode({symbology: 'code128', value}, columnCount)).toBeNull();
  });

  it('reports a barcode of which no candidate fits', () => {
    const block: PrintBlock = {
      type: 'barcode',
      candidates: [{symbology: 'code128', value: '1'.repeat(13)}],
    };

    expect(layoutDocument([block], DEFAULT_PRINT_FORMAT).hasOmittedBarcode).toBe(true);
  });
});
