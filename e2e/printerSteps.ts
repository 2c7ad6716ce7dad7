import {expect} from '@playwright/test';
import type {FakePrinterState} from '../dev/fakes/printer/FakePrinterTransport';
import {getPrintedBarcodes, getPrintedLines} from '../dev/fakes/printer/printoutContent';
import type {Phone} from './support/phone';

interface PrintoutContent {
  text: string;
  barcodes: string[];
}

/** Returns what the fake printer has parsed from the bytes it received, oldest first. */
export async function readPrintouts(phone: Phone): Promise<PrintoutContent[]> {
  const printouts = await phone.page.evaluate(() => previewPlatform.printer.getState().printouts);
  return printouts.map(printout => ({
    text: getPrintedLines(printout).join('\n'),
    barcodes: getPrintedBarcodes(printout),
  }));
}

export async function readLatestPrintout(phone: Phone): Promise<PrintoutContent> {
  const printout = (await readPrintouts(phone)).at(-1);
  if (!printout) {
    throw new Error('the fake printer has no printouts');
  }
  return printout;
}

export async function setPrinterState(
  phone: Phone,
  state: Partial<FakePrinterState>,
): Promise<void> {
  await phone.page.evaluate(changes => previewPlatform.printer.setState(changes), state);
}

/** Starts on a tab, and ends on the Printers screen. */
export async function pairPrinter(phone: Phone, printerName = 'POS-58'): Promise<void> {
  await phone.openDrawerItem('Printers');
  await phone.pressButton(`Pair ${printerName}`);
  await phone.waitForText('Test page sent to the printer');
}

/** Starts on a tab. */
export async function openPrintSheet(phone: Phone, customerName: string): Promise<void> {
  await phone.openTab('Orders');
  await phone.getButton(new RegExp(customerName)).first().click();
  await phone.pressButton('Print');
  // Clicking while the sheet slides in would make Playwright scroll the sheet's clipped container.
  await expect(phone.getButton(/^Print (label|receipt)$/)).toBeInViewport({ratio: 1});
}
