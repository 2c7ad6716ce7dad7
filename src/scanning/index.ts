export type {Scan, ScanResult} from './scan';
export {ScanCodeSheet} from './ScanCodeSheet';
export {ScannerPanel} from './ScannerPanel';
export {ScannerSheet} from './ScannerSheet';
export {useFeedback} from './useFeedback';
export {useScanResult} from './useScanResult';
