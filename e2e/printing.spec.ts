import {
  openPrintSheet,
  pairPrinter,
  readLatestPrintout,
  readPrintouts,
  setPrinterState,
} from './printerSteps';
import {expect, test} from './support';

test('acceptance 9: Print label without a printer opens Printers, and pairing prints the test page', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'confirmed'});
  const phone = await openPhone('admin');
  await openPrintSheet(phone, order.customer_name);

  await phone.pressButton('Print label');
  await phone.pressButton('Pair POS-58');
  await phone.waitForText('Test page sent to the printer');
  expect((await readLatestPrintout(phone)).text).toContain('TEST PAGE');

  await phone.pressButton('Continue printing');
  await phone.pressButton('Print label');
  await phone.waitForText('Label #1 sent to the printer');
  expect(await readLatestPrintout(phone)).toEqual({
    text: expect.stringContaining(order.customer_name),
    barcodes: ['ORD-1'],
  });
});

test('prints a receipt offline, on the 80 mm printer that was paired before a restart', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder();
  const phone = await openPhone('admin');
  await pairPrinter(phone, 'POS-80');
  await phone.selectOption('80 mm paper');
  await phone.setOnline(false);
  await phone.waitForText('Offline');
  await phone.restartApp();
  await openPrintSheet(phone, order.customer_name);

  await phone.selectOption('Receipt');
  await phone.pressButton('Print receipt');

  await phone.waitForText('Receipt #1 sent to the printer');
  expect((await readLatestPrintout(phone)).text).toContain('TOTAL' + 'GBP 12.50'.padStart(43));
});

test('prints the labels of several selected orders in one job', async ({business, openPhone}) => {
  await business.createOrder();
  await business.createOrder({customer_name: 'Corner Café'});
  const phone = await openPhone('admin');
  await pairPrinter(phone);
  await phone.pressButton('Back');
  await phone.openTab('Orders');
  await phone.pressButton('Select orders');
  await phone.pressButton('Select all');

  await phone.pressButton('Print');
  await phone.pressButton('Print 2 labels');

  await phone.waitForText('2 labels sent to the printer');
  const barcodes = (await readPrintouts(phone)).flatMap(printout => printout.barcodes);
  expect(barcodes.sort()).toEqual(['ORD-1', 'ORD-2', 'PACKRUN-TEST']);
});

test('prints a failed label once, on Retry', async ({business, openPhone}) => {
  const order = await business.createOrder();
  const phone = await openPhone('admin');
  await pairPrinter(phone);
  await phone.pressButton('Back');
  await setPrinterState(phone, {isPoweredOn: false, printouts: []});
  await openPrintSheet(phone, order.customer_name);
  await phone.pressButton('Print label');
  await phone.waitForText('Can’t reach the printer');
  await setPrinterState(phone, {isPoweredOn: true});

  await phone.pressButton('Retry');

  await phone.waitForText('Label #1 sent to the printer');
  expect(await readPrintouts(phone)).toHaveLength(1);
});

test('offers an unsent label again after a restart', async ({business, openPhone}) => {
  const order = await business.createOrder();
  const phone = await openPhone('admin');
  await pairPrinter(phone);
  await phone.pressButton('Back');
  await setPrinterState(phone, {isPoweredOn: false});
  await openPrintSheet(phone, order.customer_name);
  await phone.pressButton('Print label');
  await phone.waitForText('Can’t reach the printer');

  await phone.restartApp();
  await phone.waitForText('1 print job not sent');
  await phone.pressButton('View');
  await phone.pressButton('Retry');

  await phone.waitForText('Label #1 sent to the printer');
  expect((await readLatestPrintout(phone)).barcodes).toEqual(['ORD-1']);
});
