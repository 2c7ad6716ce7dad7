import './testing/hermesGlobals';
import './testing/nativeModules';
import '../../../index';
import {act, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {name as appName} from '../../../app.json';
import {encodeLayout} from '../../printing/encodeLayout';
import {layoutDocument} from '../../printing/layout/layoutDocument';
import {DEFAULT_PRINT_FORMAT} from '../../printing/printerConfig';
import {queueChange} from '../../sync';
import {buildProduct} from '../../testing';
import {renderScreen} from '../../testing/renderScreen';

jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: {registerComponent: jest.fn()},
}));

// Metro follows the package's `browser` field. Jest would load the Node transports.
jest.mock('socket.io-client', () => require('socket.io-client/dist/socket.io.js'));

// Only the fake printer's parser uses this package, and it needs TextDecoder on import.
jest.mock('iconv-lite', () => ({}));

const componentProviders = new Map(
  jest.mocked(AppRegistry.registerComponent).mock.calls.map(([name, provider]) => [name, provider]),
);

describe('without the globals that Hermes lacks', () => {
  test('starts on the native adapters and shows Sign in', async () => {
    const Root = componentProviders.get(appName)!();

    render(<Root />);

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  });

  test('queues an order and lists it with its total', async () => {
    const product = buildProduct();
    const {store} = await renderScreen('Orders', {products: [product]});
    const line = {id: createUuid(), product_id: product.id, qty: 2, unit_price_cents: 61725};

    await act(() =>
      store.dispatch(
        queueChange({
          type: 'order.create',
          order_id: createUuid(),
          channel: 'phone',
          customer_name: 'Corner Café',
          lines: [line],
        }),
      ),
    );

    expect(await screen.findByRole('button', {name: /Corner Café/})).toHaveTextContent(/1,234\.50/);
  });

  test('encodes a print job', () => {
    const layout = layoutDocument([{type: 'text', text: 'Riverside Bakery'}], DEFAULT_PRINT_FORMAT);

    const bytes = [...encodeLayout(layout)].flatMap(segment => [...segment]);

    expect(String.fromCharCode(...bytes)).toContain('Riverside Bakery');
  });
});
