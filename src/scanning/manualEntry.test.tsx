import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import type {PermissionStatus} from '../platform';
import {pressButton} from '../testing/interactions';
import type {ScannerLayout} from './scan';
import {ScannerPanel} from './ScannerPanel';
import {renderScanner} from './testing/renderScanner';

describe.each<ScannerLayout>(['strip', 'fill'])('in the %s layout', layout => {
  async function renderPanel(cameraStatus: PermissionStatus) {
    const onScan = jest.fn();
    const platform = createFakePlatform();
    platform.permissions.setStatus('camera', cameraStatus);
    platform.permissions.setPromptAnswer('denied');
    await renderScanner(<ScannerPanel layout={layout} onScan={onScan} />, {platform});
    return {onScan, ...platform};
  }

  test('reports a typed code and empties the field', async () => {
    const {onScan} = await renderPanel('granted');
    await pressButton('Type a code');
    fireEvent.changeText(screen.getByLabelText('Barcode or SKU'), ' HON-340 ');

    await pressButton('Look up');

    expect(onScan.mock.calls).toEqual([[{value: 'HON-340', source: 'manual'}]]);
    expect(screen.getByLabelText('Barcode or SKU')).toHaveDisplayValue('');
  });

  test('shows an error instead of reporting an empty code', async () => {
    const {onScan} = await renderPanel('blocked');

    await pressButton('Look up');

    expect(screen.getByText('Type a code first')).toBeOnTheScreen();
    expect(onScan).not.toHaveBeenCalled();
  });

  test('returns from typing to the camera', async () => {
    const {camera} = await renderPanel('granted');
    await pressButton('Type a code');

    await pressButton('Use camera');

    expect(camera.getMountedCount()).toBe(1);
  });

  test.each<[PermissionStatus, string]>([
    ['denied', 'Camera access is off'],
    ['blocked', 'Camera access is off'],
    ['unavailable', 'No camera on this device'],
  ])('replaces the camera with an explanation and the field when %s', async (status, title) => {
    const {camera} = await renderPanel(status);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode or SKU')).toBeOnTheScreen();
    expect(camera.getMountedCount()).toBe(0);
  });

  test('does not prompt again on return to the foreground', async () => {
    const {appState, permissions} = await renderPanel('denied');
    act(() => appState.setForeground(false));

    await act(async () => appState.setForeground(true));

    expect(permissions.getPromptCount()).toBe(1);
  });

  test('opens the system settings', async () => {
    const {permissions} = await renderPanel('blocked');

    await pressButton('Open Settings');

    expect(permissions.getOpenSettingsCount()).toBe(1);
  });

  test('starts the camera after the permission is granted in the system settings', async () => {
    const {camera, permissions} = await renderPanel('blocked');

    await act(async () => permissions.setStatus('camera', 'granted'));

    expect(camera.getMountedCount()).toBe(1);
  });

  test('retries after the camera fails to start', async () => {
    const {camera} = await renderPanel('granted');
    act(() => camera.failToStart());

    await pressButton('Try again');

    expect(camera.getMountedCount()).toBe(1);
  });
});
