import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Sheet} from '../components';
import {ScannerPanel, type ScannerPanelProps} from './ScannerPanel';
import {advanceTime, renderScanner} from './testing/renderScanner';

const CODE = '036000291452';
const OTHER_CODE = '042100005264';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function PanelUnderSheet(props: ScannerPanelProps) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <ScannerPanel {...props} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Override" />
    </>
  );
}

async function renderPanel(Panel = ScannerPanel) {
  const onScan = jest.fn();
  const {platform, navigation} = await renderScanner(<Panel onScan={onScan} />);
  return {onScan, navigation, camera: platform.camera, appState: platform.appState};
}

describe('deduplication', () => {
  test('counts one unit when a code is reported every 100 ms for 5 s', async () => {
    const {camera, onScan} = await renderPanel();

    for (let frameIndex = 0; frameIndex < 50; frameIndex += 1) {
      camera.showOnce(CODE, 'upc-a');
      advanceTime(100);
    }

    expect(onScan.mock.calls).toEqual([[{value: CODE, format: 'upc-a', source: 'camera'}]]);
  });

  test.each([
    [2, 1000],
    [1, 600],
  ])('counts %i when a held code returns after %i ms', async (expectedCount, absenceMs) => {
    const {camera, onScan} = await renderPanel();
    camera.holdInView(CODE);
    advanceTime(3000);
    camera.clearView();
    advanceTime(absenceMs);

    camera.showOnce(CODE);

    expect(onScan).toHaveBeenCalledTimes(expectedCount);
  });

  test('counts each of two alternating codes once', async () => {
    const {camera, onScan} = await renderPanel();

    [CODE, OTHER_CODE, CODE, OTHER_CODE].forEach(code => camera.showOnce(code));

    expect(onScan.mock.calls.map(([scan]) => scan.value)).toEqual([CODE, OTHER_CODE]);
  });

  test('counts one unit when a box shows both a UPC and a GS1 form of its code', async () => {
    const {camera, onScan} = await renderPanel();

    [CODE, `]C10100${CODE}10LOT7`].forEach(code => camera.showOnce(code));

    expect(onScan).toHaveBeenCalledTimes(1);
  });

  test('ignores a code that entered the view under a sheet, also after it closes', async () => {
    const {camera, onScan} = await renderPanel(PanelUnderSheet);
    camera.holdInView(CODE);

    fireEvent.press(screen.getByRole('button', {name: 'Close'}));
    advanceTime(2000);
    camera.showOnce(OTHER_CODE);

    expect(onScan.mock.calls.map(([scan]) => scan.value)).toEqual([OTHER_CODE]);
  });
});

describe('camera lifecycle', () => {
  test('unmounts the camera when its screen loses focus', async () => {
    const {camera, navigation} = await renderPanel();

    act(() => navigation.navigate('Sync'));

    expect(camera.getMountedCount()).toBe(0);
  });

  test('unmounts the camera in the background', async () => {
    const {appState, camera} = await renderPanel();

    act(() => appState.setForeground(false));

    expect(camera.getMountedCount()).toBe(0);
  });

  test('turns the torch on', async () => {
    const {camera} = await renderPanel();

    fireEvent.press(screen.getByRole('button', {name: 'Turn torch on'}));

    expect(camera.isTorchOn()).toBe(true);
  });

  test('remounts the camera with the torch off on return to the foreground', async () => {
    const {appState, camera} = await renderPanel();
    fireEvent.press(screen.getByRole('button', {name: 'Turn torch on'}));
    act(() => appState.setForeground(false));

    await act(async () => appState.setForeground(true));

    expect(camera.getMountedCount()).toBe(1);
    expect(camera.isTorchOn()).toBe(false);
  });
});
