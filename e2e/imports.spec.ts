import {chooseFile} from './importSteps';
import {expect, test} from './support';

test('imports products after their columns are chosen', async ({business, openPhone}) => {
  const phone = await openPhone('admin');
  await chooseFile(phone, 'Products', 'Tuote;Hinta\nEarl Grey;12,50\nHoney;ask');

  await phone.pressButton('Name: no column');
  await phone.selectOption('Tuote');
  await phone.pressButton('Price: no column');
  await phone.selectOption('Hinta');
  await phone.pressButton('Continue');
  await phone.waitForText('Hinta “ask” in row 3 is not a number.');
  await phone.pressButton('Import 1 product');

  await phone.waitForText('Import finished');
  expect(await business.listProducts()).toMatchObject([{name: 'Earl Grey', price_cents: 1250}]);
});

test('imports orders into an empty catalogue and creates their products at once', async ({
  openPhone,
}) => {
  const phone = await openPhone('admin');
  await chooseFile(
    phone,
    'Orders',
    'Customer,Product,Qty,Price\nCorner Café,Tea,2,3.20\nStudio Nine,Jam,1,4.50',
  );

  await phone.pressButton('Continue');
  await phone.pressButton('Import 2 orders');
  await phone.pressButton('Match products');
  await phone.pressButton('Create all as new products');
  await phone.pressButton('Create products');
  await phone.pressButton('Open Orders');

  await expect(phone.getText(/^(Corner Café|Studio Nine)$/)).toHaveCount(2);
});

test('offers an export before a deletion request', async ({business, openPhone}) => {
  await business.createProduct({name: 'Earl Grey'});
  const phone = await openPhone('admin');

  await phone.openDrawerItem('Settings');
  await phone.pressButton(/Request data deletion/);
  await phone.pressButton('Export my data first');
  await phone.pressButton('Share products');

  await expect
    .poll(() => phone.page.evaluate(() => previewPlatform.sharing.sharedFiles[0]?.text))
    .toMatch(/^\uFEFFName,SKU.*\r\nEarl Grey,/);
});
