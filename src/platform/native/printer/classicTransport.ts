import {AppState, type NativeEventSubscription} from 'react-native';
import BluetoothClassic, {
  type BluetoothDevice,
  type StandardOptions,
} from 'react-native-bluetooth-classic';
import {
  PrinterError,
  type BluetoothAdapterState,
  type PrinterDevice,
  type PrinterTransport,
} from '../../printer';
import {
  awaitNativeCall,
  awaitOptionalCall,
  CONNECT_TIMEOUT_MS,
  DISCOVERY_TIMEOUT_MS,
  PROMPT_TIMEOUT_MS,
  QUERY_TIMEOUT_MS,
  WRITE_TIMEOUT_MS,
} from './nativeCall';

// The native module ignores the typed `secureSocket` option and reads this key instead.
const INSECURE_SOCKET_OPTIONS: StandardOptions & {SECURE_SOCKET: boolean} = {SECURE_SOCKET: false};

function convertToPrinterDevices(devices: BluetoothDevice[]): PrinterDevice[] {
  const devicesByAddress = new Map(devices.map(device => [device.address, device]));
  return [...devicesByAddress.values()]
    .filter(device => device.type !== 'LOW_ENERGY')
    .map(({address, name, bonded}) => ({
      id: address,
      // The library substitutes the address for a missing name.
      name: name === address ? null : name,
      isPaired: Boolean(bonded),
    }));
}

async function getAdapterState(): Promise<BluetoothAdapterState> {
  if (!(await BluetoothClassic.isBluetoothAvailable())) {
    return 'unsupported';
  }
  return (await BluetoothClassic.isBluetoothEnabled()) ? 'on' : 'off';
}

async function listPairedDevices(): Promise<PrinterDevice[]> {
  return convertToPrinterDevices(
    await awaitNativeCall(
      BluetoothClassic.getBondedDevices(),
      QUERY_TIMEOUT_MS,
      'discovery_failed',
    ),
  );
}

async function createBond(address: string): Promise<void> {
  // pairDevice waits for a bond event that an already bonded device never produces.
  if ((await listPairedDevices()).some(device => device.id === address)) {
    return;
  }
  const device = await awaitNativeCall(
    BluetoothClassic.pairDevice(address),
    PROMPT_TIMEOUT_MS,
    'pairing_failed',
  );
  // pairDevice also resolves after a failed pairing, and after a bond event of another device.
  if (!device.bonded || device.address !== address) {
    throw new PrinterError('pairing_failed', `device ${address} is not bonded after pairDevice`);
  }
}

async function openSocket(address: string, options?: StandardOptions): Promise<void> {
  const attempt = BluetoothClassic.connectToDevice(address, options);
  try {
    await awaitNativeCall(attempt, CONNECT_TIMEOUT_MS, 'connection_failed');
  } catch (error) {
    // An attempt cannot be aborted. If it succeeds after the timeout, it must not hold the printer.
    attempt.then(() => closeSocket(address)).catch(() => undefined);
    throw error;
  }
}

async function writeChunk(address: string, chunk: Uint8Array): Promise<void> {
  // The library's default string encoding is UTF-8, which corrupts bytes above 0x7F.
  const hex = Array.from(chunk, byte => byte.toString(16).padStart(2, '0')).join('');
  await awaitNativeCall(
    BluetoothClassic.writeToDevice(address, hex, 'hex'),
    WRITE_TIMEOUT_MS,
    'write_failed',
  );
}

function closeSocket(address: string): Promise<void> {
  return awaitOptionalCall(BluetoothClassic.disconnectFromDevice(address));
}

/** Bluetooth Classic (serial port profile). Android only. */
export function createClassicTransport(): PrinterTransport {
  let resolveDiscovery: ((devices: BluetoothDevice[]) => void) | undefined;

  async function cancelDiscovery(): Promise<void> {
    resolveDiscovery?.([]);
    await awaitOptionalCall(BluetoothClassic.cancelDiscovery());
  }

  async function discoverDevices(onDevice: (device: PrinterDevice) => void): Promise<void> {
    let subscription: NativeEventSubscription | undefined;
    const discovery = new Promise<BluetoothDevice[]>((resolve, reject) => {
      resolveDiscovery = resolve;
      BluetoothClassic.startDiscovery().then(resolve, reject);
      // startDiscovery never settles once the activity has paused.
      subscription = AppState.addEventListener('change', appState => {
        if (appState !== 'active') {
          reject(new Error('the activity paused during discovery'));
        }
      });
    });
    try {
      const devices = await awaitNativeCall(discovery, DISCOVERY_TIMEOUT_MS, 'discovery_failed');
      convertToPrinterDevices(devices).forEach(device => onDevice(device));
    } finally {
      subscription?.remove();
    }
  }

  return {
    type: 'classic',
    getAdapterState,
    // The library rejects when the user declines.
    requestAdapterEnabled: () =>
      awaitOptionalCall(BluetoothClassic.requestBluetoothEnabled(), PROMPT_TIMEOUT_MS),
    openBluetoothSettings: async () => BluetoothClassic.openBluetoothSettings(),
    listPairedDevices,
    discoverDevices,
    cancelDiscovery,
    async pairDevice(address) {
      await cancelDiscovery();
      await createBond(address);
    },
    async connect(address) {
      await cancelDiscovery();
      // Some printers refuse an authenticated socket.
      await openSocket(address).catch(() => openSocket(address, INSECURE_SOCKET_OPTIONS));
    },
    writeChunk,
    disconnect: closeSocket,
  };
}
