import {getPrintedLines} from '../../dev/fakes/printer/printoutContent';
import {layoutDocument} from './layout/layoutDocument';
import type {PrintDocument} from './layout/types';
import {CODE_PAGE_NUMBERS, DEFAULT_PRINT_FORMAT, type CodePage} from './printerConfig';
import {encodeDocument, printToParser} from './testing/printToParser';

const CODE_PAGES = Object.keys(CODE_PAGE_NUMBERS) as CodePage[];

function formatHex(bytes: number[]): string {
  return bytes.map(byte => byte.toString(16).padStart(2, '0').toUpperCase()).join(' ');
}

it('selects CP858 first, and then encodes "Café €" in it', () => {
  const bytes = encodeDocument([{type: 'text', text: 'Café €'}], {code_page: 'cp858'});

  expect(formatHex(bytes)).toMatch(/^1B 40 1C 2E 1B 74 13 .*43 61 66 82 20 D5 0A/);
});

it.each([
  ['←@', '?@'],
  ['\u001b@', '@'],
  ['↔V\u0000♥', '?V?'],
  ['A\u001dV\u0010\u007f\u009b', 'AV'],
  ['§1', '?1'],
])('sends no control byte from the text %j', (text, expectedText) => {
  const bytes = encodeDocument([{type: 'text', text}], {code_page: 'cp437'});

  expect(bytes).toEqual(encodeDocument([{type: 'text', text: expectedText}], {code_page: 'cp437'}));
});

it.each(CODE_PAGES)('prints U+0000 to U+27FF exactly as previewed in %s', codePage => {
  const text = Array.from({length: 0x2800}, (_, code) => String.fromCharCode(code)).join('');
  const format = {...DEFAULT_PRINT_FORMAT, code_page: codePage};
  const {rows} = layoutDocument([{type: 'text', text}], format);

  const printout = printToParser([{type: 'text', text}], format);

  expect(printout.rows.slice(0, rows.length)).toEqual(rows);
});

it.each([58, 80] as const)('prints every block type exactly as previewed at %i mm', width => {
  const blocks: PrintDocument = [
    {type: 'text', text: '#1047', isLarge: true, isBold: true, align: 'center'},
    {type: 'divider'},
    {type: 'text', text: 'Wildflower honey '.repeat(20), prefix: '3 x '},
    {type: 'blank'},
    {type: 'pair', label: 'Total', value: '34.50', isBold: true},
    {type: 'barcode', candidates: [{symbology: 'code128', value: '1047'}]},
    {type: 'barcode', candidates: [{symbology: 'ean13', value: '4006381333931'}]},
  ];
  const format = {...DEFAULT_PRINT_FORMAT, width_mm: width};
  const {rows} = layoutDocument(blocks, format);

  const printout = printToParser(blocks, format);

  expect(printout.rows.slice(0, rows.length)).toEqual(rows);
});

it('feeds four lines and sends no cut command by default', () => {
  const bytes = encodeDocument([{type: 'text', text: 'A'}]);

  expect(formatHex(bytes)).toMatch(/41 0A 0A 0A 0A 0A$/);
});

it('feeds four lines before the cut when has_cutter is set', () => {
  const bytes = encodeDocument([{type: 'text', text: 'A'}], {has_cutter: true});

  expect(formatHex(bytes)).toContain('41 0A 0A 0A 0A 0A 1D 56 00');
});

it('prints markup characters literally', () => {
  const printout = printToParser([{type: 'text', text: '**a** {b} <c>'}]);

  expect(getPrintedLines(printout)).toEqual(['**a** {b} <c>']);
});
