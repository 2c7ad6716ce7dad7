import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {DevicePermission, Permissions, PermissionStatus} from '../permissions';

const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;
const REFUSALS_BY_PRECEDENCE = ['unavailable', 'blocked', 'denied'] as const;

function getSystemPermissions(permission: DevicePermission): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return [permission === 'camera' ? IOS.CAMERA : IOS.BLUETOOTH];
  }
  if (permission === 'camera') {
    return [ANDROID.CAMERA];
  }
  return Platform.Version >= BLUETOOTH_PERMISSIONS_API_LEVEL
    ? [ANDROID.BLUETOOTH_CONNECT, ANDROID.BLUETOOTH_SCAN]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

function combineStatuses(statusByPermission: Record<string, SystemStatus>): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  return REFUSALS_BY_PRECEDENCE.find(refusal => statuses.includes(refusal)) ?? 'granted';
}

export const permissions: Permissions = {
  check: permission => checkMultiple(getSystemPermissions(permission)).then(combineStatuses),
  request: permission => requestMultiple(getSystemPermissions(permission)).then(combineStatuses),
  openSettings: () => openSettings('application'),
};
