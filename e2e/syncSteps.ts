import type {Order} from '../src/domain';
import {addProduct, openOrder, pressOrderMenuItem} from './orderSteps';
import type {TestBusiness} from './support';
import type {Phone} from './support/phone';

export function openSyncScreen(phone: Phone): Promise<void> {
  return phone.pressButton(/^Sync: /);
}

/** Ends on the new order's detail screen. */
export async function enterOrder(
  phone: Phone,
  customerName: string,
  productName: string,
): Promise<void> {
  await phone.pressButton('New order');
  await phone.getField('Customer name').fill(customerName);
  await addProduct(phone, productName);
  await phone.pressButton('Save');
  await phone.waitForText('Timeline');
}

/** Edits an order's address offline while another device edits it too. Leaves the phone offline. */
export async function prepareAddressConflict(phone: Phone, business: TestBusiness): Promise<Order> {
  const order = await business.createOrder();
  await openOrder(phone, order);
  await phone.setOnline(false);
  await pressOrderMenuItem(phone, 'Edit order');
  await phone.getField('Address').fill('33 Market Square');
  await phone.pressButton('Save changes');
  await phone.waitForText('Timeline');
  await business.sendChanges([
    {type: 'order.update', order_id: order.id, version: order.version, address: '31 Market Square'},
  ]);
  return order;
}
