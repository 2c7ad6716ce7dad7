import {isPrintable} from '../layout/sanitizeText';
import type {PrintDocument} from '../layout/types';
import {CODE_PAGE_NAMES, COLUMN_COUNTS, type CodePage, type PrinterConfig} from '../printerConfig';

const SAMPLE_WORDS = [
  'Café',
  'Müller',
  'Niño',
  'São',
  'Brød',
  'Łódź',
  'Čaj',
  'Győr',
  'Пекарня',
  'Мёд',
  '£',
  '€',
];

/** Returns "1234567890123...", with one digit for each column. */
function createColumnRuler(columnCount: number): string {
  return Array.from({length: columnCount}, (_, index) => (index + 1) % 10).join('');
}

/** Returns words whose accents and symbols print incorrectly if the printer lacks `codePage`. */
export function getCharacterSample(codePage: CodePage): string {
  return SAMPLE_WORDS.filter(word => isPrintable(word, codePage)).join(' ');
}

export function createTestPage({name, width_mm, code_page}: PrinterConfig): PrintDocument {
  const columnCount = COLUMN_COUNTS[width_mm];
  return [
    {type: 'text', text: 'Packrun', align: 'center', isBold: true, isLarge: true},
    {type: 'text', text: 'TEST PAGE', align: 'center'},
    {type: 'divider'},
    {type: 'pair', label: 'Printer', value: name},
    {type: 'pair', label: 'Paper', value: `${width_mm} mm, ${columnCount} columns`},
    {type: 'pair', label: 'Character set', value: CODE_PAGE_NAMES[code_page]},
    {type: 'divider'},
    {type: 'text', text: 'These digits fill one line:', isBold: true},
    {type: 'text', text: createColumnRuler(columnCount)},
    {type: 'blank'},
    {type: 'text', text: 'These letters match the screen:', isBold: true},
    {type: 'text', text: getCharacterSample(code_page)},
    {type: 'blank'},
    {type: 'barcode', candidates: [{symbology: 'code128', value: 'PACKRUN-TEST'}]},
  ];
}
