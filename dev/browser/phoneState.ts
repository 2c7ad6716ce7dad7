import type {PermissionStatus} from '../../src/platform';
import type {FakePlatform} from '../fakes/createFakePlatform';

const STORAGE_KEY = 'phoneState';

interface PhoneState {
  phoneId: string;
  isConnected: boolean;
  cameraStatus: PermissionStatus;
  bluetoothStatus: PermissionStatus;
}

/**
 * Carries the network and permission settings over a reload, and returns the id of this tab's
 * phone. The state is in sessionStorage only between two page loads, because a duplicated tab
 * copies sessionStorage and must still be a separate phone.
 */
export function restorePhoneState({network, permissions}: FakePlatform): string {
  const savedState: PhoneState | null = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null');
  sessionStorage.removeItem(STORAGE_KEY);
  if (savedState) {
    network.setConnected(savedState.isConnected);
    permissions.setStatus('camera', savedState.cameraStatus);
    permissions.setStatus('bluetooth', savedState.bluetoothStatus);
  }

  const phoneId = savedState?.phoneId ?? crypto.randomUUID();
  window.addEventListener('pagehide', () => {
    const state: PhoneState = {
      phoneId,
      isConnected: network.isConnected(),
      cameraStatus: permissions.getStatus('camera'),
      bluetoothStatus: permissions.getStatus('bluetooth'),
    };
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  });
  return phoneId;
}
