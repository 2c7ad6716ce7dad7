import {connectStore, createFlaggedOrder, sendStoreOrder} from '../importSteps';
import {
  buildAdminScene,
  defineScenes,
  expect,
  services,
  type Scene,
  type SceneContext,
} from '../support';

const GIFT_LINE = {
  name: 'Twelve teas of winter gift box with infuser and tasting notes',
  qty: 1,
  unit_price_cents: 4800,
};

async function receiveStoreOrders({business, phone}: SceneContext): Promise<void> {
  const {secret} = await connectStore(business);
  await business.createProduct({name: 'Wildflower honey', sku: 'HON-WF-340', price_cents: 1150});
  await expect(sendStoreOrder(secret, {external_id: '5008', currency: 'CHF'})).rejects.toThrow();
  await createFlaggedOrder(business, secret);
  await sendStoreOrder(secret);
  await sendStoreOrder(secret, {
    external_id: '5013',
    customer_name: 'Studio Nine',
    lines: [GIFT_LINE],
  });
  const {connection} = await connectStore(business, 'woocommerce', 'Wholesale site');
  await fetch(`${services.serverUrl}/webhooks/woocommerce/${connection.id}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: '{}',
  });
  await phone.waitForText(/can't send orders/);
}

/** Returns steps that start from Home, with store orders received, and press each button. */
function createSteps(...buttonNames: (string | RegExp)[]): Scene['steps'] {
  return async context => {
    await receiveStoreOrders(context);
    for (const name of buttonNames) {
      await context.phone.pressButton(name);
    }
  };
}

const CHANNELS_PATH = ['Open menu', 'Sales channels'];

const STEPS_BY_NAME: Record<string, Scene['steps']> = {
  async empty({phone}) {
    await phone.openDrawerItem('Sales channels');
    await phone.waitForText('Stop retyping web orders');
  },
  list: createSteps(...CHANNELS_PATH),
  'new-connection': createSteps(...CHANNELS_PATH, 'Connect a store', 'Create connection'),
  credentials: createSteps(...CHANNELS_PATH, /Wholesale site/, 'New secret', 'Replace secret'),
  deliveries: createSteps(...CHANNELS_PATH, /Online shop/),
  'wrong-secret': createSteps(...CHANNELS_PATH, /Wholesale site/),
  revoke: createSteps(...CHANNELS_PATH, /Online shop/, 'Revoke'),
  home: createSteps(),
  'rejected-order': createSteps(/not accepted/),
  'order-alert': createSteps(/The store changed/),
  'products-to-match': createSteps(/Orders to match/),
  'pick-product': createSteps(/Orders to match/, /^Pick product: Raw/),
  async 'waiting-orders'(context) {
    await createSteps(/Orders to match/)(context);
    await context.phone.selectOption('Waiting orders');
  },
  'all-matched': createSteps(/Orders to match/, 'Create all as new products', 'Create products'),
};

defineScenes(
  'channels',
  Object.entries(STEPS_BY_NAME).map(([name, steps]) => buildAdminScene(name, steps)),
);
