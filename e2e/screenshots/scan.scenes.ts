import {UNLINKED_BARCODE} from '../stockroomSteps';
import {defineScenes, type Scene} from '../support';
import {createShelfProducts} from './stockroomData';

/** The steps start on the Scan tab. */
function buildScanScene(name: string, steps: Scene['steps'], options: Partial<Scene> = {}): Scene {
  return {
    name,
    role: 'admin',
    data: 'empty',
    ...options,
    async steps(context) {
      await context.phone.openTab('Scan');
      await steps(context);
    },
  };
}

defineScenes('scan', [
  buildScanScene('ready', ({phone}) => phone.waitForText('Scan a product or an order label')),
  buildScanScene('camera-denied', ({phone}) => phone.waitForText('Camera access is off'), {
    launchOptions: {deniedPermissions: ['camera']},
  }),
  buildScanScene('product', async ({phone, business}) => {
    const {honey} = await createShelfProducts(business);
    await phone.scanCode(honey.barcode);
    await phone.waitForText(honey.name);
  }),
  buildScanScene(
    'unavailable-product',
    async ({phone, business}) => {
      const product = await business.createProduct({
        name: 'Three-group espresso machine in brushed copper, with installation',
        price_cents: 123_456_700,
        stock: 0,
        available: false,
        shelf_location: 'Showroom',
      });
      await phone.scanCode(product.barcode);
      await phone.waitForText('Unavailable');
    },
    {role: 'sales'},
  ),
  buildScanScene('unknown-code', async ({phone}) => {
    await phone.scanCode(UNLINKED_BARCODE);
    await phone.waitForText('Unknown code');
  }),
  buildScanScene('order-not-found', async ({phone}) => {
    await phone.scanCode('ORD-1047');
    await phone.waitForText('Order not found');
  }),
  buildScanScene('order-offline', async ({phone}) => {
    await phone.setOnline(false);
    await phone.scanCode('ORD-1047');
    await phone.waitForText('Not on this phone');
  }),
]);
