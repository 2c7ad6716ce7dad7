import type {BluetoothAdapterState, DevicePlatform} from '../platform';

export type BluetoothProblem = 'bluetooth_off' | 'bluetooth_unsupported' | 'permission_denied';

const ADAPTER_PROBLEMS: Record<BluetoothAdapterState, BluetoothProblem | null> = {
  on: null,
  off: 'bluetooth_off',
  unauthorized: 'permission_denied',
  unsupported: 'bluetooth_unsupported',
};

/** Returns what prevents Bluetooth use, or null. Only `request` can show the permission prompt. */
export async function findBluetoothProblem(
  {permissions, printer}: DevicePlatform,
  permissionMethod: 'check' | 'request',
): Promise<BluetoothProblem | null> {
  const permission = await permissions[permissionMethod]('bluetooth');
  if (permission === 'denied' || permission === 'blocked') {
    return 'permission_denied';
  }
  // iOS reports the permission as `unavailable` while the radio is off, so the adapter decides.
  return ADAPTER_PROBLEMS[await printer.getAdapterState()];
}
