import type {Action, IconName} from '../components';
import type {BarcodeRead} from '../platform';

/** One unit to act on: camera reads are already deduplicated. */
export interface Scan extends BarcodeRead {
  source: 'camera' | 'hardware' | 'manual';
}

export interface ScanResult {
  status: 'success' | 'error';
  title: string;
  detail?: string;
  action?: Action;
  /** Shown as an icon button before `action`. */
  secondaryAction?: Action & {icon: IconName};
}

/** `strip` sits above a list. `fill` takes the remaining height of its screen. */
export type ScannerLayout = 'strip' | 'fill';
