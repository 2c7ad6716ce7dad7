export type DevicePermission = 'camera' | 'bluetooth';

/**
 * - `denied`: not granted, and `request` may show the system prompt.
 * - `blocked`: only the system settings can grant it. Android reports it from `request` only.
 * - `unavailable`: the hardware is missing or, for Bluetooth on iOS, switched off.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  check(permission: DevicePermission): Promise<PermissionStatus>;
  request(permission: DevicePermission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
