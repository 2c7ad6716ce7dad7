import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {EmptyState} from '../../components';
import {selectSessionStatus, signOut} from '../../features/session';
import {useAppDispatch, useAppSelector} from '../../store';
import {restartSync, selectBusiness, selectSyncStatus} from '../../sync';
import {useTheme} from '../../theme';
import {StandaloneScreen} from './components/StandaloneScreen';
import {FirstSyncScreen} from './FirstSyncScreen';

function LoadingScreen(): ReactElement {
  const {colors} = useTheme();
  return (
    <StandaloneScreen>
      <ActivityIndicator aria-label="Opening Packrun" size="large" color={colors.link} />
    </StandaloneScreen>
  );
}

function StorageFailureScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <StandaloneScreen>
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title="Can't read this phone's storage"
        message="Nothing has been deleted. Free up some space or restart the phone, then try again. Signing out keeps your unsent work."
        action={{label: 'Try again', icon: 'refresh', onPress: () => dispatch(restartSync())}}
        secondaryAction={{label: 'Sign out', onPress: () => dispatch(signOut())}}
      />
    </StandaloneScreen>
  );
}

/** Renders its children once a member's records have loaded, from the cache or the server. */
export function SyncGate({children}: {children: ReactNode}): ReactNode {
  const sessionStatus = useAppSelector(selectSessionStatus);
  const loadState = useAppSelector(state => selectSyncStatus(state).loadState);
  const hasRecords = useAppSelector(state => selectBusiness(state) !== undefined);

  if (sessionStatus !== 'starting' && sessionStatus !== 'active') {
    return children;
  }
  if (loadState === 'loading') {
    return <LoadingScreen />;
  }
  if (loadState === 'failed') {
    return <StorageFailureScreen />;
  }
  return hasRecords ? children : <FirstSyncScreen />;
}
