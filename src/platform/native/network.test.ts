import './testing/nativeModules';
import {DeviceEventEmitter} from 'react-native';
import {createNetworkMonitor} from './network';

function emitNetworkState(isConnected: boolean): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'wifi', isConnected});
}

test('notifies a listener once for each change', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  [true, false, false, true].forEach(emitNetworkState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('sends no reachability request', () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  createNetworkMonitor();

  emitNetworkState(true);

  expect(fetchMock).not.toHaveBeenCalled();
});
