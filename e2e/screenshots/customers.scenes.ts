import {defineScenes} from '../support';
import type {Phone} from '../support/phone';
import {createLargeSales} from './reportData';

async function openCustomers(phone: Phone, expectedText: string | RegExp): Promise<void> {
  await phone.openDrawerItem('Customers');
  await phone.waitForText(expectedText);
}

async function openOwingCustomer(phone: Phone): Promise<void> {
  await phone.openDrawerItem('Customers');
  await phone
    .getButton(/\d{3} .*Owes/)
    .first()
    .click();
  await phone.waitForText('Spent');
}

defineScenes('customers', [
  {name: 'list', role: 'sales', steps: ({phone}) => openCustomers(phone, /^Owes/)},
  {
    name: 'list-empty',
    role: 'admin',
    data: 'empty',
    steps: ({phone}) => openCustomers(phone, 'No customers yet'),
  },
  {
    name: 'list-no-match',
    role: 'admin',
    data: 'empty',
    async steps({phone}) {
      await phone.openDrawerItem('Customers');
      await phone.getField('Name or phone').fill('zebra');
      await phone.waitForText('No matching customers');
    },
  },
  {
    name: 'list-offline',
    role: 'sales',
    async steps({phone}) {
      await phone.setOnline(false);
      await openCustomers(phone, /recent customers only/);
    },
  },
  {
    name: 'list-large-amounts',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await createLargeSales(business);
      await openCustomers(phone, /^Owes/);
    },
  },
  {name: 'detail', role: 'sales', steps: ({phone}) => openOwingCustomer(phone)},
  {
    name: 'detail-offline',
    role: 'sales',
    async steps({phone}) {
      await openOwingCustomer(phone);
      await phone.setOnline(false);
      await phone.waitForText(/^Totals will load/);
    },
  },
  {
    name: 'detail-large-amounts',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await createLargeSales(business);
      await openOwingCustomer(phone);
    },
  },
  {
    name: 'suggestions',
    role: 'sales',
    async steps({phone}) {
      await phone.pressButton('New order');
      await phone.getField('Customer name').fill('er');
      await phone.getButton(/^Use /).first().waitFor();
    },
  },
]);
