import pTimeout from 'p-timeout';
import type {EventSubscription} from 'react-native';
import BleManager, {BleState} from 'react-native-ble-manager';
import type {BluetoothAdapterState} from '../../printer';
import {QUERY_TIMEOUT_MS} from './nativeCall';

/** Omits the transient states, `unknown` and `resetting`. */
const ADAPTER_STATES: Partial<Record<BleState, BluetoothAdapterState>> = {
  [BleState.On]: 'on',
  [BleState.Off]: 'off',
  [BleState.Unauthorized]: 'unauthorized',
  [BleState.Unsupported]: 'unsupported',
};

/** `BleManager.start` resolves before CoreBluetooth knows the state, so this waits for the event. */
export async function waitForAdapterState(): Promise<BluetoothAdapterState> {
  let subscription: EventSubscription | undefined;
  const adapterState = new Promise<BluetoothAdapterState>((resolve, reject) => {
    const handleState = (state: BleState): void => {
      const knownState = ADAPTER_STATES[state];
      if (knownState) {
        resolve(knownState);
      }
    };
    subscription = BleManager.onDidUpdateState(({state}) => handleState(state));
    BleManager.checkState().then(handleState, reject);
  });
  try {
    return await pTimeout(adapterState, {
      milliseconds: QUERY_TIMEOUT_MS,
      fallback: () => 'off' as const,
    });
  } finally {
    subscription?.remove();
  }
}
