import type {FakePlatform} from '../../../dev/fakes/createFakePlatform';
import {FAKE_PRINTER_58} from '../../../dev/fakes/printer/FakePrinterTransport';
import {getPrintedLines} from '../../../dev/fakes/printer/printoutContent';
import {DEFAULT_PRINT_FORMAT, type PrinterConfig} from '../printerConfig';

export const TEST_PRINTER: PrinterConfig = {
  ...DEFAULT_PRINT_FORMAT,
  device_id: FAKE_PRINTER_58.id,
  name: FAKE_PRINTER_58.name,
  transport: 'classic',
};

/** The text of each printout, oldest first. */
export function getPrintedTexts(platform: FakePlatform): string[] {
  return platform.printer
    .getState()
    .printouts.map(printout => getPrintedLines(printout).join('\n'));
}
