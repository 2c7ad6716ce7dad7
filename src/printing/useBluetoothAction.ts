import type {Action} from '../components';
import {usePlatform, type PrinterErrorCode} from '../platform';

/** Returns the action that lets the user resolve `errorCode`, if the system offers one. */
export function useBluetoothAction(errorCode: PrinterErrorCode | null): Action | undefined {
  const {printer, permissions} = usePlatform();
  switch (errorCode) {
    case 'bluetooth_off':
      return {label: 'Turn on Bluetooth', onPress: () => printer.requestAdapterEnabled()};
    case 'permission_denied':
      return {label: 'Open Settings', onPress: () => permissions.openSettings()};
    default:
      return undefined;
  }
}
