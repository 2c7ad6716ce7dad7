import {defineScenes} from '../support';

defineScenes('order-list', [
  {name: 'all', role: 'manager', steps: ({phone}) => phone.openTab('Orders')},
  {
    name: 'empty',
    role: 'admin',
    data: 'empty',
    async steps({phone}) {
      await phone.openTab('Orders');
      await phone.waitForText('No orders yet – create one');
    },
  },
  {
    name: 'filters',
    role: 'manager',
    async steps({phone}) {
      await phone.openTab('Orders');
      await phone.pressButton('Filters');
      await phone.selectOption('Web', {exact: true});
      await phone.selectOption('Last 30 days', {exact: true});
    },
  },
  {
    name: 'no-results-offline',
    role: 'manager',
    async steps({phone}) {
      await phone.openTab('Orders');
      await phone.setOnline(false);
      await phone.getField('Number, name or phone').fill('zeppelin');
      await phone.waitForText(/only recent orders/);
    },
  },
  {
    name: 'selection',
    role: 'manager',
    async steps({phone}) {
      await phone.pressButton(/^\d+ New$/);
      await phone.pressButton('Select orders');
      await phone.page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'partly-confirmed',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      const product = await business.createProduct({stock: 3});
      await business.createOrder({lines: [{product, qty: 2}]});
      await business.createOrder({customer_name: 'Corner Café', lines: [{product, qty: 2}]});
      await phone.pressButton('2 New');
      await phone.pressButton('Select orders');
      await phone.pressButton('Select all');
      await phone.pressButton('Confirm 2 orders');
      await phone.waitForText('1 order not confirmed');
    },
  },
]);
