import {render, screen} from '@testing-library/react-native';
import {pressButton} from '../../testing/interactions';
import {Button} from './Button';

afterEach(() => jest.useRealTimers());

test('acts once for a double tap', async () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  await pressButton('Save');

  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('acts again after the double-tap interval', async () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  await pressButton('Save');
  jest.advanceTimersByTime(300);

  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('is busy and disabled while the promise from onPress is pending', async () => {
  render(<Button label="Save" onPress={() => new Promise(() => undefined)} />);

  await pressButton('Save');

  expect(screen.getByRole('button', {busy: true, disabled: true})).toBeOnTheScreen();
});

test('shows why it is disabled', () => {
  render(<Button label="Save" disabledReason="Add an item first" onPress={jest.fn()} />);

  expect(screen.getByRole('button', {disabled: true})).toHaveTextContent(/Add an item first/);
});
