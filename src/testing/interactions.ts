import {act, fireEvent, screen} from '@testing-library/react-native';
import {flushPromises} from './flushPromises';

const {setTimeout: waitRealTime} = jest.requireActual<{setTimeout(delayMs: number): Promise<void>}>(
  'timers/promises',
);

/** The tab navigator sets state after a 16 ms animation mock and then a 32 ms timer. */
export async function waitForNavigators(): Promise<void> {
  await waitRealTime(20);
  await waitRealTime(36);
}

/** Presses a control, and waits for the storage writes and requests that follow. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await act(flushPromises);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces a field's text, and waits for validation. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(flushPromises);
}
