import {screen} from '@testing-library/react-native';
import {buildOrder, buildProduct} from '../testing';
import {setFontScale} from '../testing/fontScale';
import {renderScreen} from '../testing/renderScreen';

describe('text at 200% wraps', () => {
  beforeAll(() => setFontScale(2));

  test('for the customer in Pack & verify', async () => {
    const order = buildOrder({status: 'packing'});

    await renderScreen('Pack', {orders: [order], params: {orderId: order.id}});

    expect(screen.getByText(order.customer_name)).toHaveProp('numberOfLines', 2);
  });

  test('for the address on a dispatch card', async () => {
    const order = buildOrder({status: 'packed', address: '14 Mill Lane'});

    await renderScreen('Dispatch', {orders: [order]});

    expect(screen.getByText('14 Mill Lane')).toHaveProp('numberOfLines', 4);
  });

  test('for the customer on an order card', async () => {
    const order = buildOrder();

    await renderScreen('Orders', {orders: [order]});

    expect(screen.getByText(order.customer_name)).toHaveProp('numberOfLines', 4);
  });

  test('for the name on a catalogue tile', async () => {
    const product = buildProduct();

    await renderScreen('Catalogue', {products: [product]});

    expect(screen.getByText(product.name)).toHaveProp('numberOfLines', 4);
  });
});
