import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {EmptyState, Row, Text} from '../../components';
import {signOut} from '../../features/session';
import {formatCount, joinDetails} from '../../formatting';
import {getErrorText} from '../../services/errorText';
import {useAppDispatch, useAppSelector} from '../../store';
import {selectSyncStatus, syncNow} from '../../sync';
import {useTheme} from '../../theme';
import {StandaloneScreen} from './components/StandaloneScreen';

export function FirstSyncScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {progress, syncError} = useAppSelector(selectSyncStatus);

  if (syncError) {
    return (
      <StandaloneScreen>
        <EmptyState
          icon="cloud-alert-outline"
          tone="warning"
          title={getErrorText(syncError)}
          message="Packrun needs a connection once, to bring your business onto this phone. It will keep trying."
          action={{label: 'Try again', icon: 'refresh', onPress: () => dispatch(syncNow())}}
          secondaryAction={{label: 'Sign out', onPress: () => dispatch(signOut())}}
        />
      </StandaloneScreen>
    );
  }

  return (
    <StandaloneScreen>
      <EmptyState
        icon="cloud-download-outline"
        title="Getting your business ready"
        message="This happens once. After that, Packrun opens straight away and works without a connection.">
        <Row aria-live="polite">
          <ActivityIndicator aria-hidden color={colors.link} />
          <Text variant="captionStrong" color="link">
            {progress
              ? joinDetails(
                  formatCount(progress.productCount, 'product'),
                  formatCount(progress.orderCount, 'order'),
                )
              : 'Downloading…'}
          </Text>
        </Row>
      </EmptyState>
    </StandaloneScreen>
  );
}
