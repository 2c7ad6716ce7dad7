import type {Locator} from '@playwright/test';
import type {Order} from '../src/domain';
import {expect, type Phone} from './support';

const DOORSTEP_SVG = `<svg viewBox="0 0 400 300" width="400" height="300">
  <rect width="400" height="300" fill="#C9B8A3"/><rect x="110" width="180" height="230" fill="#27496D"/>
  <rect x="165" y="60" width="70" height="16" fill="#D9B25F"/><rect y="230" width="400" height="70" fill="#8A8F98"/>
  <rect x="140" y="170" width="120" height="90" fill="#C08A4E"/><rect x="190" y="170" width="20" height="90" fill="#E8D5B0"/>
</svg>`;

export function getParcelCheckbox(phone: Phone, order: Order): Locator {
  return phone.page.getByRole('checkbox', {name: new RegExp(`^#${order.number} `)});
}

export async function openColumn(phone: Phone, label: string): Promise<void> {
  await phone.openTab('Dispatch');
  await phone.openTab(`${label},`);
}

/** Finishes the open assign sheet. */
export async function assignToDriver(phone: Phone, driverName: string): Promise<void> {
  await phone.selectOption(driverName);
  await phone.pressButton(`Assign to ${driverName}`);
}

/** Draws a row of loops on the open signature pad. */
export async function drawSignature({page}: Phone): Promise<void> {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({position: {x: 70, y: 100}});
  const {x, y} = (await pad.boundingBox()) ?? {x: 0, y: 0};
  await page.mouse.down();
  for (let step = 1; step <= 30; step += 1) {
    const angle = step * 0.7;
    await page.mouse.move(
      x + 50 + step * 8 + Math.cos(angle) * 20,
      y + 100 - Math.sin(angle) * (50 - step),
    );
  }
  await page.mouse.up();
}

/** Adds a recipient, a photo and a signature in the open Delivered sheet. */
export async function addProof(phone: Phone): Promise<void> {
  const imagePage = await phone.page.context().newPage();
  await imagePage.setContent(DOORSTEP_SVG);
  const buffer = await imagePage.locator('svg').screenshot({type: 'jpeg'});
  await imagePage.close();

  await phone.getField('Received by (optional)').fill('Receptionist');
  await phone.pressButton('Add photo');
  await phone.pickFile(phone.getButton('Take a photo'), {
    name: 'doorstep.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(phone.getButton('Change photo')).toBeVisible();
  await phone.pressButton('Add signature');
  await drawSignature(phone);
  await phone.pressButton('Done');
  await expect(phone.getButton('Change signature')).toBeVisible();
}
