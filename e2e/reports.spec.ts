import {recordPayment} from './paymentSteps';
import {pairPrinter, readLatestPrintout} from './printerSteps';
import {openReports, openReportScreen} from './reportSteps';
import {expect, getDaysAgo, test} from './support';

test('shows the same sales for today on Home and in Reports', async ({business, openPhone}) => {
  await business.createOrder({status: 'confirmed', discount_cents: 250});
  await business.createOrder({status: 'packed', delivery_fee_cents: 300});
  await business.createOrder({status: 'new'});
  await business.createOrder({status: 'cancelled'});
  await business.createOrder({status: 'confirmed', at: getDaysAgo(2)});
  const phone = await openPhone('admin');

  await phone.pressButton(/^Sales .25\.50/);

  await expect(phone.getButton(/^Sales .25\.50 was/)).toBeVisible();
});

test("opens the orders behind a channel's sales", async ({business, openPhone}) => {
  await business.createOrder({status: 'confirmed', customer_name: 'Mill Inn'});
  await business.createOrder({
    status: 'delivered',
    channel: 'web',
    customer_name: 'Quay Deli',
    at: getDaysAgo(20),
  });
  const phone = await openPhone('admin');
  await openReports(phone, '30 days');

  await phone.pressButton(/^Web/);

  await expect(phone.getButton(/Quay Deli|Mill Inn/)).toHaveText([/Quay Deli/]);
});

test('selects the day nearest to a tap on the chart', async ({business, openPhone}) => {
  await business.createOrder({status: 'confirmed', at: getDaysAgo(5)});
  const phone = await openPhone('admin');
  await openReports(phone);

  await phone.page.getByTestId('sales-chart').click({position: {x: 310, y: 90}});

  await expect(phone.getButton(/^Today .*0 orders/)).toBeVisible();
});

test('loads the report when the connection returns', async ({openPhone}) => {
  const phone = await openPhone('admin');
  await phone.setOnline(false);
  await openReports(phone);
  await phone.waitForText('Needs connection');

  await phone.setOnline(true);

  await expect(phone.getText('No sales in this period')).toBeVisible();
});

test("totals the orders behind the day's payments to the same amount", async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'confirmed'});
  await recordPayment(business, order, {cents: 800});
  await recordPayment(business, order, {cents: -250});
  const phone = await openPhone('admin');
  await openReportScreen(phone, 'Day close');

  await phone.pressButton(/^Payments .*8\.00/);

  await expect(phone.getText(/^1 order · .8\.00/)).toBeVisible();
});

test('prints the day close', async ({business, openPhone}) => {
  const order = await business.createOrder({status: 'confirmed'});
  await recordPayment(business, order);
  await recordPayment(business, order, {cents: -250});
  const phone = await openPhone('admin');
  await pairPrinter(phone);
  await phone.pressButton('Back');
  await openReportScreen(phone, 'Day close');
  await phone.pressButton('Print');
  await expect(phone.getButton('Print day close')).toBeInViewport({ratio: 1});

  await phone.pressButton('Print day close');

  await expect
    .poll(async () => (await readLatestPrintout(phone)).text)
    .toMatch(/NET TAKINGS +[A-Z]{3} 10\.00/);
});

test('shares the reorder list as text', async ({business, openPhone}) => {
  const product = await business.createProduct({name: 'Oat milk', sku: 'OAT', stock: 12});
  await business.createOrder({status: 'confirmed', lines: [{product, qty: 3}]});
  const phone = await openPhone('admin');
  await openReportScreen(phone, 'Reorder list');

  await phone.pressButton('Share list');

  const [text] = await phone.page.evaluate(() => previewPlatform.sharing.sharedTexts);
  expect(text).toContain('33 × Oat milk (OAT) – 3 days left');
});
