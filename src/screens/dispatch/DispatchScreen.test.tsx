import {act, screen} from '@testing-library/react-native';
import {addDays, getOrderLabelCode, type Order} from '../../domain';
import {buildMember, buildOrder, flushPromises} from '../../testing';
import {fillField, pressButton, pressControl} from '../../testing/interactions';
import {renderScreen, type RenderOptions} from '../../testing/renderScreen';

const ASSIGN_ROUTE = 'POST /assignments';

const vanDriver = buildMember({name: 'Van driver'});
const courier = buildMember({name: 'Bike courier'});

function renderDispatch(orders: Order[], options: RenderOptions = {}) {
  return renderScreen('Dispatch', {
    role: 'manager',
    members: [vanDriver, courier],
    orders,
    ...options,
  });
}

async function openAssignSheet(): Promise<void> {
  await pressButton('Select all');
  await pressButton(/^Assign driver to/);
}

describe('columns', () => {
  test('omits packed orders that need no driver', async () => {
    await renderDispatch([buildOrder({status: 'packed', fulfilment_method: 'collection'})]);

    expect(screen.getByText('Nothing to assign')).toBeOnTheScreen();
  });

  test('lists overdue, due, undated and later orders in that order', async () => {
    const today = new Date().toISOString().slice(0, 10);
    const dueDates = {D: addDays(today, 1), C: null, B: today, A: addDays(today, -1)};

    await renderDispatch(
      Object.entries(dueDates).map(([name, due_date]) =>
        buildOrder({status: 'packed', customer_name: `Shop ${name}`, due_date}),
      ),
    );

    expect(screen.root).toHaveTextContent(/Shop A.*Shop B.*Shop C.*Shop D/);
  });

  test("counts only today's deliveries", async () => {
    await renderDispatch([
      buildOrder({status: 'delivered'}),
      buildOrder({
        status: 'delivered',
        closed_at: new Date(Date.now() - 2 * 86_400_000).toISOString(),
      }),
    ]);

    expect(screen.getByRole('tab', {name: 'Delivered, 1'})).toBeOnTheScreen();
  });

  test('filters by driver', async () => {
    await renderDispatch(
      [vanDriver, vanDriver, courier].map(({id}) =>
        buildOrder({status: 'assigned', driver_member_id: id}),
      ),
    );
    await pressControl('tab', 'Assigned, 3');

    await pressControl('radio', 'Bike courier');

    expect(screen.getByText('1 still to load')).toBeOnTheScreen();
  });
});

describe('assigning', () => {
  test("shows each driver's load", async () => {
    await renderDispatch([
      buildOrder({status: 'packed'}),
      buildOrder({status: 'assigned', driver_member_id: vanDriver.id}),
      buildOrder({status: 'out_for_delivery', driver_member_id: vanDriver.id}),
    ]);

    await openAssignSheet();

    expect(screen.getByRole('radio', {name: /Van driver/})).toHaveTextContent(
      /1 to load · 1 on the road/,
    );
  });

  test('sends the chosen driver', async () => {
    const order = buildOrder({status: 'packed'});
    const {server} = await renderDispatch([order]);
    server.respond(ASSIGN_ROUTE, {results: [{order_id: order.id, order}]});
    await openAssignSheet();
    await pressControl('radio', /Bike courier/);

    await pressButton('Assign to Bike courier');

    expect(server.listRequests(ASSIGN_ROUTE)).toMatchObject([
      {body: {driver_member_id: courier.id}},
    ]);
  });

  test('gives the reason for an order that was refused', async () => {
    const order = buildOrder({status: 'packed', address: null});
    const {server} = await renderDispatch([order], {members: [vanDriver]});
    server.respond(ASSIGN_ROUTE, {
      results: [{order_id: order.id, error: {code: 'address_required'}}],
    });
    await openAssignSheet();

    await pressButton('Assign to Van driver');

    expect(screen.getByText('Add an address before assigning a driver')).toBeOnTheScreen();
  });

  test('shows many refused orders a page at a time', async () => {
    const orders = Array.from({length: 25}, () => buildOrder({status: 'packed'}));
    const {server} = await renderDispatch(orders, {members: [vanDriver]});
    server.respondWithError(ASSIGN_ROUTE, 'internal_error');
    await openAssignSheet();

    await pressButton('Assign to Van driver');

    expect(screen.getByRole('button', {name: 'Show 5 more'})).toBeOnTheScreen();
  });

  test('reports that it needs a connection while offline', async () => {
    await renderDispatch([buildOrder({status: 'packed'})], {isOnline: false});

    await openAssignSheet();

    expect(screen.getByText('Assigning a driver needs connection')).toBeOnTheScreen();
  });

  test('offers an Admin without drivers to invite one', async () => {
    await renderDispatch([buildOrder({status: 'packed'})], {role: 'admin', members: []});

    await openAssignSheet();

    expect(screen.getByRole('button', {name: 'Invite a driver'})).toBeOnTheScreen();
  });

  test('queues a missing address', async () => {
    const {listQueuedPayloads} = await renderDispatch([
      buildOrder({status: 'packed', address: null}),
    ]);
    await pressButton('Add an address to assign');
    await fillField('Address', ' 5 Chapel Street ');

    await pressButton('Save address');

    expect(listQueuedPayloads()).toMatchObject([
      {type: 'order.update', address: '5 Chapel Street'},
    ]);
  });

  test.each([
    ['packed', 'Selected'],
    ['packing', 'It is marked Packing'],
  ] as const)('answers the label of a %s order with "%s"', async (status, expected) => {
    const order = buildOrder({status});
    const {platform} = await renderDispatch([order]);
    await pressButton('Scan labels');

    act(() => platform.camera.showOnce(getOrderLabelCode(order)));
    await act(flushPromises);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test("records cash against the driver when a manager finishes the driver's delivery", async () => {
  const {listQueuedPayloads} = await renderDispatch([
    buildOrder({status: 'out_for_delivery', driver_member_id: courier.id}),
  ]);
  await pressControl('tab', 'Out, 1');
  await pressButton('Delivered');

  await pressButton('Mark delivered');

  expect(listQueuedPayloads()).toMatchObject([
    {holder_member_id: courier.id},
    {type: 'order.proof'},
    {to_status: 'delivered'},
  ]);
});
