import {useCallback, useEffect, useState} from 'react';
import {usePlatform, type PrinterDevice} from '../../platform';
import {findBluetoothProblem, type BluetoothProblem} from '../../printing/bluetoothStatus';

export type ScanStatus = 'idle' | 'scanning' | 'finished' | 'failed';
type BluetoothStatus = BluetoothProblem | 'checking' | 'ready';

export interface PrinterDiscovery {
  bluetoothStatus: BluetoothStatus;
  scanStatus: ScanStatus;
  pairedDevices: PrinterDevice[];
  nearbyDevices: PrinterDevice[];
  refreshStatus: (permissionMethod: 'check' | 'request') => Promise<void>;
  scanDevices: () => Promise<void>;
}

/** With `shouldScanWhenReady`, a scan starts as soon as Bluetooth can be used. */
export function usePrinterDiscovery(shouldScanWhenReady: boolean): PrinterDiscovery {
  const platform = usePlatform();
  const [bluetoothStatus, setBluetoothStatus] = useState<BluetoothStatus>('checking');
  const [scanStatus, setScanStatus] = useState<ScanStatus>('idle');
  const [pairedDevices, setPairedDevices] = useState<PrinterDevice[]>([]);
  const [discoveredDevices, setDiscoveredDevices] = useState<PrinterDevice[]>([]);

  const refreshStatus = useCallback(
    async (permissionMethod: 'check' | 'request') => {
      const problem = await findBluetoothProblem(platform, permissionMethod).catch(
        () => 'bluetooth_unsupported' as const,
      );
      // A scan also finds paired devices, so a failed listing needs no state of its own.
      setPairedDevices(problem ? [] : await platform.printer.listPairedDevices().catch(() => []));
      setBluetoothStatus(problem ?? 'ready');
    },
    [platform],
  );

  const scanDevices = useCallback(async () => {
    setScanStatus('scanning');
    setDiscoveredDevices([]);
    try {
      await platform.printer.discoverDevices(device =>
        setDiscoveredDevices(devices => [...devices, device]),
      );
      setScanStatus('finished');
    } catch {
      setScanStatus('failed');
    }
    // Quick settings can switch Bluetooth off while the app stays in the foreground.
    await refreshStatus('check');
  }, [platform, refreshStatus]);

  useEffect(() => {
    void refreshStatus('request');
    // Only `check` here: a request pauses the Android activity, and would trigger itself again.
    return platform.appState.subscribe(isForeground => {
      if (isForeground) {
        void refreshStatus('check');
      }
    });
  }, [platform, refreshStatus]);

  useEffect(() => {
    if (bluetoothStatus !== 'ready') {
      return undefined;
    }
    if (shouldScanWhenReady) {
      void scanDevices();
    }
    return () => {
      void platform.printer.cancelDiscovery();
    };
  }, [bluetoothStatus, platform, scanDevices, shouldScanWhenReady]);

  const nearbyDevices = discoveredDevices.filter(
    ({id}) => !pairedDevices.some(paired => paired.id === id),
  );
  return {bluetoothStatus, scanStatus, pairedDevices, nearbyDevices, refreshStatus, scanDevices};
}
