import {screen} from '@testing-library/react-native';
import type {Order} from '../../../domain';
import {buildMember, buildOrder, buildOrderLine, buildProduct} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen, type RenderOptions} from '../../../testing/renderScreen';

const product = buildProduct({stock: 10});

function renderOrder(fields: Partial<Order> = {}, options: RenderOptions = {}) {
  const order = buildOrder({lines: [buildOrderLine(product, {qty: 3})], ...fields});
  return renderScreen('OrderDetail', {
    params: {orderId: order.id},
    orders: [order],
    products: [product],
    ...options,
  });
}

describe('content', () => {
  test('shows the amount due after fees, discount and tax', async () => {
    await renderOrder({delivery_fee_cents: 500, discount_cents: 200, tax_cents: 100});

    expect(screen.root).toHaveTextContent(/Amount due\$34\.00/);
  });

  test('shows a negative amount due as a refund', async () => {
    await renderOrder({status: 'cancelled', paid_cents: 3000, amount_due_cents: -3000});

    expect(screen.root).toHaveTextContent(/Refund due\$30\.00/);
  });

  test('starts the timeline with the latest event', async () => {
    const driver = buildMember({name: 'Van driver'});

    await renderOrder({status: 'assigned', driver_member_id: driver.id}, {members: [driver]});

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Assigned to Van driver/);
  });

  test('renders only the first lines of a long order', async () => {
    await renderOrder({lines: Array.from({length: 592}, () => buildOrderLine(product))});

    expect(screen.getAllByText(product.name)).toHaveLength(8);
  });

  test("dials the customer's number", async () => {
    const {platform} = await renderOrder({customer_phone: '+44 1632 960117'});

    await pressButton('Call customer');

    expect(platform.links.openedUrls).toEqual(['tel:+441632960117']);
  });

  test.each([
    {isOnline: true, expected: "This order isn't available"},
    {isOnline: false, expected: "This order didn't load"},
  ])('explains an uncached order when isOnline is $isOnline', async ({isOnline, expected}) => {
    await renderOrder({}, {orders: [], isOnline});

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  const products = [{...product, stock: 2}];

  test('queues the transition', async () => {
    const {listQueuedPayloads} = await renderOrder({}, {role: 'sales'});

    await pressButton('Confirm');

    expect(listQueuedPayloads()).toMatchObject([{to_status: 'confirmed', version: 1}]);
  });

  test('is not offered to a packer', async () => {
    await renderOrder({}, {role: 'warehouse'});

    expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull();
  });

  test('warns when two lines together exceed the stock', async () => {
    await renderOrder({lines: [6, 6].map(qty => buildOrderLine(product, {qty}))});

    expect(screen.getAllByText('only 10 in stock')).toHaveLength(2);
  });

  test('lets a manager override short stock', async () => {
    const {listQueuedPayloads} = await renderOrder({}, {role: 'manager', products});
    await pressButton('Confirm');

    await pressButton('Confirm anyway');

    expect(listQueuedPayloads()).toMatchObject([{allow_insufficient_stock: true}]);
  });

  test('refers sales staff to a manager for short stock', async () => {
    await renderOrder({}, {role: 'sales', products});

    await pressButton('Confirm');

    expect(screen.getByLabelText('Not enough stock')).not.toHaveTextContent(/Confirm anyway/);
  });

  test('offers no override for an unavailable product', async () => {
    await renderOrder({}, {products: [{...product, available: false}]});

    await pressButton('Confirm');

    expect(screen.getByLabelText('Product unavailable')).not.toHaveTextContent(/Confirm anyway/);
  });
});

describe('cancelling', () => {
  test('queues the transition with its reason', async () => {
    const {listQueuedPayloads} = await renderOrder({status: 'confirmed'});
    await pressButton('More actions');
    await pressButton('Cancel order');
    await fillField('Reason (optional)', 'Ordered twice');

    await pressButton('Cancel order');

    expect(listQueuedPayloads()).toMatchObject([{to_status: 'cancelled', reason: 'Ordered twice'}]);
  });

  test('is not offered to sales staff once packing has started', async () => {
    await renderOrder({status: 'packing'}, {role: 'sales'});

    await pressButton('More actions');

    expect(screen.queryByText('Cancel order')).toBeNull();
  });
});

describe('handing over', () => {
  test('records the tracking number of a carrier order', async () => {
    const {listQueuedPayloads} = await renderOrder({
      status: 'packed',
      fulfilment_method: 'carrier',
    });
    await pressButton('Hand over');
    await fillField('Tracking number (optional)', ' AB123 ');

    await pressButton('Hand over');

    expect(listQueuedPayloads()).toMatchObject([
      {to_status: 'delivered', tracking_number: 'AB123'},
    ]);
  });

  test('takes the amount due for a collection order', async () => {
    const {listQueuedPayloads} = await renderOrder({
      status: 'packed',
      fulfilment_method: 'collection',
    });
    await pressButton('Hand over');
    await pressControl('radio', 'Card');

    await pressButton('Hand over');

    expect(listQueuedPayloads()).toMatchObject([
      {method: 'card', amount_cents: 3000},
      {to_status: 'delivered'},
    ]);
  });

  test('is not offered for a delivery order', async () => {
    await renderOrder({status: 'out_for_delivery'});

    expect(screen.queryByText('Hand over')).toBeNull();
  });
});
