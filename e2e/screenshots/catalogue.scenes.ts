import {getLatestMovement, openProduct, swipeProductRow} from '../catalogueSteps';
import {defineScenes} from '../support';
import type {SceneContext} from '../support/scenes';

const DEMO_PRODUCT_NAME = 'Wildflower honey 340 g';
const FIRST_PRODUCT_NAME = 'Arborio rice 1 kg';
const LONG_NAME = 'Single-estate extra virgin olive oil, first cold pressing, 5 litre catering tin';

async function openCatalogue({phone}: SceneContext): Promise<void> {
  await phone.openTab('Catalogue');
  await phone.waitForText(FIRST_PRODUCT_NAME);
}

async function createUnusualProducts({business}: SceneContext): Promise<void> {
  await business.createProduct({name: LONG_NAME, price_cents: 123_456_700, stock: 12_500});
  await business.createProduct({name: 'Birthday cake', is_stock_tracked: false});
  await business.createProduct({name: 'Tea towel', stock: -4, available: false});
  await business.createProduct({name: 'Winter hamper', stock: 0, is_archived: true});
}

defineScenes('catalogue', [
  {name: 'grid', role: 'admin', steps: openCatalogue},
  {
    name: 'list-swiped',
    role: 'admin',
    async steps(context) {
      await openCatalogue(context);
      await context.phone.pressButton('Show as list');
      await swipeProductRow(context.phone, 'Balsamic vinegar');
    },
  },
  {
    name: 'low-stock',
    role: 'warehouse',
    async steps(context) {
      await openCatalogue(context);
      await context.phone.selectOption(/^Low stock/);
    },
  },
  {
    name: 'product-menu',
    role: 'admin',
    async steps(context) {
      await openCatalogue(context);
      await context.phone.pressButton(`Actions for ${FIRST_PRODUCT_NAME}`);
    },
  },
  {
    name: 'no-matches',
    role: 'sales',
    async steps(context) {
      await openCatalogue(context);
      await context.phone.getField('Name, SKU or barcode').fill('marzipan');
      await context.phone.waitForText('No matching products');
    },
  },
  {
    name: 'empty',
    role: 'admin',
    data: 'empty',
    async steps({phone}) {
      await phone.openTab('Catalogue');
      await phone.waitForText('Add your first product');
    },
  },
  {
    name: 'grid-long-values',
    role: 'admin',
    data: 'empty',
    async steps(context) {
      await createUnusualProducts(context);
      await context.phone.openTab('Catalogue');
      await context.phone.waitForText('Archived 1');
    },
  },
  {name: 'detail', role: 'admin', steps: ({phone}) => openProduct(phone, DEMO_PRODUCT_NAME)},
  {
    name: 'detail-history',
    role: 'warehouse',
    async steps({phone}) {
      await openProduct(phone, DEMO_PRODUCT_NAME);
      await getLatestMovement(phone).hover();
      await phone.page.mouse.wheel(0, 380);
    },
  },
  {
    name: 'detail-archived-offline',
    role: 'admin',
    data: 'empty',
    async steps(context) {
      const {phone} = context;
      await createUnusualProducts(context);
      await phone.openTab('Catalogue');
      await phone.selectOption('Archived 1', {exact: true});
      await phone.setOnline(false);
      await phone.getText('Winter hamper').click();
      await phone.waitForText(/back online/);
    },
  },
  ...Object.entries({photo: 'View photo', labels: 'Print labels', 'form-edit': 'Edit'}).map(
    ([name, buttonLabel]) => ({
      name,
      role: 'admin' as const,
      async steps({phone}: SceneContext) {
        await openProduct(phone, DEMO_PRODUCT_NAME);
        await phone.pressButton(buttonLabel);
      },
    }),
  ),
  {
    name: 'form-stock',
    role: 'admin',
    async steps({phone}) {
      await openProduct(phone, DEMO_PRODUCT_NAME);
      await phone.pressButton('Edit');
      await phone.getField('In stock').fill('9');
      await phone.getField('Category').clear();
      await phone.getField('Category').hover();
      await phone.page.mouse.wheel(0, 1000);
    },
  },
  {
    name: 'form-errors',
    role: 'admin',
    async steps({phone}) {
      await phone.openTab('Catalogue');
      await phone.pressButton('Add product');
      await phone.getField('SKU').fill('HON-WF-340');
      await phone.pressButton('Save product');
      await phone.waitForText(/already has this SKU/);
    },
  },
  {
    name: 'camera-denied',
    role: 'admin',
    data: 'empty',
    async steps({phone}) {
      await phone.setPermission('camera', 'blocked');
      await phone.openTab('Catalogue');
      await phone.pressButton('Add product');
      await phone.pressButton('Add a photo');
      await phone.pressButton('Take a photo');
      await phone.waitForText('Open Settings');
    },
  },
  {
    name: 'history-failed',
    role: 'warehouse',
    data: 'empty',
    async steps({phone, business, consoleMonitor}) {
      consoleMonitor.allowMessage(/500/);
      await phone.page.route(/\/movements/, route => route.fulfill({status: 500}));
      await openProduct(phone, (await business.createProduct({name: 'Tea towel'})).name);
      await phone.getButton('Try again').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'product-not-found',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await phone.setOnline(false);
      await business.createProduct({sku: 'TOWEL'});
      await phone.openTab('Catalogue');
      await phone.pressButton('Add product');
      await phone.getField('Name').fill('Tea towel');
      await phone.getField('Price').fill('6');
      await phone.getField('SKU').fill('TOWEL');
      await phone.pressButton('Save product');
      await openProduct(phone, 'Tea towel');
      await phone.setOnline(true);
      await phone.waitForText('Product not found');
    },
  },
]);
