import {act, fireEvent, renderHook, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {ToastProvider, useToast} from './ToastProvider';

function renderToastHook() {
  return renderHook(useToast, {wrapper: ToastProvider}).result.current;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('announces a toast to screen readers', () => {
  const showToast = renderToastHook();

  act(() => showToast('Order saved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Order saved');
});

test.each([
  {tone: 'success', expectedCount: 0},
  {tone: 'danger', expectedCount: 1},
] as const)('shows $expectedCount $tone toasts after 3 seconds', ({tone, expectedCount}) => {
  const showToast = renderToastHook();
  act(() => showToast('Result', {tone}));

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryAllByText('Result')).toHaveLength(expectedCount);
});

test('runs the action of a toast', () => {
  const showToast = renderToastHook();
  const action = {label: 'Undo', onPress: jest.fn()};
  act(() => showToast('Product archived', {action}));

  fireEvent.press(screen.getByRole('button', {name: 'Undo'}));

  expect(action.onPress).toHaveBeenCalledTimes(1);
});
