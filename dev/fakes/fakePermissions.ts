import type {DevicePermission, Permissions, PermissionStatus} from '../../src/platform';
import type {FakeAppState} from './fakeAppState';

export interface FakePermissions extends Permissions {
  getStatus(permission: DevicePermission): PermissionStatus;
  /** Acts like a change in the system settings: the app leaves the foreground and returns. */
  setStatus(permission: DevicePermission, status: PermissionStatus): void;
  /** Sets the answer to the prompt that `request` shows while a status is `denied`. */
  setPromptAnswer(answer: PermissionStatus): void;
  getPromptCount(): number;
  getOpenSettingsCount(): number;
}

export function createFakePermissions(appState: FakeAppState): FakePermissions {
  const statuses: Record<DevicePermission, PermissionStatus> = {
    camera: 'granted',
    bluetooth: 'granted',
  };
  let promptAnswer: PermissionStatus = 'blocked';
  let promptCount = 0;
  let openSettingsCount = 0;

  return {
    check: async permission => statuses[permission],
    async request(permission) {
      if (statuses[permission] === 'denied') {
        promptCount += 1;
        statuses[permission] = promptAnswer;
      }
      return statuses[permission];
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    getStatus: permission => statuses[permission],
    setStatus(permission, status) {
      appState.setForeground(false);
      statuses[permission] = status;
      appState.setForeground(true);
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    getPromptCount: () => promptCount,
    getOpenSettingsCount: () => openSettingsCount,
  };
}
