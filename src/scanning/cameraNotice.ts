import type {Action} from '../components';
import type {PermissionStatus} from '../platform';

export interface CameraNotice {
  title: string;
  message: string;
  action?: Action;
}

interface CameraNoticeOptions {
  permissionStatus: PermissionStatus | null;
  hasCameraFailed: boolean;
  onOpenSettings: () => void;
  onRetry: () => void;
}

/** Returns the reason why the camera cannot be used, or null when it can. */
export function getCameraNotice({
  permissionStatus,
  hasCameraFailed,
  onOpenSettings,
  onRetry,
}: CameraNoticeOptions): CameraNotice | null {
  if (permissionStatus === 'denied' || permissionStatus === 'blocked') {
    return {
      title: 'Camera access is off',
      message:
        'Packrun uses the camera to read barcodes. Turn it on in Settings, or type the code below.',
      action: {label: 'Open Settings', onPress: onOpenSettings},
    };
  }
  if (permissionStatus === 'unavailable') {
    return {
      title: 'No camera on this device',
      message: 'Use a Bluetooth or USB scanner, or type the code below.',
    };
  }
  if (hasCameraFailed) {
    return {
      title: "The camera didn't start",
      message: 'Another app may be using it. Try again, or type the code below.',
      action: {label: 'Try again', onPress: onRetry},
    };
  }
  return null;
}
