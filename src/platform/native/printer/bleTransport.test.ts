import {DeviceEventEmitter, NativeModules} from 'react-native';
import type {Characteristic} from 'react-native-ble-manager';
import type {PrinterTransport} from '../../printer';
import {createBleTransport} from './bleTransport';
import {getRejectionCode} from './testing/promises';

jest.mock('react-native-ble-manager', () => {
  jest.requireActual('react-native').NativeModules.BleManager = {};
  return jest.requireActual('react-native-ble-manager');
});

const PERIPHERAL_ID = '6f1c2f0e-8a55-4c57-9d0b-3a4f5e6d7c8b';
const PRINT_CHARACTERISTIC: Characteristic = {
  service: '18f0',
  characteristic: '2af1',
  properties: {Write: 'Write', WriteWithoutResponse: 'WriteWithoutResponse'},
};

let nativeModule: ReturnType<typeof createNativeModule>;
let transport: PrinterTransport;

/** Native methods report through a trailing callback, whose first argument is usually an error. */
function mockCallbackMethod(...result: unknown[]): jest.Mock {
  return jest.fn((...parameters) => parameters.at(-1)(...result));
}

function mockEventMethod(eventName: string): jest.Mock {
  return jest.fn(listener => DeviceEventEmitter.addListener(eventName, listener));
}

function createNativeModule() {
  return {
    start: mockCallbackMethod(),
    checkState: mockCallbackMethod('on'),
    scan: mockCallbackMethod(),
    connect: mockCallbackMethod(),
    disconnect: mockCallbackMethod(),
    retrieveServices: mockCallbackMethod(null, {characteristics: [PRINT_CHARACTERISTIC]}),
    write: mockCallbackMethod(),
    writeWithoutResponse: mockCallbackMethod(),
    onDidUpdateState: mockEventMethod('didUpdateState'),
    onDisconnectPeripheral: mockEventMethod('disconnectPeripheral'),
    onDiscoverPeripheral: mockEventMethod('discoverPeripheral'),
    onStopScan: mockEventMethod('stopScan'),
  };
}

function mockCharacteristic(fields: Partial<Characteristic>): void {
  const characteristics = [{...PRINT_CHARACTERISTIC, ...fields}];
  nativeModule.retrieveServices = mockCallbackMethod(null, {characteristics});
}

function writeByte(): Promise<void> {
  return transport.writeChunk(PERIPHERAL_ID, Uint8Array.of(0xd5));
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule = Object.assign(NativeModules.BleManager, createNativeModule());
  transport = createBleTransport();
});

