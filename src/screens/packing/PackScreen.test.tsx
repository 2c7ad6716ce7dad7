import {act, screen} from '@testing-library/react-native';
import type {Order} from '../../domain';
import {buildMember, buildOrderLine, buildStatusEvent, flushPromises} from '../../testing';
import {pressButton} from '../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../testing/renderScreen';
import {buildPackingOrder, honey, renderPackScreen, tea} from './testing/renderPackScreen';

const order = buildPackingOrder({lines: [buildOrderLine(honey, {qty: 3, packed_qty: 2})]});
const cancelledOrder: Order = {...order, status: 'cancelled', needs_unpacking: true};

function publishOrder({server}: RenderedApp, changes: Partial<Order>): Promise<void> {
  return act(async () => {
    server.publishRecords({orders: [{...order, ...changes}]});
    await flushPromises();
  });
}

describe('a change from another phone', () => {
  it('sounds an alert and lists what to put back when the order is cancelled', async () => {
    const app = await renderPackScreen(order);

    await publishOrder(app, cancelledOrder);

    expect(screen.getByText(/^Put back the 2 items/)).toBeOnTheScreen();
    expect(app.platform.feedback.playedSounds).toEqual(['alert']);
  });

  it('shows a notice and the new total when a line is added', async () => {
    const app = await renderPackScreen(order);

    await publishOrder(app, {lines: [...order.lines, buildOrderLine(tea)]});

    expect(screen.getByText(/just edited/)).toBeOnTheScreen();
    expect(screen.getByText('2 of 4 packed')).toBeOnTheScreen();
  });

  it("shows no notice for another packer's scan", async () => {
    const app = await renderPackScreen(order);

    await publishOrder(app, {lines: order.lines.map(line => ({...line, packed_qty: 3}))});

    expect(screen.getByText('3 of 3 packed')).toBeOnTheScreen();
    expect(screen.queryByText(/just edited/)).toBeNull();
  });

  it('names the member who finished the order', async () => {
    const packer = buildMember({name: 'Second packer'});
    const app = await renderPackScreen(order, {members: [packer]});

    await publishOrder(app, {
      status: 'packed',
      events: [buildStatusEvent({to_status: 'packed', member_id: packer.id})],
    });

    expect(screen.getByText('Packed by Second packer')).toBeOnTheScreen();
  });
});

describe('access', () => {
  it('is refused to sales staff', async () => {
    await renderPackScreen(order, {role: 'sales'});

    expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
  });

  it('explains that a new order must be confirmed first', async () => {
    await renderPackScreen(buildPackingOrder({status: 'new'}));

    expect(screen.getByText('Not confirmed yet')).toBeOnTheScreen();
  });

  it('starts packing from Order detail', async () => {
    const {navigation, listQueuedPayloads} = await renderScreen('OrderDetail', {
      params: {orderId: order.id},
      orders: [{...order, status: 'confirmed'}],
    });

    await pressButton('Start packing');

    expect(listQueuedPayloads()).toMatchObject([{to_status: 'packing'}]);
    expect(navigation.getCurrentRoute()?.name).toBe('Pack');
  });

  it('unpacks a cancelled parcel from Home', async () => {
    const {listQueuedPayloads} = await renderScreen('Home', {
      role: 'warehouse',
      orders: [cancelledOrder],
    });
    await pressButton(/2 items to put back/);

    await pressButton('Back on the shelf');

    expect(listQueuedPayloads()).toEqual([{type: 'order.unpack', order_id: order.id}]);
  });
});
