import {addProof, drawSignature} from '../deliverySteps';
import {openOrder} from '../orderSteps';
import {recordPayment} from '../paymentSteps';
import {defineScenes, type Phone, type TestBusiness} from '../support';

const STOPS = [
  {
    customer_name: 'Maple Guesthouse',
    address: '7 Orchard Close, Westfield',
    customer_phone: '01632 960123',
    note: 'Ring twice',
  },
  {customer_name: 'Northside Dental', address: '88 Park Avenue, Northside'},
  {customer_name: 'The Reading Room', address: '5 Chapel Street, Northside'},
];

async function createDriverOrders(phone: Phone, business: TestBusiness): Promise<void> {
  for (const stop of STOPS) {
    await business.createOrder({status: 'out_for_delivery', ...stop});
  }
  await business.createOrder({status: 'assigned'});
  await business.createOrder({status: 'failed', customer_name: 'Old Town Florist'});
  await dismissAlerts(phone);
}

async function dismissAlerts(phone: Phone): Promise<void> {
  await phone.restartApp();
  await phone.waitUntilOnline();
}

async function refuseUnit(phone: Phone, business: TestBusiness): Promise<void> {
  const lines = [
    {product: await business.createProduct({name: 'Wildflower honey'}), qty: 3},
    {product: await business.createProduct(), qty: 1},
  ];
  await business.createOrder({status: 'out_for_delivery', lines});
  await dismissAlerts(phone);
  await phone.pressButton('Delivered');
  await phone.pressButton(/^Refused items/);
  await phone.pressButton('Increase Refused Wildflower honey');
}

defineScenes('driver', [
  {name: 'home', role: 'driver', steps: ({phone}) => phone.waitForText('Next stop')},
  {name: 'orders', role: 'driver', steps: ({phone}) => phone.openTab('Orders')},
  {
    name: 'scan-wrong-parcel',
    role: 'driver',
    async steps({phone}) {
      await phone.openTab('Scan');
      await phone.scanCode('ORD-9999');
      await phone.waitForText('Not your parcel');
    },
  },
  {
    name: 'failed-sheet',
    role: 'driver',
    async steps({phone}) {
      await phone.pressButton('Failed');
      await phone.selectOption('Nobody home', {exact: true});
    },
  },
  {
    name: 'signature',
    role: 'driver',
    async steps({phone}) {
      await phone.pressButton('Delivered');
      await phone.pressButton('Add signature');
      await drawSignature(phone);
    },
  },
  {
    name: 'refused-items',
    role: 'driver',
    data: 'empty',
    steps: ({phone, business}) => refuseUnit(phone, business),
  },
  {
    name: 'refused-total',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await refuseUnit(phone, business);
      await phone.pressButton('Done');
    },
  },
  {
    name: 'home-empty',
    role: 'driver',
    data: 'empty',
    steps: ({phone}) => phone.waitForText('No deliveries yet'),
  },
  {
    name: 'home-offline',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await business.createOrder({status: 'out_for_delivery'});
      await phone.pressButton('Delivered');
      await phone.setOnline(false);
      await phone.pressButton('Mark delivered');
      await phone.waitForText('All delivered');
    },
  },
  {
    name: 'alert',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await business.createOrder({status: 'assigned'});
      await phone.waitForText('To pick up');
    },
  },
  {
    name: 'scan-loaded',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await business.createOrder({status: 'assigned'});
      await dismissAlerts(phone);
      await phone.pressButton('Scan labels');
      await phone.scanCode('ORD-1');
      await phone.waitForText('Ready to go');
    },
  },
  {
    name: 'later-stops',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await createDriverOrders(phone, business);
      await phone.getText('To pick up').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reorder',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await createDriverOrders(phone, business);
      await phone.pressButton('Reorder');
    },
  },
  {
    name: 'home-long-text',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await business.createOrder({
        status: 'out_for_delivery',
        customer_name: 'The Harbourside Conference Centre and Banqueting Rooms',
        address: 'Goods entrance, Unit 14, Old Ropeworks Industrial Estate, Whitby YO21 3DN',
        lines: [{product: await business.createProduct({price_cents: 123_456_789}), qty: 1}],
      });
      await dismissAlerts(phone);
    },
  },
  {
    name: 'delivered-sheet',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await business.createOrder({status: 'out_for_delivery'});
      await phone.pressButton('Delivered');
      await phone.getField('Amount received').fill('20');
      await addProof(phone);
    },
  },
  {
    name: 'delivered-prepaid',
    role: 'driver',
    data: 'empty',
    async steps({phone, business}) {
      await recordPayment(business, await business.createOrder({status: 'out_for_delivery'}), {
        method: 'online',
      });
      await phone.waitForText('Nothing to collect');
      await phone.pressButton('Delivered');
    },
  },
  {
    name: 'delivered-by-manager',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await openOrder(phone, await business.createOrder({status: 'out_for_delivery'}));
      await phone.pressButton('Delivered');
    },
  },
  ...[false, true].map(isEnlarged => ({
    name: isEnlarged ? 'proof-enlarged' : 'proof',
    role: 'admin' as const,
    data: 'empty' as const,
    async steps({phone, business}: {phone: Phone; business: TestBusiness}) {
      await openOrder(phone, await business.createOrder({status: 'out_for_delivery'}));
      await phone.pressButton('Delivered');
      await addProof(phone);
      await phone.pressButton('Mark delivered');
      const photo = phone.getButton('View photo');
      await (isEnlarged ? photo.click() : photo.scrollIntoViewIfNeeded());
    },
  })),
]);
