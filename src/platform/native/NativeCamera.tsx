import {Suspense, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CameraType, type CodeFormat} from 'react-native-camera-kit';
import type {BarcodeCameraProps} from '../camera';

// The throttle is shared by all codes, so the default of 2000 ms would skip the next item.
// Changing it, or `scanBarcode`, after mount rebinds the camera on Android.
const SCAN_THROTTLE_MS = 150;

// Each platform ignores the names that only the other one knows.
const BARCODE_FORMATS: CodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'code-39-mod-43',
  'code-93',
  'codabar',
  'itf',
  'itf-14',
  'interleaved-2of5',
  'qr',
  'data-matrix',
  'pdf-417',
  'aztec',
];

export function NativeCamera({isTorchOn, onRead, onError}: BarcodeCameraProps): ReactElement {
  return (
    <Suspense>
      <Camera
        style={StyleSheet.absoluteFill}
        cameraType={CameraType.Back}
        resizeMode="cover"
        torchMode={isTorchOn ? 'on' : 'off'}
        scanBarcode
        scanThrottleDelay={SCAN_THROTTLE_MS}
        allowedBarcodeTypes={BARCODE_FORMATS}
        onReadCode={({nativeEvent: {codeStringValue, codeFormat}}) => {
          // Android sends null for a code that is not text, despite the declared type.
          if (codeStringValue) {
            onRead({value: codeStringValue, format: codeFormat});
          }
        }}
        onError={onError}
      />
    </Suspense>
  );
}
