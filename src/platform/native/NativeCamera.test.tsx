import './testing/nativeModules';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Camera} from 'react-native-camera-kit';
import {NativeCamera} from './NativeCamera';

function renderCamera() {
  const onRead = jest.fn();
  render(<NativeCamera isTorchOn={false} onRead={onRead} onError={jest.fn()} />);
  return {onRead, cameraView: screen.UNSAFE_getByType(Camera)};
}

test('reports the value and format of a code', () => {
  const {onRead, cameraView} = renderCamera();

  fireEvent(cameraView, 'readCode', {
    nativeEvent: {codeStringValue: '04252614', codeFormat: 'upc-e'},
  });

  expect(onRead).toHaveBeenCalledWith({value: '04252614', format: 'upc-e'});
});

test.each([null, ''])('ignores the value %p', codeStringValue => {
  const {onRead, cameraView} = renderCamera();

  fireEvent(cameraView, 'readCode', {nativeEvent: {codeStringValue, codeFormat: 'qr'}});

  expect(onRead).not.toHaveBeenCalled();
});

test('passes the throttle and both platforms’ formats explicitly', () => {
  const {cameraView} = renderCamera();

  expect(cameraView.props).toMatchObject({
    scanThrottleDelay: 150,
    allowedBarcodeTypes: expect.arrayContaining(['ean-13', 'upc-a', 'itf', 'itf-14', 'code-128']),
  });
});
