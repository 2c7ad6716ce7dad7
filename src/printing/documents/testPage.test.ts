import {getPrintedBarcodes, getPrintedLines} from '../../../dev/fakes/printer/printoutContent';
import type {CodePage} from '../printerConfig';
import {printToParser} from '../testing/printToParser';
import {TEST_PRINTER} from '../testing/testPrinter';
import {createTestPage} from './testPage';

describe.each([
  [58, '12345678901234567890123456789012'],
  [80, '123456789012345678901234567890123456789012345678'],
] as const)('at %i mm', (width, expectedRuler) => {
  function printTestPage(codePage: CodePage = 'cp850') {
    const printer = {...TEST_PRINTER, width_mm: width, code_page: codePage};
    return printToParser(createTestPage(printer), printer);
  }

  it('prints a ruler that fills one line', () => {
    expect(getPrintedLines(printTestPage())).toContain(expectedRuler);
  });

  it('prints a barcode as long as the longest order code', () => {
    expect(getPrintedBarcodes(printTestPage())).toEqual(['PACKRUN-TEST']);
  });

  it.each([
    ['cp858', 'Café Müller Niño São Brød £ €'],
    ['cp866', 'Пекарня Мёд'],
  ] as const)('prints the sample of %s', (codePage, expectedSample) => {
    expect(getPrintedLines(printTestPage(codePage))).toContain(expectedSample);
  });
});
