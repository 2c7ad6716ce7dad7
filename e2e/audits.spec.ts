import {getLatestMovement, openProduct} from './catalogueSteps';
import {applyAudit, createAudit} from './stockroomSteps';
import {expect, test} from './support';

test('acceptance 11: applying a count of 4 against 5 writes an audit movement of -1', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 5, low_stock_threshold: 5});
  const phone = await openPhone('warehouse');
  await phone.openDrawerItem('Stock audits');
  await phone.pressButton('Start audit');
  for (const counted of [1, 2, 3, 4]) {
    await phone.scanCode(product.barcode);
    await phone.waitForText(`${counted} counted`);
  }

  await applyAudit(phone);

  await phone.pressButton('Done');
  await phone.waitForText('1 product · 1 difference');
  await phone.pressButton('Back');
  await phone.waitForText('4 left');
  await openProduct(phone, product.name);
  await expect(getLatestMovement(phone)).toHaveText(/Stock audit.*\d:\d\d−1Stock 4$/);
});

test('counts from two phones add up, although one was offline', async ({business, openPhone}) => {
  const product = await business.createProduct({stock: 10});
  await createAudit(business);
  const onlinePhone = await openPhone('manager');
  const offlinePhone = await openPhone('warehouse');
  await offlinePhone.setOnline(false);
  await onlinePhone.pressButton('Continue counting');
  await offlinePhone.pressButton('Continue counting');

  await onlinePhone.scanCode(product.barcode);
  await offlinePhone.scanCode(product.barcode);
  await offlinePhone.pressButton('Enter quantity');
  await offlinePhone.getField('Counted').fill('6');
  await offlinePhone.pressButton('Save count');
  await offlinePhone.waitForText('6 items counted');
  await offlinePhone.setOnline(true);
  await onlinePhone.waitForText('7 items counted');
  await applyAudit(onlinePhone);

  await offlinePhone.waitForText('Audit applied');
  expect(await business.getProduct(product.id)).toMatchObject({stock: 7});
});

test('a count that arrives after the audit was applied is rejected visibly', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 10});
  const auditId = await createAudit(business, [[product, 10]]);
  const phone = await openPhone('warehouse');
  await phone.setOnline(false);
  await phone.pressButton('Continue counting');
  await phone.scanCode(product.barcode);
  await phone.waitForText('11 counted');
  await business.sendChanges([{type: 'audit.apply', audit_id: auditId}]);

  await phone.setOnline(true);

  await phone.waitForText(/This audit has already been closed/);
  expect(await business.getProduct(product.id)).toMatchObject({stock: 10});
});

test('a product adjusted after its count is skipped, and its recount is applied', async ({
  business,
  openPhone,
}) => {
  const product = await business.createProduct({stock: 10});
  await createAudit(business, [[product, 14]]);
  const phone = await openPhone('warehouse');
  await business.sendChanges([
    {type: 'stock.adjust', product_id: product.id, delta: 5, reason: 'received'},
  ]);
  await phone.pressButton('Continue counting');
  await applyAudit(phone);
  await phone.waitForText('1 product skipped');
  expect(await business.getProduct(product.id)).toMatchObject({stock: 15});

  await phone.pressButton('Recount 1 product');
  await phone.pressButton(/To count$/);
  await phone.getField('Counted').fill('14');
  await phone.pressButton('Save count');
  await applyAudit(phone);

  expect(await business.getProduct(product.id)).toMatchObject({stock: 14});
});

test('counting the remaining products as zero empties only those', async ({
  business,
  openPhone,
}) => {
  const countedProduct = await business.createProduct({stock: 5});
  const uncountedProduct = await business.createProduct({stock: 8});
  await createAudit(business, [[countedProduct, 5]]);
  const phone = await openPhone('warehouse');
  await phone.pressButton('Continue counting');
  await phone.pressButton('Summary');
  await phone.selectOption(/^Not counted/);
  await phone.pressButton('Count these as zero');
  await phone.pressButton('Count as zero');
  await phone.pressButton('Apply 1 change');

  await phone.pressButton('Apply audit');

  await phone.waitForText('Audit applied');
  expect(await business.getProduct(countedProduct.id)).toMatchObject({stock: 5});
  expect(await business.getProduct(uncountedProduct.id)).toMatchObject({stock: 0});
});
