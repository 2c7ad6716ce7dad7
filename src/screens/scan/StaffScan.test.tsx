import {screen} from '@testing-library/react-native';
import {getOrderLabelCode} from '../../domain';
import {scanWithHardware} from '../../scanning/testing/hardwareScanner';
import {buildOrder, buildProduct} from '../../testing';
import {pressButton, pressControl} from '../../testing/interactions';
import {renderScreen, type RenderedApp, type RenderOptions} from '../../testing/renderScreen';

const UNLINKED_CODE = 'SUPPLIER-77';
const product = buildProduct({name: 'Honey', price_cents: 725, stock: 41, shelf_location: 'C1'});
const order = buildOrder({number: 1047});
const ORDER_ROUTE = {name: 'OrderDetail', params: {orderId: order.id}};

function renderScanTab(options?: RenderOptions): Promise<RenderedApp> {
  return renderScreen('Scan', {products: [product], business: {currency: 'GBP'}, ...options});
}

describe('a product', () => {
  it('shows its price, stock and shelf', async () => {
    await renderScanTab();

    await scanWithHardware(product.sku);

    expect(screen.getAllByText(/^(£7\.25|41|C1)$/)).toHaveLength(3);
  });

  it('opens its detail screen', async () => {
    const {navigation} = await renderScanTab({isOnline: false});
    await scanWithHardware(product.sku);

    await pressButton('View product');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ProductDetail',
      params: {productId: product.id},
    });
  });

  it('is tagged when archived', async () => {
    await renderScanTab({products: [{...product, is_archived: true}]});

    await scanWithHardware(product.sku);

    expect(screen.getByText('Archived')).toBeOnTheScreen();
  });
});

describe('an order label', () => {
  it.each([
    ['number', 'ORD-1047'],
    ['typed number', '#1047'],
    ['reference from before it was numbered', getOrderLabelCode({...order, number: null})],
  ])('opens the cached order by its %s', async (_form, code) => {
    const {navigation} = await renderScanTab({orders: [order], isOnline: false});

    await scanWithHardware(code);

    expect(navigation.getCurrentRoute()).toMatchObject(ORDER_ROUTE);
  });

  it('opens an uncached order from the server', async () => {
    const {navigation, server} = await renderScanTab();
    server.respond('GET /orders', {orders: [buildOrder(), order], next_cursor: null});
    server.respond('GET /orders/:id', {order});

    await scanWithHardware('ORD-1047');

    expect(navigation.getCurrentRoute()).toMatchObject(ORDER_ROUTE);
  });

  it('reports an order that the server does not have', async () => {
    await renderScanTab();

    await scanWithHardware('ORD-1047');

    expect(screen.getByText('Order not found')).toBeOnTheScreen();
  });

  it('asks for a connection when the order is uncached and the phone is offline', async () => {
    await renderScanTab({isOnline: false});

    await scanWithHardware('ORD-1047');

    expect(screen.getByText('Connect to look up #1047.')).toBeOnTheScreen();
  });
});

describe('an unknown code', () => {
  it('shows the product once it is linked', async () => {
    await renderScanTab({role: 'warehouse'});
    await scanWithHardware(UNLINKED_CODE);
    await pressButton('Link to product');
    await pressControl('radio', /Honey/);

    await pressButton('Link code');

    expect(screen.getByText('£7.25')).toBeOnTheScreen();
  });

  it('cannot be linked by sales staff', async () => {
    await renderScanTab({role: 'sales'});

    await scanWithHardware(UNLINKED_CODE);

    expect(screen.getByText('Unknown code')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Link to product'})).toBeNull();
  });
});
