export {OrderPrintSheet} from './components/OrderPrintSheet';
export {PrintSheet} from './components/PrintSheet';
export {ProductLabelSheet} from './components/ProductLabelSheet';
export {PrintJobRestorer} from './jobs/PrintJobRestorer';
export {PrintQueueProvider} from './jobs/PrintQueueProvider';
export type * from './layout/types';
export {usePrintPackedLabel} from './usePrintPackedLabel';
