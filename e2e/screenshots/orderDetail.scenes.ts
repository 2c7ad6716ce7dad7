import {randomUUID} from 'node:crypto';
import {getOrderCard, openOrder, pressOrderMenuItem} from '../orderSteps';
import {defineScenes, type SceneContext} from '../support';

const SCENE = {role: 'admin', data: 'empty'} as const;

defineScenes('order-detail', [
  {
    ...SCENE,
    name: 'confirmed',
    async steps({phone, business}) {
      const lines = [
        {product: await business.createProduct(), qty: 2},
        {product: await business.createProduct({name: 'Wildflower honey'}), qty: 3},
      ];
      const order = await business.createOrder({
        lines,
        customer_phone: '01632 960117',
        note: 'Side door, before noon',
      });
      await openOrder(phone, order);
      await phone.pressButton('Confirm');
      await phone.waitForText('Order confirmed');
    },
  },
  {
    ...SCENE,
    name: 'long-values',
    async steps({phone, business}) {
      const product = await business.createProduct({
        name: 'Three-group lever espresso machine in hand-polished copper',
        price_cents: 61_728_350,
      });
      const order = await business.createOrder({
        customer_name: 'The Royal Harbourside Hotel, Spa and Conference Centre',
        channel: 'marketplace',
        due_date: '2020-03-02',
        delivery_fee_cents: 4500,
        discount_cents: 10_000,
        tax_cents: 99_000,
        lines: [{product, qty: 2}],
      });
      await openOrder(phone, order);
    },
  },
  {
    ...SCENE,
    name: 'timeline',
    async steps({phone, business}) {
      await openOrder(phone, await business.createOrder({status: 'delivered'}));
      await phone.getText('Order created').scrollIntoViewIfNeeded();
    },
  },
  {
    ...SCENE,
    name: 'short-stock',
    async steps({phone, business}) {
      const product = await business.createProduct({stock: 3});
      await openOrder(phone, await business.createOrder({lines: [{product, qty: 5}]}));
      await phone.pressButton('Confirm');
      await phone.waitForText('Not enough stock');
    },
  },
  {
    ...SCENE,
    name: 'unavailable',
    async steps({phone, business}) {
      const product = await business.createProduct({available: false});
      await openOrder(phone, await business.createOrder({lines: [{product, qty: 1}]}));
      await phone.pressButton('Confirm');
      await phone.waitForText('Product unavailable');
    },
  },
  {
    ...SCENE,
    name: 'menu',
    async steps({phone, business}) {
      await openOrder(phone, await business.createOrder({status: 'confirmed'}));
      await phone.pressButton('More actions');
    },
  },
  {
    ...SCENE,
    name: 'cancel',
    async steps({phone, business}) {
      await openOrder(phone, await business.createOrder({status: 'packed'}));
      await pressOrderMenuItem(phone, 'Cancel order');
    },
  },
  {
    ...SCENE,
    name: 'all-lines',
    async steps({phone, business}) {
      const line = {product: await business.createProduct({stock: 1000}), qty: 1};
      await openOrder(
        phone,
        await business.createOrder({lines: Array.from({length: 592}, () => line)}),
      );
      await phone.pressButton('Show all 592 lines');
    },
  },
  {
    ...SCENE,
    name: 'load-failure',
    async steps({phone, business}) {
      // A connected phone caches every order that is created, so the history is simulated.
      const order = {...(await business.createOrder()), id: randomUUID(), number: 999};
      await phone.page.route(/\/orders\?/, route =>
        route.fulfill({json: {orders: [order], next_cursor: null}}),
      );
      await phone.openTab('Orders');
      await getOrderCard(phone, order).waitFor();
      await phone.setOnline(false);
      await getOrderCard(phone, order).click();
      await phone.waitForText("This order didn't load");
    },
  },
  ...(['carrier', 'collection'] as const).map(method => ({
    ...SCENE,
    name: `hand-over-${method}`,
    async steps({phone, business}: SceneContext) {
      await openOrder(
        phone,
        await business.createOrder({status: 'packed', fulfilment_method: method}),
      );
      await phone.pressButton('Hand over');
    },
  })),
]);
