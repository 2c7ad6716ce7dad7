import type {ReactElement} from 'react';
import {Screen, Text} from '../../components';
import {formatServerAddress} from '../../features/account/serverAddress';
import {selectServerUrl} from '../../features/session';
import {joinDetails} from '../../formatting';
import {usePlatform} from '../../platform';
import {useAppSelector} from '../../store';
import {AccountSection} from './components/AccountSection';
import {BusinessSection} from './components/BusinessSection';
import {DataSection} from './components/DataSection';
import {DeletionNotice} from './components/DeletionNotice';
import {PreferencesSection} from './components/PreferencesSection';
import {ProfileCard} from './components/ProfileCard';

export function SettingsScreen(): ReactElement {
  const {version} = usePlatform().appInfo;
  const serverUrl = useAppSelector(selectServerUrl);
  return (
    <Screen title="Settings">
      <DeletionNotice />
      <ProfileCard />
      <BusinessSection />
      <PreferencesSection />
      <AccountSection />
      <DataSection />
      <Text variant="caption" color="muted" align="center">
        {joinDetails(`Packrun ${version}`, formatServerAddress(serverUrl))}
      </Text>
    </Screen>
  );
}
