import {act, fireEvent, screen} from '@testing-library/react-native';
import {flushPromises} from '../../testing/flushPromises';

// The field is uncontrolled, so its text lives in the native view, which tests do not have.
const textByInput = new WeakMap<object, string>();

/** Types `keys` into the hardware scanner's field, one change event for each character. */
export function sendHardwareKeys(keys: string): void {
  const input = screen.getByLabelText('External reader input');
  for (const key of keys) {
    const text = (textByInput.get(input) ?? '') + key;
    textByInput.set(input, text);
    fireEvent.changeText(input, text);
  }
}

/** Sends `code` and Enter, then waits for the scan handler's promises. */
export async function scanWithHardware(code: string): Promise<void> {
  sendHardwareKeys(`${code}\n`);
  await act(flushPromises);
}
