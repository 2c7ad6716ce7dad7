import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ScannerLayout, ScanResult} from '../scan';
import {useCameraLock} from '../useCameraLock';
import {CameraPreview, type CameraPreviewProps} from './CameraPreview';
import {ScanFrame} from './ScanFrame';
import {ViewfinderButton} from './ViewfinderButton';
import {VIEWFINDER_COLORS} from './viewfinderColors';

const STRIP_HEIGHT_RATIO = 0.25;
const BUTTON_CLEARANCE = 68;

interface ViewfinderProps extends CameraPreviewProps {
  layout: ScannerLayout;
  result: ScanResult | null;
  isCameraEnabled: boolean;
  onTypeCode: () => void;
}

export function Viewfinder({
  layout,
  result,
  isCameraEnabled,
  onRead,
  onError,
  onTypeCode,
}: ViewfinderProps): ReactElement {
  const stripHeight = Math.round(useWindowDimensions().height * STRIP_HEIGHT_RATIO);
  const hasCameraLock = useCameraLock(isCameraEnabled);

  return (
    <View style={[styles.viewfinder, layout === 'fill' ? styles.fill : {height: stripHeight}]}>
      {hasCameraLock && <CameraPreview onRead={onRead} onError={onError} />}
      <ScanFrame result={result} />
      <ViewfinderButton
        icon="keyboard-outline"
        label="Type a code"
        edge="bottom"
        onPress={onTypeCode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: BUTTON_CLEARANCE,
    overflow: 'hidden',
    backgroundColor: VIEWFINDER_COLORS.background,
  },
  fill: {flex: 1},
});
