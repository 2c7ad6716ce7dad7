const {setImmediate} = jest.requireActual<{setImmediate(callback: () => void): void}>('timers');

/** Lets every promise chain that waits for no timer finish, also under Jest's fake timers. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
