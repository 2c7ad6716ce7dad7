import {act, screen} from '@testing-library/react-native';

import type {IntakeStatus} from '../../../services/generatedApi';
import {buildOrder, flushPromises} from '../../../testing';
import {pressButton} from '../../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../../testing/renderScreen';

const EMPTY_STATUS: IntakeStatus = {waiting_count: 0, rejected_orders: [], failing_connections: []};

function renderHome(status: Partial<IntakeStatus> = {}): Promise<RenderedApp> {
  return renderScreen('Home', {
    setUpServer(server) {
      server.respond('GET /intake-status', {...EMPTY_STATUS, ...status});
      server.respond('DELETE /rejected-orders/:id', {});
    },
  });
}

describe('IncomingOrdersSection', () => {
  it('opens the orders to match', async () => {
    const {navigation} = await renderHome({waiting_count: 2});

    await pressButton(/2 orders have unknown products/);

    expect(navigation.getCurrentRoute()?.name).toBe('OrdersToMatch');
  });

  it('shows a waiting order on intake:updated', async () => {
    const {server} = await renderHome();
    server.respond('GET /intake-status', {...EMPTY_STATUS, waiting_count: 1});

    await act(async () => {
      server.emitEvent('intake:updated', {});
      await flushPromises();
    });

    expect(await screen.findByText('1 order has unknown products')).toBeOnTheScreen();
  });

  it('dismisses a rejected order', async () => {
    const {server} = await renderHome({
      rejected_orders: [
        {
          id: 'rejected-1',
          connection_name: 'Shop',
          external_number: '727',
          reason: 'It is in EUR.',
        },
      ],
    });
    await pressButton(/Store order 727 not accepted/);

    await pressButton('Mark as handled');

    expect(server.listRequests('DELETE /rejected-orders/rejected-1')).toHaveLength(1);
  });

  it('opens a connection with a wrong secret', async () => {
    const {navigation} = await renderHome({failing_connections: [{id: 'shop-1', name: 'Shop'}]});

    await pressButton(/Shop can't send orders/);

    expect(navigation.getCurrentRoute()?.params).toEqual({connectionId: 'shop-1'});
  });

  it('opens a flagged order', async () => {
    const order = buildOrder({status: 'packed', alert: 'The store cancelled this order.'});
    const {navigation} = await renderScreen('Home', {role: 'manager', orders: [order]});

    await pressButton(/The store cancelled this order/);

    expect(navigation.getCurrentRoute()?.params).toEqual({orderId: order.id});
  });
});
