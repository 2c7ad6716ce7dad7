import {openColumn} from '../deliverySteps';
import {openOrder, pressOrderMenuItem} from '../orderSteps';
import {recordPayment} from '../paymentSteps';
import {defineScenes, type SceneContext} from '../support';

async function createHandIns({business}: SceneContext): Promise<void> {
  const driver = await business.getMember('driver');
  const product = await business.createProduct({price_cents: 30_000});
  const order = await business.createOrder({status: 'delivered', lines: [{product, qty: 1}]});
  await recordPayment(business, order, {member: driver});
  const handIn = {type: 'cash.hand_in', driver_member_id: driver.memberId} as const;
  await business.sendChanges([
    {...handIn, expected_cents: 12_000, received_cents: 12_000},
    {...handIn, expected_cents: 9360, received_cents: 9000, note: 'Paid for parking'},
  ]);
}

async function openCash(context: SceneContext): Promise<void> {
  await createHandIns(context);
  await context.phone.openDrawerItem('Cash in hand');
  await context.phone.waitForText('Paid for parking');
}

async function openOverpaidOrder({phone, business}: SceneContext): Promise<void> {
  const order = await business.createOrder({status: 'delivered'});
  await recordPayment(business, order, {method: 'online'});
  await recordPayment(business, order, {member: await business.getMember('driver')});
  await openOrder(phone, order);
  await phone.waitForText('Possible duplicate payment');
}

async function openReturn(
  {phone, business}: SceneContext,
  status: 'delivered' | 'failed',
): Promise<void> {
  const lines = [
    {product: await business.createProduct({name: 'Wildflower honey'}), qty: 3},
    {product: await business.createProduct(), qty: 1},
  ];
  const order = await business.createOrder({status, lines});
  await recordPayment(business, order, {method: 'card'});
  await openOrder(phone, order);
  await pressOrderMenuItem(phone, 'Return to stock');
}

const NEW_BUSINESS = {role: 'admin', data: 'empty'} as const;

defineScenes('payments', [
  {name: 'cash', ...NEW_BUSINESS, steps: openCash},
  {name: 'cash-driver', role: 'driver', data: 'empty', steps: openCash},
  {
    name: 'cash-empty',
    ...NEW_BUSINESS,
    async steps({phone}) {
      await phone.openDrawerItem('Cash in hand');
      await phone.waitForText('No hand-ins yet');
    },
  },
  {
    name: 'cash-offline',
    ...NEW_BUSINESS,
    async steps(context) {
      const {phone} = context;
      await createHandIns(context);
      await openColumn(phone, 'Delivered');
      await phone.waitForText(/86\.40$/);
      await phone.setOnline(false);
      await phone.pressButton(/^Cash in hand/);
      await phone.pressButton(/^Receive cash/);
      await phone.pressButton('Record hand-in');
      await phone.waitForText('Pending');
    },
  },
  {
    name: 'hand-in',
    ...NEW_BUSINESS,
    async steps(context) {
      await openCash(context);
      await context.phone.pressButton(/^Receive cash/);
      await context.phone.getField('Cash counted').fill('85');
    },
  },
  {
    name: 'record-payment',
    ...NEW_BUSINESS,
    async steps({phone, business}) {
      await openOrder(phone, await business.createOrder());
      await pressOrderMenuItem(phone, 'Record payment');
      await phone.getField('Amount received').fill('5');
    },
  },
  {name: 'overpaid', ...NEW_BUSINESS, steps: openOverpaidOrder},
  {
    name: 'refund',
    ...NEW_BUSINESS,
    async steps(context) {
      await openOverpaidOrder(context);
      await context.phone.pressButton('Refund');
    },
  },
]);

defineScenes('returns', [
  {name: 'delivered', ...NEW_BUSINESS, steps: context => openReturn(context, 'delivered')},
  {name: 'failed', ...NEW_BUSINESS, steps: context => openReturn(context, 'failed')},
  {
    name: 'confirm',
    ...NEW_BUSINESS,
    async steps(context) {
      await openReturn(context, 'failed');
      await context.phone.pressButton('Return 4 items');
    },
  },
]);
