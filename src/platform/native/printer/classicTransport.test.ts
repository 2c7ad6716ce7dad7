import {AppState, NativeModules, Platform} from 'react-native';
import type {BluetoothNativeDevice, BluetoothNativeModule} from 'react-native-bluetooth-classic';
import {createClassicTransport} from './classicTransport';
import {CONNECT_TIMEOUT_MS} from './nativeCall';
import {createPendingPromise, getRejectionCode} from './testing/promises';

jest.mock('react-native-bluetooth-classic', () => {
  jest.requireActual('react-native').NativeModules.RNBluetoothClassic = {};
  return jest.requireActual('react-native-bluetooth-classic');
});

const ADDRESS = '02:00:00:00:00:58';
const OTHER_ADDRESS = '02:00:00:00:00:80';
const nativeModule: jest.Mocked<BluetoothNativeModule> = NativeModules.RNBluetoothClassic;
const transport = createClassicTransport();

function createDevice(fields: Partial<BluetoothNativeDevice> = {}): BluetoothNativeDevice {
  return {
    id: ADDRESS,
    address: ADDRESS,
    name: 'POS-58',
    bonded: false,
    type: 'DUAL',
    rssi: -50,
    extra: new Map(),
    ...fields,
  };
}

function createNativeError(code: string): Error {
  return Object.assign(new Error(code), {code});
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  Object.assign(nativeModule, {
    isBluetoothAvailable: jest.fn().mockResolvedValue(true),
    isBluetoothEnabled: jest.fn().mockResolvedValue(true),
    requestBluetoothEnabled: jest.fn().mockResolvedValue(true),
    getBondedDevices: jest.fn().mockResolvedValue([]),
    startDiscovery: jest.fn().mockResolvedValue([]),
    cancelDiscovery: jest.fn().mockResolvedValue(true),
    pairDevice: jest.fn().mockResolvedValue(createDevice({bonded: true})),
    connectToDevice: jest.fn().mockResolvedValue(createDevice()),
    writeToDevice: jest.fn().mockResolvedValue(true),
    disconnectFromDevice: jest.fn().mockResolvedValue(true),
  });
});

describe('adapter', () => {
  it('reports off while the adapter is disabled', async () => {
    nativeModule.isBluetoothEnabled.mockResolvedValue(false);

    expect(await transport.getAdapterState()).toBe('off');
  });

  it('reports unsupported on a phone without an adapter', async () => {
    nativeModule.isBluetoothAvailable.mockResolvedValue(false);

    expect(await transport.getAdapterState()).toBe('unsupported');
  });

  it('resolves when the user declines to enable Bluetooth', async () => {
    nativeModule.requestBluetoothEnabled.mockRejectedValue(
      new Error('User did not enable Bluetooth'),
    );

    await expect(transport.requestAdapterEnabled()).resolves.toBeUndefined();
  });

  it('maps BLUETOOTH_NOT_ENABLED to bluetooth_off', async () => {
    nativeModule.cancelDiscovery.mockRejectedValue(createNativeError('BLUETOOTH_NOT_ENABLED'));
    nativeModule.connectToDevice.mockRejectedValue(createNativeError('BLUETOOTH_NOT_ENABLED'));

    expect(await getRejectionCode(transport.connect(ADDRESS))).toBe('bluetooth_off');
  });

  it('ignores a disconnect that is rejected because the adapter is off', async () => {
    nativeModule.disconnectFromDevice.mockRejectedValue(createNativeError('BLUETOOTH_NOT_ENABLED'));

    await expect(transport.disconnect(ADDRESS)).resolves.toBeUndefined();
  });
});

