import {expect, test} from './support';
import type {Fixtures} from './support/fixtures';

async function openOrderScanner({business, openPhone}: Pick<Fixtures, 'business' | 'openPhone'>) {
  const {barcode} = await business.createProduct({stock: 500});
  const phone = await openPhone('admin');
  await phone.pressButton('New order');
  await phone.pressButton('Scan products');
  await expect(phone.getField('External reader input')).toBeFocused();
  return {barcode, phone};
}

test('counts every one of 100 hardware scans sent without a pause', async ({
  business,
  openPhone,
}) => {
  // 1,400 keystrokes fill the input's buffer, so the run includes a clear().
  test.slow();
  const {barcode, phone} = await openOrderScanner({business, openPhone});

  await phone.page.keyboard.type(`${barcode}\n`.repeat(100));

  await expect(phone.getButton('Done · 100 items')).toBeVisible();
});

test('receives a hardware scan after manual entry has had the focus', async ({
  business,
  openPhone,
}) => {
  const {barcode, phone} = await openOrderScanner({business, openPhone});
  await phone.pressButton('Type a code');
  await phone.pressButton('Use camera');
  await expect(phone.getField('External reader input')).toBeFocused();

  await phone.page.keyboard.type(`${barcode}\n`);

  await expect(phone.getButton('Done · 1 item')).toBeVisible();
});
