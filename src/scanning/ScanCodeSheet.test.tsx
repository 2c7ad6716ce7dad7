import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {useEffect, useState} from 'react';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {Button} from '../components';
import type {BarcodeCameraProps} from '../platform';
import type {Scan} from './scan';
import {ScanCodeSheet} from './ScanCodeSheet';
import {ScannerPanel} from './ScannerPanel';
import {renderScanner} from './testing/renderScanner';

type ScanHandlers = Record<'onPanelScan' | 'onSheetScan', (scan: Scan) => void>;

function PanelWithSheet({onPanelScan, onSheetScan}: ScanHandlers) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ScannerPanel onScan={onPanelScan} />
      <Button label="Open sheet" onPress={() => setIsOpen(true)} />
      <ScanCodeSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onScan={onSheetScan} />
    </>
  );
}

async function openSheetOverPanel() {
  const handlers = {onPanelScan: jest.fn(), onSheetScan: jest.fn()};
  const {Camera, camera} = createFakePlatform();
  const cameraCountsOnMount: number[] = [];

  function CountingCamera(props: BarcodeCameraProps) {
    useEffect(() => {
      cameraCountsOnMount.push(camera.getMountedCount());
    }, []);
    return <Camera {...props} />;
  }

  const platform = createFakePlatform({Camera: CountingCamera, camera});
  await renderScanner(<PanelWithSheet {...handlers} />, {platform});
  await fireEventAsync.press(screen.getByRole('button', {name: 'Open sheet'}));
  return {...handlers, camera, cameraCountsOnMount};
}

test('reports only the first code', async () => {
  const {camera, onSheetScan} = await openSheetOverPanel();

  act(() => ['FIRST', 'SECOND'].forEach(code => camera.showOnce(code)));

  expect(onSheetScan.mock.calls).toEqual([[{value: 'FIRST', source: 'camera'}]]);
});

test('never mounts two cameras at once', async () => {
  const {cameraCountsOnMount} = await openSheetOverPanel();

  expect(cameraCountsOnMount).toEqual([1, 1]);
});

test('closes after a scan and returns the camera to the panel', async () => {
  const {camera, onPanelScan} = await openSheetOverPanel();
  await act(async () => camera.showOnce('FIRST'));

  act(() => camera.showOnce('SECOND'));

  expect(onPanelScan.mock.calls).toEqual([[{value: 'SECOND', source: 'camera'}]]);
});
