import {useState} from 'react';
import {PrinterError, usePlatform, type PrinterDevice, type PrinterErrorCode} from '../../platform';
import {DEFAULT_PRINT_FORMAT, type PrinterConfig} from '../../printing/printerConfig';
import {setPrinter} from '../../printing/printerSettingsSlice';
import {useAppDispatch} from '../../store';

interface PairingAttempt {
  device: PrinterDevice;
  /** Null while the attempt is in progress. */
  errorCode: PrinterErrorCode | null;
}

export interface PrinterPairing {
  attempt: PairingAttempt | null;
  pairDevice: (device: PrinterDevice) => Promise<void>;
}

export function usePrinterPairing(onPaired: (printer: PrinterConfig) => void): PrinterPairing {
  const transport = usePlatform().printer;
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState<PairingAttempt | null>(null);

  async function pairDevice(device: PrinterDevice): Promise<void> {
    setAttempt({device, errorCode: null});
    try {
      await transport.pairDevice(device.id);
    } catch (error) {
      setAttempt({
        device,
        errorCode: error instanceof PrinterError ? error.code : 'pairing_failed',
      });
      return;
    }
    const printer = {
      ...DEFAULT_PRINT_FORMAT,
      device_id: device.id,
      name: device.name ?? 'Printer',
      transport: transport.type,
    };
    dispatch(setPrinter(printer));
    setAttempt(null);
    onPaired(printer);
  }

  return {attempt, pairDevice};
}
