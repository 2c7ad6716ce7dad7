import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {setSoundsEnabled} from '../features/preferences';
import type {ScanResult} from './scan';
import {ScannerPanel} from './ScannerPanel';
import {scanWithHardware} from './testing/hardwareScanner';
import {renderScanner} from './testing/renderScanner';
import {useScanResult} from './useScanResult';

const CODE = '2000000000015';
const ERROR_RESULT: ScanResult = {status: 'error', title: 'Unknown code', detail: CODE};

function TestScanner({nextResult = ERROR_RESULT}: {nextResult?: ScanResult}) {
  const {result, showResult} = useScanResult();
  return <ScannerPanel hint="Scan an item" result={result} onScan={() => showResult(nextResult)} />;
}

test('replaces the hint with the result', async () => {
  await renderScanner(<TestScanner />);

  await scanWithHardware(CODE);

  expect(screen.getByRole('alert')).toHaveTextContent(`Unknown code${CODE}`);
  expect(screen.queryByText('Scan an item')).toBeNull();
});

test.each(['success', 'error'] as const)('plays the %s tone and haptic', async status => {
  const {platform} = await renderScanner(<TestScanner nextResult={{status, title: 'Honey'}} />);

  await scanWithHardware(CODE);

  expect(platform.feedback).toMatchObject({playedSounds: [status], triggeredHaptics: [status]});
});

test('triggers only the haptic when sounds are switched off', async () => {
  const {platform, store} = await renderScanner(<TestScanner />);
  await act(async () => store.dispatch(setSoundsEnabled(false)));

  await scanWithHardware(CODE);

  expect(platform.feedback).toMatchObject({playedSounds: [], triggeredHaptics: ['error']});
});

test('announces a repeated result again', async () => {
  await renderScanner(<TestScanner />);
  await scanWithHardware(CODE);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await scanWithHardware(CODE);

  expect(announce.mock.calls).toEqual([[`Unknown code. ${CODE}`]]);
});

test.each(['action', 'secondaryAction'])('runs the %s of a result', async actionKey => {
  const action = {label: 'Link to product', icon: 'link', onPress: jest.fn()};
  await renderScanner(<TestScanner nextResult={{...ERROR_RESULT, [actionKey]: action}} />);
  await scanWithHardware(CODE);

  fireEvent.press(screen.getByRole('button', {name: 'Link to product'}));

  expect(action.onPress).toHaveBeenCalledTimes(1);
});