describe('adapter', () => {
  it('does not start the manager before the first use', () => {
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  it('starts the manager once', async () => {
    await Promise.all([transport.getAdapterState(), transport.getAdapterState()]);

    expect(nativeModule.start).toHaveBeenCalledTimes(1);
  });

  it('fails when start reports a missing usage description', async () => {
    nativeModule.start = mockCallbackMethod('NSBluetoothAlwaysUsageDescription is not set');

    expect(await getRejectionCode(transport.getAdapterState())).toBe('bluetooth_unsupported');
  });

  it.each(['on', 'off', 'unauthorized', 'unsupported'])(
    'waits for the state event %s',
    async state => {
      nativeModule.checkState = mockCallbackMethod('unknown');
      const adapterState = transport.getAdapterState();
      await jest.advanceTimersByTimeAsync(500);

      DeviceEventEmitter.emit('didUpdateState', {state});

      expect(await adapterState).toBe(state);
    },
  );

  it('reports off when the state stays unknown', async () => {
    nativeModule.checkState = mockCallbackMethod('unknown');

    const adapterState = transport.getAdapterState();
    await jest.runAllTimersAsync();

    expect(await adapterState).toBe('off');
  });
});

describe('discovery', () => {
  it('scans for a limited duration without a service filter', async () => {
    const discovery = transport.discoverDevices(jest.fn());
    DeviceEventEmitter.emit('stopScan', {status: 10});
    await discovery;

    expect(nativeModule.scan.mock.lastCall[0]).toMatchObject({seconds: 8, serviceUUIDs: []});
  });

  it('reports each named peripheral once', async () => {
    const onDevice = jest.fn();
    const printer = {id: PERIPHERAL_ID, advertising: {localName: 'POS-58'}};
    const discovery = transport.discoverDevices(onDevice);

    for (const peripheral of [printer, printer, {id: 'beacon', advertising: {}}]) {
      DeviceEventEmitter.emit('discoverPeripheral', peripheral);
    }
    DeviceEventEmitter.emit('stopScan', {status: 10});
    await discovery;

    expect(onDevice.mock.calls).toEqual([[{id: PERIPHERAL_ID, name: 'POS-58', isPaired: false}]]);
  });

  it('times out when the scan never stops', async () => {
    expect(await getRejectionCode(transport.discoverDevices(jest.fn()))).toBe('discovery_failed');
  });
});

describe('connection', () => {
  it.each(['connect', 'retrieveServices'] as const)(
    'cancels the request when %s times out',
    async method => {
      nativeModule[method] = jest.fn();

      expect(await getRejectionCode(transport.connect(PERIPHERAL_ID))).toBe('connection_failed');
      expect(nativeModule.disconnect).toHaveBeenCalledTimes(1);
    },
  );

  it('finishes pairing only when the link has closed, so the test page can reconnect', async () => {
    const disconnectDelayMs = 200;
    jest.setSystemTime(0);
    setTimeout(
      () => DeviceEventEmitter.emit('disconnectPeripheral', {peripheral: PERIPHERAL_ID}),
      disconnectDelayMs,
    );

    const pairedAt = transport.pairDevice(PERIPHERAL_ID).then(() => Date.now());
    await jest.runAllTimersAsync();

    expect(await pairedAt).toBe(disconnectDelayMs);
  });

  it('fails when the phone no longer knows the peripheral', async () => {
    nativeModule.connect = mockCallbackMethod('Could not find peripheral');
    nativeModule.disconnect = mockCallbackMethod('Could not find peripheral');

    expect(await getRejectionCode(transport.connect(PERIPHERAL_ID))).toBe('connection_failed');
  });

  it.each([
    ['an unknown service', {service: '180d'}],
    ['a read-only characteristic', {properties: {Read: 'Read'}}],
  ] as const)('refuses to pair with a peripheral that has %s', async (_name, fields) => {
    mockCharacteristic(fields);

    expect(await getRejectionCode(transport.pairDevice(PERIPHERAL_ID))).toBe('unsupported_device');
  });
});

describe('writing', () => {
  it.each([
    ['000018F0-0000-1000-8000-00805F9B34FB', '00002AF1-0000-1000-8000-00805F9B34FB'],
    ['FF00', 'FF02'],
    ['ffe0', 'ffe1'],
    ['E7810A71-73AE-499D-8C15-FAA9AEF0C3F2', 'BEF8D6C9-9C21-4C9E-B632-BD58C1009F9F'],
    ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
  ])('sends acknowledged 20-byte packets to service %s', async (service, characteristic) => {
    mockCharacteristic({service, characteristic});
    await transport.connect(PERIPHERAL_ID);

    await writeByte();

    expect(nativeModule.write).toHaveBeenCalledWith(
      PERIPHERAL_ID,
      service,
      characteristic,
      [0xd5],
      20,
      expect.any(Function),
    );
  });

  it('writes without response when the characteristic lacks Write', async () => {
    mockCharacteristic({properties: {WriteWithoutResponse: 'WriteWithoutResponse'}});
    await transport.connect(PERIPHERAL_ID);

    await writeByte();

    expect(nativeModule.writeWithoutResponse).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['is rejected', mockCallbackMethod('Peripheral did disconnect')],
    ['is never acknowledged', jest.fn()],
  ])('fails when a write %s', async (_name, write) => {
    nativeModule.write = write;
    await transport.connect(PERIPHERAL_ID);

    expect(await getRejectionCode(writeByte())).toBe('write_failed');
  });
});
