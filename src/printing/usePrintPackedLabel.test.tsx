import {act, screen} from '@testing-library/react-native';
import {Button} from '../components';
import {signOut} from '../features/session';
import {pressButton} from '../testing/interactions';
import {renderWithProviders} from '../testing/renderScreen';
import {setPrintLabelWhenPacked} from './printerSettingsSlice';
import {createPrinterTestStore} from './testing/createPrinterTestStore';
import {buildSampleOrder} from './testing/sampleOrder';
import {getPrintedTexts} from './testing/testPrinter';
import {usePrintPackedLabel} from './usePrintPackedLabel';

function MarkPackedButton({orderId}: {orderId: string}) {
  const printPackedLabel = usePrintPackedLabel();
  return <Button label="Mark packed" onPress={() => printPackedLabel(orderId)} />;
}

async function renderButton({isEnabled = true, order = buildSampleOrder()} = {}) {
  const testStore = await createPrinterTestStore({orders: [order]});
  testStore.store.dispatch(setPrintLabelWhenPacked(isEnabled));
  return renderWithProviders(<MarkPackedButton orderId={order.id} />, {testStore});
}

async function renderWithFailedLabel() {
  const app = await renderButton();
  app.platform.printer.setState({isPoweredOn: false});
  await pressButton('Mark packed');
  app.platform.printer.setState({isPoweredOn: true});
  return app;
}

it('prints the label when the setting is on', async () => {
  const {platform} = await renderButton();

  await pressButton('Mark packed');

  await screen.findByText('Label #1047 sent to the printer');
  expect(getPrintedTexts(platform)).toEqual([expect.stringContaining('DELIVER TO')]);
});

it('does not connect when the setting is off', async () => {
  const {platform} = await renderButton({isEnabled: false});

  await pressButton('Mark packed');

  expect(platform.printer.getState().connectedDeviceId).toBeNull();
});

it('warns when the label lost characters', async () => {
  await renderButton({order: buildSampleOrder({customer_name: '茶'})});

  await pressButton('Mark packed');

  expect(await screen.findByText(/some letters could not be printed/)).toBeOnTheScreen();
});

it('offers Retry in a toast when the label was not sent', async () => {
  await renderWithFailedLabel();

  await pressButton('Retry');

  expect(await screen.findByText('Label #1047 sent to the printer')).toBeOnTheScreen();
});

it('discards a failed label at sign-out', async () => {
  const {platform, store} = await renderWithFailedLabel();
  await act(() => store.dispatch(signOut()));

  await pressButton('Retry');

  expect(platform.printer.getState().connectedDeviceId).toBeNull();
});
