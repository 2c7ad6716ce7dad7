import {openProduct} from '../catalogueSteps';
import {defineScenes} from '../support';
import type {SceneContext} from '../support/scenes';

async function scanDelivery({phone}: SceneContext): Promise<void> {
  await phone.openDrawerItem('Receive stock');
  for (const sku of ['COF-ESP-1K', 'OIL-EV-500', 'HON-WF-340', 'HON-WF-340']) {
    await phone.scanCode(sku);
  }
  await phone.waitForText('3 products · 4 items');
}

defineScenes('stock', [
  {
    name: 'restock',
    role: 'warehouse',
    async steps({phone}) {
      await phone.openTab('Scan');
      await phone.scanCode('COF-ESP-1K');
      await phone.pressButton('Restock');
      await phone.pressButton('+12');
    },
  },
  {
    name: 'adjust',
    role: 'warehouse',
    async steps({phone}) {
      await openProduct(phone, 'Raspberry jam 340 g');
      await phone.pressButton('Adjust stock');
      await phone.getField('Quantity').fill('2');
      await phone.selectOption('Remove', {exact: true});
    },
  },
  {
    name: 'receive-empty',
    role: 'warehouse',
    steps: ({phone}) => phone.openDrawerItem('Receive stock'),
  },
  {name: 'receive', role: 'warehouse', steps: scanDelivery},
  {
    name: 'receive-quantity',
    role: 'warehouse',
    async steps(context) {
      await scanDelivery(context);
      await context.phone.pressButton('Enter quantity');
    },
  },
  {
    name: 'receive-finish',
    role: 'warehouse',
    async steps(context) {
      await scanDelivery(context);
      await context.phone.pressButton('Finish');
    },
  },
]);
