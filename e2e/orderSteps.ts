import type {Locator} from '@playwright/test';
import type {Order} from '../src/domain';
import type {Phone} from './support/phone';

export function getOrderCard(phone: Phone, order: Order): Locator {
  return phone.getButton(new RegExp(`^#${order.number} `));
}

export async function openOrder(phone: Phone, order: Order): Promise<void> {
  await phone.openTab('Orders');
  await getOrderCard(phone, order).click();
  await phone.waitForText('Timeline');
}

export async function pressOrderMenuItem(phone: Phone, label: string): Promise<void> {
  await phone.pressButton('More actions');
  await phone.pressButton(label);
}

/** Adds one unit to the open order form, in two taps. */
export async function addProduct(phone: Phone, name: string): Promise<void> {
  await phone.pressButton('Add a product');
  await phone.pressButton(new RegExp(`^${name}`));
}
