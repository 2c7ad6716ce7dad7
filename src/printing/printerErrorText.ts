import {Platform} from 'react-native';
import type {PrinterErrorCode} from '../platform';

// Android's settings list no permission named Bluetooth.
const PERMISSION_INSTRUCTION = Platform.select({
  android: 'Allow Nearby devices in Settings, or Location on Android 11 and older.',
  default: 'Allow it in Settings.',
});

export const PRINTER_ERROR_TEXT: Record<PrinterErrorCode, {title: string; message: string}> = {
  bluetooth_off: {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth so that Packrun can reach your printer.',
  },
  bluetooth_unsupported: {
    title: 'Bluetooth is not available',
    message: 'This phone has no Bluetooth. Print from another phone in your team.',
  },
  permission_denied: {
    title: 'Bluetooth access is off',
    message: `Packrun uses Bluetooth to find your printer and print. ${PERMISSION_INSTRUCTION}`,
  },
  discovery_failed: {
    title: 'The scan did not finish',
    message: 'Scan again, or pair the printer in your phone’s Bluetooth settings.',
  },
  pairing_failed: {
    title: 'Pairing failed',
    message: 'Keep the printer on and close by, then try again. The PIN is usually 0000 or 1234.',
  },
  unsupported_device: {
    title: 'Not a supported printer',
    message: 'Choose a thermal receipt printer that supports ESC/POS over Bluetooth LE.',
  },
  connection_failed: {
    title: 'Can’t reach the printer',
    message: 'Check that the printer is on, close by and not in use by another phone.',
  },
  write_failed: {
    title: 'The printer stopped responding',
    message: 'The connection dropped. Check what came out before you retry.',
  },
  interrupted: {
    title: 'Packrun closed before printing finished',
    message: 'Check what came out before you retry.',
  },
};
