import {fireEvent, screen} from '@testing-library/react-native';

import type {OrdersToMatch} from '../../services/generatedApi';
import {buildOrder, buildProduct} from '../../testing';
import {pressButton} from '../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../testing/renderScreen';

const HONEY = buildProduct({name: 'Wildflower honey'});
const EMPTY_LIST: OrdersToMatch = {order_count: 0, product_count: 0, orders: [], products: []};
const LIST: OrdersToMatch = {
  order_count: 1,
  product_count: 1,
  orders: [
    {id: 'waiting-1', external_number: '501', customer_name: 'Corner Café', unmatched_count: 1},
  ],
  products: [
    {match_key: 'name:raw honey', sku: null, name: 'Raw honey', price_cents: 900, order_count: 1},
  ],
};

function renderList(): Promise<RenderedApp> {
  return renderScreen('OrdersToMatch', {
    products: [buildProduct({name: 'Apple juice'}), HONEY],
    setUpServer(server) {
      server.respond('GET /orders-to-match', LIST);
      server.respond('POST /orders-to-match/:action', EMPTY_LIST);
    },
  });
}

describe('OrdersToMatchScreen', () => {
  it('offers the most similar product first', async () => {
    await renderList();

    await pressButton('Pick product: Raw honey');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Wildflower honey/);
  });

  it('matches the picked product', async () => {
    const {server} = await renderList();
    await pressButton('Pick product: Raw honey');
    fireEvent.press(screen.getByRole('radio', {name: /Wildflower honey/}));

    await pressButton('Match');

    expect(server.listRequests('POST /orders-to-match/matches')).toMatchObject([
      {body: {match_key: 'name:raw honey', product_id: HONEY.id}},
    ]);
  });

  it('empties the list once the last product is created', async () => {
    await renderList();

    await pressButton('Create new: Raw honey');

    expect(await screen.findByText('Everything is matched')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('opens the orders to match', async () => {
    const {navigation} = await renderScreen('Home', {
      role: 'manager',
      setUpServer: server => server.respond('GET /orders-to-match/count', {order_count: 2}),
    });

    await pressButton(/2 orders have unknown products/);

    expect(navigation.getCurrentRoute()?.name).toBe('OrdersToMatch');
  });

  it('opens an order that a store changed too late', async () => {
    const order = buildOrder({status: 'packed', alert: 'The store cancelled this order.'});
    const {navigation} = await renderScreen('Home', {role: 'manager', orders: [order]});

    await pressButton(/The store cancelled this order/);

    expect(navigation.getCurrentRoute()?.params).toEqual({orderId: order.id});
  });
});
