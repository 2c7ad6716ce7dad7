import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {HeaderStatusContext} from '../components';
import {selectSessionStatus} from '../features/session';
import {AccountRedirects} from '../screens/auth/AccountRedirects';
import {SyncBadge} from '../screens/sync';
import {useAppSelector} from '../store';
import {MainNavigator} from './MainNavigator';
import {PermissionGate} from './PermissionGate';
import type {RootStackParamList} from './routes';
import {
  ACCESS_ENDED_SCREENS,
  MEMBER_SCREENS,
  NO_BUSINESS_SCREENS,
  SIGNED_OUT_SCREENS,
  type ScreenEntry,
} from './screenRegistry';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREENS_BY_STATUS: Record<ReturnType<typeof selectSessionStatus>, ScreenEntry[]> = {
  starting: [],
  signed_out: SIGNED_OUT_SCREENS,
  expired: SIGNED_OUT_SCREENS,
  no_business: NO_BUSINESS_SCREENS,
  access_ended: ACCESS_ENDED_SCREENS,
  active: [{name: 'Main', component: MainNavigator}, ...MEMBER_SCREENS],
};

function renderPermissionGate(permission: ScreenEntry['permission'], screen: ReactElement) {
  return <PermissionGate permission={permission}>{screen}</PermissionGate>;
}

export function RootNavigator(): ReactElement | null {
  const status = useAppSelector(selectSessionStatus);
  const screens = SCREENS_BY_STATUS[status];
  if (screens.length === 0) {
    return null;
  }
  return (
    <HeaderStatusContext value={status === 'active' && <SyncBadge />}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {screens.map(({name, component, permission}) => (
          <Stack.Screen
            key={name}
            name={name}
            navigationKey={status}
            component={component as ComponentType}
            layout={({children}) => renderPermissionGate(permission, children)}
          />
        ))}
      </Stack.Navigator>
      <AccountRedirects />
    </HeaderStatusContext>
  );
}
