import {getOrderCard} from './orderSteps';
import {expect, getDaysAgo, test} from './support';

const ANY_ORDER_CARD = /^#\d+ /;

test('combines the status, channel and date filters', async ({business, openPhone}) => {
  const expectedOrder = await business.createOrder({status: 'confirmed', channel: 'web'});
  await business.createOrder({status: 'new', channel: 'web'});
  await business.createOrder({status: 'confirmed', channel: 'phone'});
  await business.createOrder({status: 'confirmed', channel: 'web', at: getDaysAgo(20)});
  const phone = await openPhone('admin');
  await phone.pressButton('3 Confirmed');
  await phone.pressButton('Filters');
  await phone.selectOption('Web', {exact: true});
  await phone.selectOption('Last 7 days', {exact: true});

  await phone.pressButton('Show orders');

  await expect(phone.getButton(ANY_ORDER_CARD)).toHaveText([
    new RegExp(`^#${expectedOrder.number}`),
  ]);
});

test('finds and opens an order that is older than the cache', async ({business, openPhone}) => {
  await business.createOrder();
  const order = await business.createOrder({
    status: 'cancelled',
    customer_name: 'Quayside Gym',
    customer_phone: '01632 960117',
    at: getDaysAgo(40),
  });
  const phone = await openPhone('admin');
  await phone.openTab('Orders');
  await phone.getField('Number, name or phone').fill('960117');
  await expect(phone.getButton(ANY_ORDER_CARD)).toHaveCount(1);

  await getOrderCard(phone, order).click();

  await expect(phone.page.getByTestId('order-summary')).toContainText('Quayside Gym');
});

test('the Unpaid filter includes older orders', async ({business, openPhone}) => {
  const at = getDaysAgo(40);
  await business.createOrder({status: 'cancelled', at});
  await business.createOrder({status: 'delivered', fulfilment_method: 'collection', at});
  const phone = await openPhone('admin');
  await phone.openTab('Orders');
  await phone.pressButton('Filters');
  await phone.page.getByRole('switch', {name: 'Unpaid'}).click();

  await phone.pressButton('Show orders');

  await expect(phone.getButton(ANY_ORDER_CARD)).toHaveText([/Delivered.*Unpaid/]);
});

test('loads further pages of history while scrolling', async ({business, openPhone}) => {
  const lines = [{product: await business.createProduct({stock: 100}), qty: 1}];
  const oldestOrder = await business.createOrder({status: 'cancelled', lines, at: getDaysAgo(90)});
  await Promise.all(
    Array.from({length: 55}, () =>
      business.createOrder({status: 'cancelled', lines, at: getDaysAgo(40)}),
    ),
  );
  const phone = await openPhone('admin');
  await phone.openTab('Orders');
  await phone.getButton(ANY_ORDER_CARD).first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 10_000);
    await expect(getOrderCard(phone, oldestOrder)).toBeVisible({timeout: 500});
  }).toPass();
});
