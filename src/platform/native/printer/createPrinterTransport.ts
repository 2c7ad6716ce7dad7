// iOS. Metro resolves createPrinterTransport.android.ts on Android, so each bundle contains only
// the Bluetooth library whose native module is linked on that platform.
export {createBleTransport as createPrinterTransport} from './bleTransport';
