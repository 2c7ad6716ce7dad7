import {Linking, type EventSubscription} from 'react-native';
import BleManager, {type Characteristic} from 'react-native-ble-manager';
import {
  PrinterError,
  type BluetoothAdapterState,
  type PrinterDevice,
  type PrinterTransport,
} from '../../printer';
import {waitForAdapterState} from './bleAdapterState';
import {findPrintCharacteristic} from './bleCharacteristics';
import {
  awaitNativeCall,
  awaitOptionalCall,
  CONNECT_TIMEOUT_MS,
  DISCOVERY_TIMEOUT_MS,
  QUERY_TIMEOUT_MS,
  WRITE_TIMEOUT_MS,
} from './nativeCall';

const SCAN_DURATION_SECONDS = 8;
/** The payload of the minimum ATT MTU, which every peripheral accepts. */
const PACKET_SIZE_BYTES = 20;

async function discoverDevices(onDevice: (device: PrinterDevice) => void): Promise<void> {
  const reportedIds = new Set<string>();
  const subscriptions: EventSubscription[] = [
    BleManager.onDiscoverPeripheral(({id, name: cachedName, advertising}) => {
      const name = advertising.localName ?? cachedName;
      // Unnamed peripherals are beacons and phones, which the user could not tell apart anyway.
      if (name && !reportedIds.has(id)) {
        reportedIds.add(id);
        onDevice({id, name, isPaired: false});
      }
    }),
  ];
  const scan = new Promise<void>((resolve, reject) => {
    subscriptions.push(BleManager.onStopScan(() => resolve()));
    // No service filter: printers do not always advertise their print service.
    BleManager.scan({seconds: SCAN_DURATION_SECONDS}).catch(reject);
  });
  try {
    await awaitNativeCall(scan, DISCOVERY_TIMEOUT_MS, 'discovery_failed');
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

async function openPrintCharacteristic(peripheralId: string): Promise<Characteristic> {
  const {characteristics = []} = await awaitNativeCall(
    BleManager.connect(peripheralId).then(() => BleManager.retrieveServices(peripheralId)),
    CONNECT_TIMEOUT_MS,
    'connection_failed',
  );
  const characteristic = findPrintCharacteristic(characteristics);
  if (!characteristic) {
    throw new PrinterError(
      'unsupported_device',
      `peripheral ${peripheralId} has no known print characteristic`,
    );
  }
  return characteristic;
}

/**
 * `BleManager.disconnect` resolves before the link has closed, and the later disconnect event
 * rejects any `connect` that is pending by then. So this also waits for that event.
 */
async function closeLink(peripheralId: string): Promise<void> {
  let subscription: EventSubscription | undefined;
  const disconnection = new Promise<void>((resolve, reject) => {
    subscription = BleManager.onDisconnectPeripheral(({peripheral}) => {
      if (peripheral === peripheralId) {
        resolve();
      }
    });
    BleManager.disconnect(peripheralId).catch(reject);
  });
  await awaitOptionalCall(disconnection);
  subscription?.remove();
}

/** Bluetooth Low Energy. iOS only, where Bluetooth Classic reaches MFi accessories alone. */
export function createBleTransport(): PrinterTransport {
  const characteristicsByPeripheralId = new Map<string, Characteristic>();
  let startup: Promise<void> | undefined;

  async function getAdapterState(): Promise<BluetoothAdapterState> {
    // Starting shows the system's permission prompt, so it waits for the first printer use.
    startup ??= BleManager.start({showAlert: false});
    await awaitNativeCall(startup, QUERY_TIMEOUT_MS, 'bluetooth_unsupported');
    return waitForAdapterState();
  }

  async function disconnectPeripheral(peripheralId: string): Promise<void> {
    characteristicsByPeripheralId.delete(peripheralId);
    await closeLink(peripheralId);
  }

  async function connectPeripheral(peripheralId: string): Promise<void> {
    try {
      characteristicsByPeripheralId.set(peripheralId, await openPrintCharacteristic(peripheralId));
    } catch (error) {
      // CoreBluetooth keeps a connection request pending until it is cancelled.
      await disconnectPeripheral(peripheralId);
      throw error;
    }
  }

  /** BLE printers need no bond, so pairing only verifies that the peripheral is a printer. */
  async function pairDevice(peripheralId: string): Promise<void> {
    if (!characteristicsByPeripheralId.has(peripheralId)) {
      await connectPeripheral(peripheralId);
      await disconnectPeripheral(peripheralId);
    }
  }

  async function writeChunk(peripheralId: string, chunk: Uint8Array): Promise<void> {
    const target = characteristicsByPeripheralId.get(peripheralId);
    if (!target) {
      throw new PrinterError('write_failed', `peripheral ${peripheralId} is not connected`);
    }
    // Only acknowledged writes have flow control.
    const method = target.properties.Write ? 'write' : 'writeWithoutResponse';
    await awaitNativeCall(
      BleManager[method](
        peripheralId,
        target.service,
        target.characteristic,
        Array.from(chunk),
        PACKET_SIZE_BYTES,
      ),
      WRITE_TIMEOUT_MS,
      'write_failed',
    );
  }

  return {
    type: 'ble',
    getAdapterState,
    // iOS lets an app neither turn Bluetooth on nor link to the Bluetooth page of Settings.
    requestAdapterEnabled: () => Linking.openSettings(),
    openBluetoothSettings: () => Linking.openSettings(),
    listPairedDevices: async () => [],
    discoverDevices,
    cancelDiscovery: () => awaitOptionalCall(BleManager.stopScan()),
    pairDevice,
    connect: connectPeripheral,
    writeChunk,
    disconnect: disconnectPeripheral,
  };
}
