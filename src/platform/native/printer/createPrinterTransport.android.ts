export {createClassicTransport as createPrinterTransport} from './classicTransport';
