import {expect, type Locator} from '@playwright/test';
import {drawPackage} from '../dev/demo/packageDrawings';
import {rasterizeSvg} from '../server/scripts/rasterizeSvg.ts';
import type {Phone} from './support/phone';

/** A card of the Catalogue, in either layout. */
export function getProductItem(phone: Phone, name: string): Locator {
  return phone.page.getByTestId('product-item').filter({hasText: name});
}

export function getLatestMovement(phone: Phone): Locator {
  return phone.page.getByTestId('stock-movement-0');
}

/** Starts on a tab. */
export async function openProduct(phone: Phone, name: string): Promise<void> {
  await phone.openTab('Catalogue');
  await phone.getField('Name, SKU or barcode').fill(name);
  await expect(phone.page.getByTestId('product-item')).toHaveCount(1);
  await getProductItem(phone, name).getByText(name).click();
  await phone.waitForText('Stock history');
}

/** Reveals the swipe actions of a row of the list layout. */
export async function swipeProductRow(phone: Phone, name: string): Promise<void> {
  const {mouse} = phone.page;
  const row = getProductItem(phone, name);
  await row.hover({position: {x: 230, y: 30}});
  const top = (await row.boundingBox())?.y ?? 0;
  await mouse.down();
  await mouse.move(40, top + 30, {steps: 8});
  await mouse.up();
  await expect(phone.getButton('Restock')).toBeVisible();
}

/** Starts in the product form. */
export async function takeProductPhoto(phone: Phone): Promise<void> {
  const buffer = await rasterizeSvg(drawPackage('jar', '#F0A010'));
  await phone.pressButton('Add a photo');
  await phone.pickFile(phone.getButton('Take a photo'), {
    name: 'jar.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(phone.getButton('Change photo')).toBeVisible();
}
