import {useIsFocused} from '@react-navigation/native';
import {useState, useSyncExternalStore, type ReactElement} from 'react';
import {Stack, useIsCoveredBySheet} from '../components';
import {usePlatform} from '../platform';
import {getCameraNotice} from './cameraNotice';
import {HardwareScannerInput} from './components/HardwareScannerInput';
import {ManualEntryPage} from './components/ManualEntryPage';
import {ManualEntryStrip} from './components/ManualEntryStrip';
import {ScanHintBanner, ScanResultBanner} from './components/ScanBanner';
import {Viewfinder} from './components/Viewfinder';
import type {Scan, ScannerLayout, ScanResult} from './scan';
import {useCameraPermission} from './useCameraPermission';

export interface ScannerPanelProps {
  onScan: (scan: Scan) => void;
  /** Shown in the banner. Each new object flashes the frame. */
  result?: ScanResult | null;
  /** Occupies the banner until there is a result, so that the content below does not move. */
  hint?: string;
  entryLabel?: string;
  layout?: ScannerLayout;
  /** Ignores scans. The panel also pauses under a sheet and on an unfocused screen. */
  isPaused?: boolean;
}

/** Reports codes from the camera, a hardware scanner and manual entry through one callback. */
export function ScannerPanel({
  onScan,
  result = null,
  hint,
  entryLabel = 'Barcode or SKU',
  layout = 'strip',
  isPaused = false,
}: ScannerPanelProps): ReactElement {
  const {appState, permissions} = usePlatform();
  const isScreenFocused = useIsFocused();
  const isCovered = useIsCoveredBySheet();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  const permissionStatus = useCameraPermission(isScreenFocused);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  const isVisible = isScreenFocused && isForeground;
  const isListening = isVisible && !isCovered && !isPaused;
  const notice = getCameraNotice({
    permissionStatus,
    hasCameraFailed,
    onOpenSettings: () => permissions.openSettings(),
    onRetry: () => setHasCameraFailed(false),
  });
  const isManual = notice !== null || isTyping;
  const ManualEntry = layout === 'fill' ? ManualEntryPage : ManualEntryStrip;

  const handleScan = (scan: Scan) => {
    if (isListening) {
      onScan(scan);
    }
  };

  return (
    <Stack gap="none" fill={layout === 'fill'}>
      {isManual ? (
        <ManualEntry
          label={entryLabel}
          notice={notice}
          onSubmit={value => handleScan({value, source: 'manual'})}
          onUseCamera={() => setIsTyping(false)}
        />
      ) : (
        <Viewfinder
          layout={layout}
          result={result}
          isCameraEnabled={isVisible && permissionStatus === 'granted'}
          onRead={read => handleScan({...read, source: 'camera'})}
          onError={() => setHasCameraFailed(true)}
          onTypeCode={() => setIsTyping(true)}
        />
      )}
      {result && <ScanResultBanner result={result} />}
      {!result && !isManual && hint !== undefined && <ScanHintBanner hint={hint} />}
      {isListening && (
        <HardwareScannerInput onCode={value => handleScan({value, source: 'hardware'})} />
      )}
    </Stack>
  );
}
