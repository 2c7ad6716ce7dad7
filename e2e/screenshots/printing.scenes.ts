import type {FakePrinterState} from '../../dev/fakes/printer/FakePrinterTransport';
import {openProduct} from '../catalogueSteps';
import {openPrintSheet, pairPrinter, setPrinterState} from '../printerSteps';
import {buildAdminScene, defineScenes} from '../support';
import type {Scene, SceneContext} from '../support/scenes';

function buildPrintersScene(name: string, state: Partial<FakePrinterState>, text: string): Scene {
  return buildAdminScene(name, async ({phone}) => {
    await setPrinterState(phone, state);
    await phone.openDrawerItem('Printers');
    await phone.waitForText(text);
  });
}

async function openOrderSheet(
  {phone, business}: SceneContext,
  customerName = 'Riverside Bakery',
): Promise<void> {
  const honey = await business.createProduct({name: 'Wildflower honey', sku: 'HON-WF-340'});
  const beans = await business.createProduct({sku: 'COF-ESP-1K', price_cents: 2800});
  await business.createOrder({
    status: 'confirmed',
    customer_name: customerName,
    customer_phone: '01632 960117',
    note: 'Side door, before noon',
    delivery_fee_cents: 450,
    lines: [
      {product: honey, qty: 3},
      {product: beans, qty: 2},
    ],
  });
  await openPrintSheet(phone, customerName);
}

async function pairPrinterAndGoBack({phone}: SceneContext, width = 58): Promise<void> {
  await pairPrinter(phone, `POS-${width}`);
  await phone.selectOption(`${width} mm paper`);
  await phone.pressButton('Back');
  await phone.getText(/sent to the printer/).waitFor({state: 'hidden'});
}

async function openProductSheet(
  {phone, business}: SceneContext,
  product: {name: string; sku: string; barcode: string | null},
): Promise<void> {
  await business.createProduct(product);
  await openProduct(phone, product.name);
  await phone.pressButton('Print labels');
  await phone.waitForText('Copies');
}

defineScenes('printing', [
  buildPrintersScene('devices', {pairedDeviceIds: ['02:00:00:00:00:80']}, 'POS-58'),
  buildPrintersScene('bluetooth-off', {adapterState: 'off'}, 'Bluetooth is off'),
  buildPrintersScene(
    'permission-denied',
    {adapterState: 'unauthorized'},
    'Bluetooth access is off',
  ),
  buildPrintersScene('nothing-found', {isPoweredOn: false}, 'No printers found'),
  buildAdminScene('scanning', async ({phone}) => {
    await phone.page.evaluate(() => {
      previewPlatform.printer.discoverDevices = () => new Promise(() => undefined);
    });
    await phone.openDrawerItem('Printers');
    await phone.waitForText(/Looking for printers/);
  }),
  buildAdminScene('pairing-failed', async ({phone}) => {
    await setPrinterState(phone, {isPairingAccepted: false});
    await phone.openDrawerItem('Printers');
    await phone.pressButton('Pair POS-58');
    await phone.waitForText('Pairing failed');
  }),
  buildAdminScene('paired', ({phone}) => pairPrinter(phone)),
  buildAdminScene('character-set', async ({phone}) => {
    await pairPrinter(phone);
    await phone.pressButton(/Character set/);
    await phone.waitForText('Cyrillic');
  }),
  buildAdminScene('sheet-label', async context => {
    await pairPrinterAndGoBack(context);
    await openOrderSheet(context);
  }),
  buildAdminScene('sheet-slip-no-printer', async context => {
    await openOrderSheet(context);
    await context.phone.selectOption('Slip');
  }),
  buildAdminScene('sheet-receipt-80mm', async context => {
    await pairPrinterAndGoBack(context, 80);
    await openOrderSheet(context);
    await context.phone.selectOption('Receipt');
  }),
  buildAdminScene('sheet-missing-characters', context =>
    openOrderSheet(context, 'Győr Tea House 茶 and Delicatessen on the Harbour'),
  ),
  buildAdminScene('sheet-product-label', async context => {
    await pairPrinterAndGoBack(context);
    await openProductSheet(context, {
      name: 'Wildflower honey 340 g',
      sku: 'HON-WF-340',
      barcode: '4006381333931',
    });
  }),
  buildAdminScene('sheet-product-label-no-barcode', context =>
    openProductSheet(context, {name: 'Winter hamper', sku: 'HAMPER-WINTER-LARGE', barcode: null}),
  ),
  buildAdminScene('job-interrupted', async ({phone}) => {
    await pairPrinter(phone);
    await setPrinterState(phone, {isPoweredOn: false});
    await phone.pressButton('Print test page');
    await phone.waitForText('Can’t reach the printer');
    await phone.restartApp();
    await phone.pressButton('View');
    await phone.waitForText('Packrun closed before printing finished');
  }),
  buildAdminScene('sheet-failed', async context => {
    await pairPrinterAndGoBack(context);
    await setPrinterState(context.phone, {adapterState: 'off'});
    await openOrderSheet(context);
    await context.phone.pressButton('Print label');
    await context.phone.waitForText('Bluetooth is off');
  }),
]);
