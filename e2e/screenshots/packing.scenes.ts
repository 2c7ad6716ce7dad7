import type {Order} from '../../src/domain';
import {cancelOrder, openPacking, UNLINKED_BARCODE} from '../stockroomSteps';
import {defineScenes, expect, type Phone, type Scene, type SceneContext} from '../support';
import {createShelfProducts, createStartedOrder, type ShelfProducts} from './stockroomData';

type PackingContext = SceneContext & ShelfProducts & {order: Order};

/** The steps start on Pack & verify for a half-packed order. */
function buildPackingScene(
  name: string,
  steps: (context: PackingContext) => Promise<void>,
  options: Partial<Scene> = {},
): Scene {
  return {
    name,
    role: 'admin',
    data: 'empty',
    ...options,
    async steps(context) {
      const products = await createShelfProducts(context.business);
      const order = await createStartedOrder(context.business, products);
      await openPacking(context.phone, order);
      await steps({...context, ...products, order});
    },
  };
}

async function startFullPickList(phone: Phone): Promise<void> {
  await phone.pressButton('Pick list');
  await phone.pressButton('Select all');
  await phone.pressButton(/^Pick \d+ orders?$/);
}

defineScenes('packing', [
  buildPackingScene('scan-accepted', async ({phone, honey}) => {
    await phone.scanCode(honey.barcode);
    await phone.waitForText('2 more to scan');
  }),
  buildPackingScene('unknown-code', async ({phone}) => {
    await phone.scanCode(UNLINKED_BARCODE);
    await phone.waitForText('Unknown code');
  }),
  buildPackingScene(
    'not-on-order',
    async ({phone, tea}) => {
      await phone.scanCode(tea.barcode);
      await phone.waitForText('Not on this order');
    },
    {role: 'warehouse'},
  ),
  buildPackingScene('one-too-many-offline', async ({phone, coffee}) => {
    await phone.setOnline(false);
    await phone.scanCode(coffee.barcode);
    await phone.waitForText('One too many');
  }),
  buildPackingScene('camera-denied', ({phone}) => phone.waitForText('Camera access is off'), {
    launchOptions: {deniedPermissions: ['camera']},
  }),
  buildPackingScene('link-code', async ({phone}) => {
    await phone.scanCode(UNLINKED_BARCODE);
    await phone.pressButton('Link to product');
    await phone.selectOption(/sourdough/);
  }),
  buildPackingScene('quantity', async ({phone, honey}) => {
    await phone.scanCode(honey.barcode);
    await phone.pressButton('Enter quantity');
  }),
  buildPackingScene('scan-first', ({phone}) => phone.pressButton(/^Wildflower honey/)),
  buildPackingScene('override', async ({phone}) => {
    await phone.pressButton('Override');
    await phone.selectOption(/^Missing/);
  }),
  buildPackingScene('edited', async ({phone, business, order}) => {
    await business.sendChanges([
      {type: 'order.update', order_id: order.id, version: order.version, note: 'No gift wrap.'},
    ]);
    await phone.waitForText(/just edited/);
  }),
  buildPackingScene('packed', async ({phone, business, honey, tea, bread}) => {
    const lines = [{product: tea, qty: 4}];
    await business.createOrder({status: 'confirmed', customer_name: 'Corner Café', lines});
    await phone.pressButton(`Tick one ${bread.name}`);
    await phone.scanCode(honey.barcode);
    await phone.pressButton('Enter quantity');
    await phone.pressButton('All 3 packed');
    await phone.pressButton('Mark packed');
    await phone.waitForText('Order packed');
  }),
  buildPackingScene('packed-short', async ({phone}) => {
    await phone.pressButton('Override');
    await phone.selectOption(/^Missing/);
    await phone.getField('Reason').fill('Shelf is empty');
    await phone.pressButton('Override and mark packed');
    await phone.waitForText('Stock may be wrong');
  }),
  buildPackingScene('unpack', async ({phone, business, order}) => {
    await cancelOrder(business, order.id);
    await phone.waitForText('Order cancelled');
  }),
  {
    name: 'long-order',
    role: 'warehouse',
    data: 'empty',
    async steps({phone, business}) {
      const {coffee, honey, bread} = await createShelfProducts(business);
      const coffeeLines = Array.from({length: 40}, () => ({product: coffee, qty: 1}));
      await business.sendChanges([
        {type: 'stock.adjust', product_id: coffee.id, delta: 40, reason: 'received'},
      ]);
      await business.createOrder({
        status: 'confirmed',
        customer_name: 'The Harbourside Hotel, Spa and Conference Centre',
        lines: [...coffeeLines, {product: honey, qty: 24}, {product: bread, qty: 6}],
      });
      await phone.pressButton('Start packing');
      await phone.scanCode(honey.barcode);
      await expect(phone.getButton(/^Wildflower honey · 1 of 24/)).toBeInViewport();
    },
  },
  {
    name: 'cancelled',
    role: 'warehouse',
    data: 'empty',
    async steps({phone, business}) {
      const order = await business.createOrder({status: 'packing'});
      await phone.pressButton('Continue packing');
      await cancelOrder(business, order.id);
      await phone.waitForText('Order cancelled');
    },
  },
  {
    name: 'not-confirmed',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      const product = await business.createProduct();
      const order = await business.createOrder({status: 'new', lines: [{product, qty: 1}]});
      await phone.openTab('Orders');
      await phone.getText(order.customer_name).click();
      await phone.setOnline(false);
      await business.sendChanges([
        {type: 'product.update', product_id: product.id, available: false},
      ]);
      await phone.pressButton('Confirm');
      await phone.pressButton('Start packing');
      await phone.setOnline(true);
      await phone.waitForText('Not confirmed yet');
    },
  },
  {
    name: 'home-to-unpack',
    role: 'warehouse',
    data: 'empty',
    async steps({phone, business}) {
      const order = await createStartedOrder(business, await createShelfProducts(business));
      await business.createOrder({status: 'confirmed', customer_name: 'Corner Café'});
      await cancelOrder(business, order.id);
      await phone.waitForText(/^To unpack/);
    },
  },
  {
    name: 'pick-list-empty',
    role: 'warehouse',
    data: 'empty',
    steps: ({phone}) => phone.openDrawerItem('Pick list'),
  },
  {
    name: 'pick-list-orders',
    role: 'warehouse',
    async steps({phone}) {
      await phone.pressButton('Pick list');
      await phone.page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'pick-list',
    role: 'warehouse',
    async steps({phone}) {
      await startFullPickList(phone);
      await phone.page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'pick-list-finished',
    role: 'warehouse',
    data: 'empty',
    async steps({phone, business}) {
      await createStartedOrder(business, await createShelfProducts(business));
      await startFullPickList(phone);
      await phone.page.getByRole('checkbox', {name: /honey/}).click();
      await phone.page.getByRole('checkbox', {name: /sourdough/}).click();
      await phone.waitForText('4 of 4 picked');
    },
  },
  {
    name: 'pick-list-scanned',
    role: 'warehouse',
    data: 'empty',
    async steps({phone, business}) {
      const {id: order_id, lines} = await business.createOrder({status: 'packing'});
      await startFullPickList(phone);
      await business.sendChanges(
        lines.map(line => ({type: 'order.pack', order_id, line_id: line.id, delta: line.qty})),
      );
      await phone.waitForText('Nothing left to pick');
    },
  },
]);
