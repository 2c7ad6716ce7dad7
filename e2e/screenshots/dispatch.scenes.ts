import {assignToDriver, openColumn} from '../deliverySteps';
import {defineScenes, type Phone} from '../support';

async function openAssignSheet(phone: Phone): Promise<void> {
  await phone.openTab('Dispatch');
  await phone.pressButton('Select all');
  await phone.pressButton(/^Assign driver to/);
}

defineScenes('dispatch', [
  {
    name: 'packed',
    role: 'manager',
    async steps({phone}) {
      await phone.openTab('Dispatch');
      await phone.page.getByRole('checkbox').first().click();
    },
  },
  ...['Assigned', 'Out', 'Delivered', 'Failed'].map(label => ({
    name: label.toLowerCase(),
    role: 'manager' as const,
    steps: ({phone}: {phone: Phone}) => openColumn(phone, label),
  })),
  {name: 'assign', role: 'manager', steps: ({phone}) => openAssignSheet(phone)},
  {
    name: 'assign-offline',
    role: 'manager',
    async steps({phone}) {
      await phone.setOnline(false);
      await openAssignSheet(phone);
      await phone.waitForText('Needs connection');
    },
  },
  {name: 'empty', role: 'admin', data: 'empty', steps: ({phone}) => phone.openTab('Dispatch')},
  {
    name: 'no-drivers',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await business.createOrder({status: 'packed', address: null});
      await openAssignSheet(phone);
    },
  },
  {
    name: 'scan',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await business.createOrder({status: 'packed'});
      await phone.openTab('Dispatch');
      await phone.waitForText('1 to assign');
      await phone.pressButton('Scan labels');
      await phone.scanCode('ORD-1');
      await phone.waitForText('Selected');
    },
  },
  {
    name: 'add-address',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await business.createOrder({status: 'packed', address: null, customer_phone: '01632 960123'});
      await phone.openTab('Dispatch');
      await phone.pressButton('Add an address to assign');
    },
  },
  {
    name: 'assign-result',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await business.getMember('driver');
      await business.createOrder({status: 'packed'});
      await business.createOrder({status: 'packed', customer_name: 'Quayside Gym', address: null});
      await phone.openTab('Dispatch');
      await phone.waitForText('2 to assign');
      await openAssignSheet(phone);
      await assignToDriver(phone, 'Van driver');
      await phone.waitForText('1 order not assigned');
    },
  },
]);
