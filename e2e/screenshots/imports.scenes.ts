import {chooseFile} from '../importSteps';
import {buildAdminScene, defineScenes, type Scene, type SceneContext} from '../support';

const PRODUCT_FILE = `Handle,Title,Type,Option1 Value,Variant SKU,Variant Price,Variant Inventory Qty,Variant Barcode
tea,Earl Grey,Tea,250 g,TEA-250,12.00,41,036000291452
tea,,,500 g,TEA-500,21.00,8,036000291452
honey,Wildflower honey,Pantry,Default Title,HON-340,ask,4,
roaster,Restored cast-iron coffee roaster with cooling tray and spare drum,Equipment,Default Title,,1250000.00,1,
oil,Olive oil 500 ml,Pantry,Default Title,OIL-500,15.80,2.5,
oats,Oat biscuits,Pantry,Default Title,OAT-200,3.40,58,`;

const ORDER_FILE = `Name,Financial Status,Fulfillment Status,Lineitem quantity,Lineitem name,Lineitem price,Shipping Name
#1001,paid,unfulfilled,2,Earl Grey 250 g,12.00,Corner Café
#1002,pending,unfulfilled,1,Wildflower honey,11.50,Studio Nine
#1003,paid,fulfilled,1,Oat biscuits,3.40,Maple Guesthouse`;

async function openPreview({phone, business}: SceneContext): Promise<void> {
  await business.createProduct({sku: 'TEA-250'});
  await chooseFile(phone, 'Products', PRODUCT_FILE);
  await phone.pressButton('Continue');
}

/** Runs the import, with `job` replacing fields of the server's answer. */
async function runImport(context: SceneContext, expectedText: string, job = {}): Promise<void> {
  const {phone} = context;
  await openPreview(context);
  await phone.page.route(/\/imports\/[\da-f-]{36}$/, async route =>
    route.fulfill({json: {...(await (await route.fetch()).json()), ...job}}),
  );
  await phone.pressButton('Import 4 products');
  await phone.waitForText(expectedText);
}

const STEPS_BY_NAME: Record<string, Scene['steps']> = {
  file: ({phone}) => phone.openDrawerItem('Import'),
  async 'file-error-offline'({phone}) {
    await chooseFile(phone, 'Orders', Buffer.from('Café', 'latin1'));
    await phone.waitForText(/not UTF-8/);
    await phone.setOnline(false);
  },
  async columns({phone}) {
    await chooseFile(phone, 'Products', PRODUCT_FILE);
    await phone.waitForText('Check the columns');
  },
  async 'column-sheet'({phone}) {
    await chooseFile(phone, 'Products', PRODUCT_FILE);
    await phone.pressButton('Name: Title');
  },
  async 'ambiguous-number'({phone}) {
    await chooseFile(phone, 'Products', 'Name;Price;Supplier\nGrinder;1.250;Mill Works');
    await phone.waitForText('Decimal comma');
  },
  'product-preview': openPreview,
  async 'order-preview'({phone}) {
    await chooseFile(phone, 'Orders', ORDER_FILE);
    await phone.pressButton('Continue');
  },
  progress: context =>
    runImport(context, '6,250 of 10,000', {
      status: 'running',
      processed_count: 6250,
      total_count: 10_000,
      report: null,
    }),
  async result(context) {
    await runImport(context, 'Import finished');
    await context.phone.selectOption('New');
  },
  failed: context => runImport(context, 'The import stopped early', {status: 'failed'}),
  async 'export-empty'({phone}) {
    await phone.openDrawerItem('Export');
    await phone.waitForText('Nothing to export');
  },
  async 'export-offline'({phone}) {
    await phone.setOnline(false);
    await phone.openDrawerItem('Export');
    await phone.waitForText("Can't reach server");
  },
};

defineScenes('imports', [
  ...Object.entries(STEPS_BY_NAME).map(([name, steps]) => buildAdminScene(name, steps)),
  {
    name: 'export',
    role: 'manager',
    async steps({phone}) {
      await phone.openDrawerItem('Export');
      await phone.waitForText('Share products');
    },
  },
]);
