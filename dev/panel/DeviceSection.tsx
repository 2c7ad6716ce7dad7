import {useSyncExternalStore, type ReactElement} from 'react';
import type {DevicePermission} from '../../src/platform';
import type {PanelProps} from './panelProps';
import {Section} from './Section';
import {Toggle} from './Toggle';

interface PermissionToggleProps extends Pick<PanelProps, 'platform'> {
  label: string;
  permission: DevicePermission;
}

function PermissionToggle({platform, label, permission}: PermissionToggleProps): ReactElement {
  const {appState, permissions} = platform;
  // Changing a permission takes the app out of the foreground and back.
  const status = useSyncExternalStore(appState.subscribe, () => permissions.getStatus(permission));
  return (
    <Toggle
      label={label}
      isOn={status === 'granted'}
      onChange={isOn => permissions.setStatus(permission, isOn ? 'granted' : 'blocked')}
    />
  );
}

export function DeviceSection({
  platform,
  launchApp,
  isSmall,
  setIsSmall,
  hasLargeText,
  changeTextSize,
}: PanelProps): ReactElement {
  const {network} = platform;
  const isConnected = useSyncExternalStore(network.subscribe, network.isConnected);
  return (
    <Section title="Phone">
      <Toggle label="Network" isOn={isConnected} onChange={network.setConnected} />
      <PermissionToggle platform={platform} label="Camera permission" permission="camera" />
      <PermissionToggle platform={platform} label="Bluetooth permission" permission="bluetooth" />
      <Toggle label="Small screen" isOn={isSmall} onChange={setIsSmall} />
      <Toggle label="Large text" isOn={hasLargeText} onChange={changeTextSize} />
      <button onClick={() => launchApp()}>Restart the app</button>
    </Section>
  );
}
