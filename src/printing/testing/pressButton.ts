import {act, fireEvent, screen} from '@testing-library/react-native';
import {flushPromises} from '../../testing/flushPromises';

/** Waits for the button, presses it, and lets the promises that it started settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name}));
  await act(flushPromises);
}
