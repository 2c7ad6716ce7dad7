import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {ScannerPanel} from './ScannerPanel';
import {sendHardwareKeys} from './testing/hardwareScanner';
import {advanceTime, renderScanner} from './testing/renderScanner';

const CODE = '036000291452';
const EXPECTED_CALL = [{value: CODE, source: 'hardware'}];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function renderPanel(platform = createFakePlatform()) {
  const onScan = jest.fn();
  await renderScanner(<ScannerPanel onScan={onScan} />, {platform});
  const {clear, focus} = screen.UNSAFE_getAllByType(TextInput)[0]?.instance;
  jest.clearAllMocks();
  return {onScan, clear, focus, input: screen.getByLabelText('External reader input')};
}

test('counts 10 units when the same code arrives 10 times, 150 ms apart', async () => {
  const {onScan} = await renderPanel();

  for (let scanIndex = 0; scanIndex < 10; scanIndex += 1) {
    sendHardwareKeys(`${CODE}\n`);
    advanceTime(150);
  }

  expect(onScan.mock.calls).toEqual(Array(10).fill(EXPECTED_CALL));
});

test('reports one whole code when its keys are split by a pause of 300 ms', async () => {
  const {onScan} = await renderPanel();

  sendHardwareKeys('0360');
  advanceTime(300);
  sendHardwareKeys('00291452\n');

  expect(onScan.mock.calls).toEqual([EXPECTED_CALL]);
});

test('ignores the empty line of a double terminator', async () => {
  const {onScan} = await renderPanel();

  sendHardwareKeys(`${CODE}\r\n\n`);

  expect(onScan.mock.calls).toEqual([EXPECTED_CALL]);
});

test('reports no earlier code again after a backspace', async () => {
  const {input, onScan} = await renderPanel();
  fireEvent.changeText(input, `${CODE}\n${CODE}\n`);

  fireEvent.changeText(input, `${CODE}\n${CODE}`);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('works without the camera permission', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('camera', 'blocked');
  const {onScan} = await renderPanel(platform);

  sendHardwareKeys(`${CODE}\n`);

  expect(onScan.mock.calls).toEqual([EXPECTED_CALL]);
});

describe('with Tab as the suffix', () => {
  test('reports a code that ends with a tab character', async () => {
    const {onScan} = await renderPanel();

    sendHardwareKeys(`${CODE}\t`);

    expect(onScan.mock.calls).toEqual([EXPECTED_CALL]);
  });

  test('reports each code once when Tab moves the focus', async () => {
    const {input, onScan} = await renderPanel();

    for (let scanIndex = 0; scanIndex < 2; scanIndex += 1) {
      sendHardwareKeys(CODE);
      fireEvent(input, 'blur');
    }

    expect(onScan.mock.calls).toEqual([EXPECTED_CALL, EXPECTED_CALL]);
  });

  test('takes the focus back before the next poll', async () => {
    const {focus, input} = await renderPanel();
    sendHardwareKeys(CODE);

    fireEvent(input, 'blur');

    expect(focus).toHaveBeenCalledTimes(1);
  });
});

describe('with a full buffer', () => {
  const fullBuffer = `${CODE}\n`.repeat(100);

  test('clears the field', async () => {
    const {clear, input} = await renderPanel();

    fireEvent.changeText(input, fullBuffer);

    expect(clear).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['applied', ''],
    ['dropped', fullBuffer],
  ])('reports the next code once when clear() is %s', async (_outcome, remainingText) => {
    const {input, onScan} = await renderPanel();
    fireEvent.changeText(input, fullBuffer);
    onScan.mockClear();

    fireEvent.changeText(input, `${remainingText}${CODE}\n`);

    expect(onScan.mock.calls).toEqual([EXPECTED_CALL]);
  });
});

describe('focus', () => {
  test('takes the focus without the soft keyboard when no field has it', async () => {
    const {focus, input} = await renderPanel();

    advanceTime(200);

    expect(focus).toHaveBeenCalled();
    expect(input).toHaveProp('showSoftInputOnFocus', false);
  });

  test('leaves the focus in another field', async () => {
    const {focus} = await renderPanel();
    (jest.spyOn(TextInput.State, 'currentlyFocusedInput') as jest.Mock).mockReturnValue({});

    advanceTime(1000);

    expect(focus).not.toHaveBeenCalled();
  });
});
