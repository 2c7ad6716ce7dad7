import {
  PrinterError,
  type BluetoothAdapterState,
  type PrinterDevice,
  type PrinterTransport,
} from '../../../src/platform/printer';
import {createEmitter} from '../../../src/platform/subscription';
import {EscPosParser, type Printout} from './EscPosParser';

export const FAKE_PRINTER_58 = {id: '02:00:00:00:00:58', name: 'POS-58', columnCount: 32};
export const FAKE_PRINTER_80 = {id: '02:00:00:00:00:80', name: 'POS-80', columnCount: 48};
const FAKE_PRINTERS = [FAKE_PRINTER_58, FAKE_PRINTER_80];

export interface FakePrinterState {
  adapterState: BluetoothAdapterState;
  /** While false, no printer is discoverable or reachable. */
  isPoweredOn: boolean;
  isPairingAccepted: boolean;
  pairedDeviceIds: string[];
  connectedDeviceId: string | null;
  /** Oldest first. */
  printouts: Printout[];
  /** Why the parser rejected the latest stream. */
  parseError: string | null;
}

/** A Bluetooth adapter with a 58 mm and an 80 mm printer in range, which parse what they receive. */
export class FakePrinterTransport implements PrinterTransport {
  readonly type = 'classic';
  private readonly emitter = createEmitter<void>();
  private parser: EscPosParser | null = null;
  private state: FakePrinterState = {
    adapterState: 'on',
    isPoweredOn: true,
    isPairingAccepted: true,
    pairedDeviceIds: [],
    connectedDeviceId: null,
    printouts: [],
    parseError: null,
  };

  readonly getState = (): FakePrinterState => this.state;

  readonly subscribe = this.emitter.subscribe;

  setState(changes: Partial<FakePrinterState>): void {
    this.state = {...this.state, ...changes};
    if (!this.state.isPoweredOn || this.state.adapterState !== 'on') {
      this.state.connectedDeviceId = null;
    }
    this.emitter.emit();
  }

  async getAdapterState(): Promise<BluetoothAdapterState> {
    return this.state.adapterState;
  }

  async requestAdapterEnabled(): Promise<void> {
    this.setState({adapterState: 'on'});
  }

  async openBluetoothSettings(): Promise<void> {}

  async listPairedDevices(): Promise<PrinterDevice[]> {
    return this.listDevices().filter(device => device.isPaired);
  }

  async discoverDevices(onDevice: (device: PrinterDevice) => void): Promise<void> {
    if (this.state.isPoweredOn) {
      this.listDevices().forEach(device => onDevice(device));
    }
  }

  async cancelDiscovery(): Promise<void> {}

  async pairDevice(deviceId: string): Promise<void> {
    this.assertAdapterOn();
    const {pairedDeviceIds, isPoweredOn, isPairingAccepted} = this.state;
    if (pairedDeviceIds.includes(deviceId)) {
      return;
    }
    if (!isPoweredOn || !isPairingAccepted) {
      throw new PrinterError('pairing_failed', `device ${deviceId} did not accept the bond`);
    }
    this.setState({pairedDeviceIds: [...pairedDeviceIds, deviceId]});
  }

  async connect(deviceId: string): Promise<void> {
    this.assertAdapterOn();
    const printer = FAKE_PRINTERS.find(({id}) => id === deviceId);
    if (!printer || !this.state.isPoweredOn) {
      throw new PrinterError('connection_failed', `device ${deviceId} is unreachable`);
    }
    this.parser = new EscPosParser(printer.columnCount);
    this.setState({connectedDeviceId: deviceId, parseError: null});
  }

  async writeChunk(deviceId: string, chunk: Uint8Array): Promise<void> {
    this.assertAdapterOn();
    if (!this.parser || this.state.connectedDeviceId !== deviceId) {
      throw new PrinterError('write_failed', `device ${deviceId} is not connected`);
    }
    const previousCount = this.parser.printouts.length;
    try {
      this.parser.write(chunk);
    } catch (error) {
      this.setState({parseError: String(error)});
      throw new PrinterError('write_failed', String(error));
    } finally {
      this.setState({
        printouts: [...this.state.printouts, ...this.parser.printouts.slice(previousCount)],
      });
    }
  }

  async disconnect(): Promise<void> {
    this.setState({connectedDeviceId: null});
  }

  private listDevices(): PrinterDevice[] {
    this.assertAdapterOn();
    return FAKE_PRINTERS.map(({id, name}) => ({
      id,
      name,
      isPaired: this.state.pairedDeviceIds.includes(id),
    }));
  }

  private assertAdapterOn(): void {
    if (this.state.adapterState !== 'on') {
      throw new PrinterError('bluetooth_off', `adapter state is ${this.state.adapterState}`);
    }
  }
}