describe('discovery', () => {
  it('reports a duplicated device once and omits LOW_ENERGY devices', async () => {
    const beacon = createDevice({address: OTHER_ADDRESS, type: 'LOW_ENERGY'});
    nativeModule.startDiscovery.mockResolvedValue([createDevice(), createDevice(), beacon]);
    const onDevice = jest.fn();

    await transport.discoverDevices(onDevice);

    expect(onDevice.mock.calls).toEqual([[{id: ADDRESS, name: 'POS-58', isPaired: false}]]);
  });

  it('reports a null name when the library substituted the address', async () => {
    nativeModule.getBondedDevices.mockResolvedValue([createDevice({name: ADDRESS, bonded: true})]);

    expect(await transport.listPairedDevices()).toEqual([
      {id: ADDRESS, name: null, isPaired: true},
    ]);
  });

  it('fails when a discovery is already running', async () => {
    nativeModule.startDiscovery.mockRejectedValue(createNativeError('BLUETOOTH_IN_DISCOVERY'));

    expect(await getRejectionCode(transport.discoverDevices(jest.fn()))).toBe('discovery_failed');
  });

  it('times out when startDiscovery never settles', async () => {
    nativeModule.startDiscovery.mockReturnValue(createPendingPromise());

    expect(await getRejectionCode(transport.discoverDevices(jest.fn()))).toBe('discovery_failed');
  });

  it('fails at once when the activity pauses', async () => {
    nativeModule.startDiscovery.mockReturnValue(createPendingPromise());
    const discovery = transport.discoverDevices(jest.fn());

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

    await expect(discovery).rejects.toMatchObject({code: 'discovery_failed'});
  });

  it('resolves at once when cancelled', async () => {
    nativeModule.startDiscovery.mockReturnValue(createPendingPromise());
    const discovery = transport.discoverDevices(jest.fn());

    await transport.cancelDiscovery();

    await expect(discovery).resolves.toBeUndefined();
  });
});

describe('pairing', () => {
  it('bonds with a new device', async () => {
    await transport.pairDevice(ADDRESS);

    expect(nativeModule.pairDevice).toHaveBeenCalledWith(ADDRESS);
  });

  it('skips pairDevice for a bonded device', async () => {
    nativeModule.getBondedDevices.mockResolvedValue([createDevice({bonded: true})]);

    await transport.pairDevice(ADDRESS);

    expect(nativeModule.pairDevice).not.toHaveBeenCalled();
  });

  it.each([
    ['an unbonded device', createDevice()],
    ['another device', createDevice({address: OTHER_ADDRESS, bonded: true})],
  ])('fails when pairDevice resolves with %s', async (_name, device) => {
    nativeModule.pairDevice.mockResolvedValue(device);

    expect(await getRejectionCode(transport.pairDevice(ADDRESS))).toBe('pairing_failed');
  });

  it('times out when no bond event arrives', async () => {
    nativeModule.pairDevice.mockReturnValue(createPendingPromise());

    expect(await getRejectionCode(transport.pairDevice(ADDRESS))).toBe('pairing_failed');
  });
});

describe('connection', () => {
  it('cancels discovery, which would slow the connection', async () => {
    await transport.connect(ADDRESS);

    expect(nativeModule.cancelDiscovery).toHaveBeenCalledTimes(1);
  });

  it('connects without options, and retries once with an insecure socket', async () => {
    nativeModule.connectToDevice.mockRejectedValueOnce(createNativeError('CONNECTION_FAILED'));

    await transport.connect(ADDRESS);

    expect(nativeModule.connectToDevice.mock.calls).toEqual([
      [ADDRESS, {}],
      [ADDRESS, {SECURE_SOCKET: false}],
    ]);
  });

  it('fails when the attempt times out and its retry gets ALREADY_CONNECTING', async () => {
    nativeModule.connectToDevice
      .mockReturnValueOnce(createPendingPromise())
      .mockRejectedValue(createNativeError('ALREADY_CONNECTING'));

    expect(await getRejectionCode(transport.connect(ADDRESS))).toBe('connection_failed');
  });

  it('closes a socket that opens after the timeout', async () => {
    nativeModule.connectToDevice
      .mockReturnValueOnce(
        new Promise(resolve => setTimeout(() => resolve(createDevice()), 2 * CONNECT_TIMEOUT_MS)),
      )
      .mockRejectedValue(createNativeError('ALREADY_CONNECTING'));

    await getRejectionCode(transport.connect(ADDRESS));

    expect(nativeModule.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
  });
});

describe('writing', () => {
  it('passes bytes above 0x7F to the native module unchanged', async () => {
    await transport.writeChunk(ADDRESS, Uint8Array.of(0x00, 0x82, 0xd5));

    expect(nativeModule.writeToDevice).toHaveBeenCalledWith(ADDRESS, 'AILV');
  });

  it.each(['WRITE_FAILED', 'NOT_CURRENTLY_CONNECTED'])('maps %s to write_failed', async code => {
    nativeModule.writeToDevice.mockRejectedValue(createNativeError(code));

    expect(await getRejectionCode(transport.writeChunk(ADDRESS, Uint8Array.of(1)))).toBe(
      'write_failed',
    );
  });

  it('times out when the socket stops accepting bytes', async () => {
    nativeModule.writeToDevice.mockReturnValue(createPendingPromise());

    expect(await getRejectionCode(transport.writeChunk(ADDRESS, Uint8Array.of(1)))).toBe(
      'write_failed',
    );
  });
});
