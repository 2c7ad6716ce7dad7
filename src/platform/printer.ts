/** `classic` devices are identified by MAC address, `ble` devices by a per-phone UUID. */
export type PrinterTransportType = 'classic' | 'ble';

export type BluetoothAdapterState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface PrinterDevice {
  id: string;
  name: string | null;
  isPaired: boolean;
}

/**
 * Moves bytes to a Bluetooth printer. Every call has a timeout. The caller requests the Bluetooth
 * permission first, and never overlaps `connect` and `writeChunk` calls.
 */
export interface PrinterTransport {
  readonly type: PrinterTransportType;
  getAdapterState(): Promise<BluetoothAdapterState>;
  /** Asks the user to turn Bluetooth on. Resolves whether or not they do. */
  requestAdapterEnabled(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  listPairedDevices(): Promise<PrinterDevice[]>;
  /** Reports each device once, and resolves when the scan ends or is cancelled. */
  discoverDevices(onDevice: (device: PrinterDevice) => void): Promise<void>;
  /** Never rejects. */
  cancelDiscovery(): Promise<void>;
  pairDevice(deviceId: string): Promise<void>;
  connect(deviceId: string): Promise<void>;
  /** Resolves when the link has accepted `chunk`, which does not mean that it was printed. */
  writeChunk(deviceId: string, chunk: Uint8Array): Promise<void>;
  /** Never rejects. */
  disconnect(deviceId: string): Promise<void>;
}

export type PrinterErrorCode =
  | 'bluetooth_off'
  | 'bluetooth_unsupported'
  | 'permission_denied'
  | 'discovery_failed'
  | 'pairing_failed'
  | 'unsupported_device'
  | 'connection_failed'
  | 'write_failed'
  | 'interrupted';

export class PrinterError extends Error {
  readonly code: PrinterErrorCode;

  constructor(code: PrinterErrorCode, message: string) {
    super(message);
    this.name = 'PrinterError';
    this.code = code;
  }
}
