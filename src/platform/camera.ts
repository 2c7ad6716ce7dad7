import type {ComponentType} from 'react';

export interface BarcodeRead {
  /** The raw, non-empty value, before normalisation. */
  value: string;
  /** The symbology, such as `ean-13` or `upc-e`. Absent when the source does not report one. */
  format?: string;
}

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called about every 150 ms while a code is in view. No event reports that it left. */
  onRead: (read: BarcodeRead) => void;
  /** Called when the camera fails to start. */
  onError: () => void;
}

/** Fills its parent. Mount one at a time, and only while the camera permission is granted. */
export type BarcodeCamera = ComponentType<BarcodeCameraProps>;
