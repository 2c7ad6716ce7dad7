import {act, fireEvent, screen} from '@testing-library/react-native';
import {FAKE_PRINTER_80} from '../../../dev/fakes/printer/FakePrinterTransport';
import {selectPrinter} from '../../printing/printerSettingsSlice';
import {
  createPrinterTestStore,
  type PrinterTestOptions,
} from '../../printing/testing/createPrinterTestStore';
import {getPrintedTexts} from '../../printing/testing/testPrinter';
import {pressButton} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

async function renderPrinters(options: PrinterTestOptions = {}) {
  return renderScreen('Printers', {testStore: await createPrinterTestStore(options)});
}

async function printTestPage(): Promise<void> {
  await pressButton('Print test page');
  await screen.findByText('Test page sent to the printer');
}

describe('without a printer', () => {
  const hasPrinter = false;

  async function renderWithBlockedPermission() {
    const testStore = await createPrinterTestStore({hasPrinter});
    testStore.platform.permissions.setStatus('bluetooth', 'blocked');
    return renderScreen('Printers', {testStore});
  }

  it('lists paired devices before discovered ones', async () => {
    await renderPrinters({hasPrinter, printerState: {pairedDeviceIds: [FAKE_PRINTER_80.id]}});

    const names = screen.getAllByText(/^POS-/).map(element => element.props.children);
    expect(names).toEqual(['POS-80', 'POS-58']);
  });

  it('prints a test page after pairing', async () => {
    const {platform} = await renderPrinters({hasPrinter});

    await pressButton('Pair POS-58');

    await screen.findByText('Test page sent to the printer');
    expect(getPrintedTexts(platform)).toEqual([expect.stringContaining('TEST PAGE')]);
  });

  it('stores no printer and suggests the PIN when pairing fails', async () => {
    const {store} = await renderPrinters({hasPrinter, printerState: {isPairingAccepted: false}});

    await pressButton('Pair POS-58');

    expect(screen.getByText(/The PIN is usually 0000 or 1234/)).toBeOnTheScreen();
    expect(selectPrinter(store.getState())).toBeNull();
  });

  it('reports when nothing was found', async () => {
    await renderPrinters({hasPrinter, printerState: {isPoweredOn: false}});

    expect(screen.getByText('No printers found')).toBeOnTheScreen();
  });

  it('reports when a scan failed', async () => {
    const {platform} = await renderPrinters({hasPrinter});
    jest.spyOn(platform.printer, 'discoverDevices').mockRejectedValue(new Error('timeout'));

    await pressButton('Scan again');

    expect(screen.getByText('The scan did not finish')).toBeOnTheScreen();
  });

  it('scans once the user turns Bluetooth on', async () => {
    await renderPrinters({hasPrinter, printerState: {adapterState: 'off'}});

    await pressButton('Turn on Bluetooth');

    expect(await screen.findByText('POS-58')).toBeOnTheScreen();
  });

  it('offers the system settings when the permission is blocked', async () => {
    const {platform} = await renderWithBlockedPermission();

    await pressButton('Open Settings');

    expect(platform.permissions.getOpenSettingsCount()).toBe(1);
  });

  it('scans when the app returns with the permission granted', async () => {
    const {platform} = await renderWithBlockedPermission();

    await act(async () => platform.permissions.setStatus('bluetooth', 'granted'));

    expect(await screen.findByText('POS-58')).toBeOnTheScreen();
  });
});

describe('with a printer', () => {
  it('stores the paper width', async () => {
    const {store} = await renderPrinters();

    fireEvent.press(screen.getByRole('radio', {name: '80 mm paper'}));

    expect(selectPrinter(store.getState())?.width_mm).toBe(80);
  });

  it('prints in the chosen character set', async () => {
    const {platform} = await renderPrinters();
    await pressButton(/Character set/);
    fireEvent.press(screen.getByRole('radio', {name: /Cyrillic/}));

    await printTestPage();

    expect(getPrintedTexts(platform)).toEqual([expect.stringContaining('Пекарня')]);
  });

  it('cuts the paper when the cutter is on', async () => {
    const {platform} = await renderPrinters();
    fireEvent.press(screen.getByRole('switch', {name: 'Cut the paper'}));

    await printTestPage();

    expect(platform.printer.getState().printouts).toMatchObject([{isCut: true}]);
  });

  it('lists a failed job until Retry sends it', async () => {
    const {platform} = await renderPrinters({printerState: {isPoweredOn: false}});
    await pressButton('Print test page');
    platform.printer.setState({isPoweredOn: true});

    await pressButton('Retry');

    await screen.findByText('Test page sent to the printer');
    expect(screen.queryByText('Can’t reach the printer')).toBeNull();
  });

  it('forgets the printer after confirmation', async () => {
    const {store} = await renderPrinters();
    await pressButton(/Forget printer/);

    await pressButton('Forget');

    expect(selectPrinter(store.getState())).toBeNull();
  });
});

it('queues one test page when its button is pressed again during the connection attempt', async () => {
  const {platform} = await renderPrinters();
  jest.spyOn(platform.printer, 'connect').mockReturnValue(new Promise(() => undefined));
  await pressButton('Print test page');

  await pressButton('Print test page');

  expect(screen.getAllByText('Sending: Test page')).toHaveLength(1);
});
