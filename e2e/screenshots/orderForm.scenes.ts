import {addProduct, openOrder, pressOrderMenuItem} from '../orderSteps';
import {defineScenes} from '../support';
import type {Phone} from '../support/phone';

async function startOrder(phone: Phone, buttonLabel: 'New order' | 'Counter sale'): Promise<void> {
  await phone.pressButton(buttonLabel);
  await phone.pressButton('Add a product');
  await phone
    .getButton(/^Add one /)
    .nth(0)
    .click();
  await phone
    .getButton(/^Add one /)
    .nth(2)
    .click();
}

async function fillOrder(phone: Phone, buttonLabel: 'New order' | 'Counter sale'): Promise<void> {
  await startOrder(phone, buttonLabel);
  await phone.pressButton('Done');
}

defineScenes('order-form', [
  {name: 'empty', role: 'sales', steps: ({phone}) => phone.pressButton('New order')},
  {name: 'product-picker', role: 'sales', steps: ({phone}) => startOrder(phone, 'New order')},
  {
    name: 'missing-name',
    role: 'sales',
    async steps({phone}) {
      await fillOrder(phone, 'New order');
      await phone.pressButton('Save');
      await phone.waitForText("Enter the customer's name");
    },
  },
  {
    name: 'restored-draft',
    role: 'sales',
    async steps({phone}) {
      await fillOrder(phone, 'New order');
      await phone.getField('Customer name').fill('Corner Café');
      await phone
        .getField(/^Quantity of/)
        .first()
        .fill('400');
      await phone.pressButton('Close');
      await phone.pressButton('New order');
    },
  },
  {
    name: 'extras',
    role: 'sales',
    async steps({phone}) {
      await fillOrder(phone, 'New order');
      await phone.pressButton(/^Note, due date and fees/);
    },
  },
  {
    name: 'scanner',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      const product = await business.createProduct();
      await phone.pressButton('New order');
      await addProduct(phone, product.name);
      await phone.pressButton('Scan products');
      await phone.scanCode(product.barcode);
    },
  },
  {
    name: 'line-price',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await openOrder(phone, await business.createOrder());
      await pressOrderMenuItem(phone, 'Edit order');
      await phone.pressButton(/^Espresso beans/);
    },
  },
  {
    name: 'edit-conflict',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      const order = await business.createOrder({status: 'packed'});
      await openOrder(phone, order);
      await pressOrderMenuItem(phone, 'Edit order');
      await phone.getField('Phone').fill('01632 960117');
      await business.sendChanges([
        {type: 'order.update', order_id: order.id, version: order.version, note: 'Ring twice'},
      ]);
      await phone.page.getByText('Ring twice').waitFor({state: 'attached'});
      await phone.pressButton('Save changes');
      await phone.waitForText('Order changed on another device');
    },
  },
  {name: 'counter-sale', role: 'sales', steps: ({phone}) => phone.pressButton('Counter sale')},
  {
    name: 'charge',
    role: 'sales',
    async steps({phone}) {
      await fillOrder(phone, 'Counter sale');
      await phone.pressButton('Charge');
      await phone.getField('Cash received (optional)').fill('100');
    },
  },
  {
    name: 'sale-complete',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      const product = await business.createProduct();
      await phone.pressButton('Counter sale');
      await addProduct(phone, product.name);
      await phone.pressButton('Charge');
      await phone.getField('Cash received (optional)').fill('20');
      await phone.pressButton('Cash');
      await phone.waitForText('Sale complete');
    },
  },
]);
