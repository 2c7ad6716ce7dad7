import {useEffect, useRef, type ReactElement} from 'react';
import type {SheetControlProps} from '../components';
import type {Scan} from './scan';
import {ScannerSheet} from './ScannerSheet';
import {useFeedback} from './useFeedback';

interface ScanCodeSheetProps extends SheetControlProps {
  onScan: (scan: Scan) => void;
  title?: string;
  entryLabel?: string;
}

/** Reads one code, then closes. */
export function ScanCodeSheet({
  isOpen,
  onClose,
  onScan,
  title = 'Scan a barcode',
  entryLabel,
}: ScanCodeSheetProps): ReactElement {
  const playFeedback = useFeedback();
  // A second code can arrive before the render that closes the sheet.
  const isAwaitingCode = useRef(false);
  useEffect(() => {
    isAwaitingCode.current = isOpen;
  }, [isOpen]);

  const handleScan = (scan: Scan) => {
    if (isAwaitingCode.current) {
      isAwaitingCode.current = false;
      playFeedback('success');
      onClose();
      onScan(scan);
    }
  };

  return (
    <ScannerSheet
      isOpen={isOpen}
      onClose={onClose}
      onScan={handleScan}
      title={title}
      entryLabel={entryLabel}
    />
  );
}
