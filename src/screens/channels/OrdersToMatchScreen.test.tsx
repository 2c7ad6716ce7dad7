import {screen} from '@testing-library/react-native';

import type {OrdersToMatch} from '../../services/generatedApi';
import {buildProduct} from '../../testing';
import {pressButton, pressControl} from '../../testing/interactions';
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
    await pressControl('radio', /Wildflower honey/);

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
