import {useState, type ReactElement} from 'react';

import {Button, EmptyState, ErrorState, Screen, SkeletonList} from '../../components';
import {useListChannelConnectionsQuery} from '../../features/channels/intakeApi';
import type {ScreenProps} from '../../navigation/routes';
import {getErrorText} from '../../services/errorText';
import type {ChannelCredentials} from '../../services/generatedApi';
import {ConnectionCard} from './components/ConnectionCard';
import {CredentialsSheet} from './components/CredentialsSheet';
import {NewConnectionSheet} from './components/NewConnectionSheet';

export function SalesChannelsScreen({navigation}: ScreenProps<'SalesChannels'>): ReactElement {
  const {data, error, refetch} = useListChannelConnectionsQuery();
  const connections = data?.connections;
  const [isAdding, setIsAdding] = useState(false);
  const [credentials, setCredentials] = useState<ChannelCredentials>();

  function showCredentials(created: ChannelCredentials): void {
    setIsAdding(false);
    setCredentials(created);
    refetch();
  }

  return (
    <Screen
      title="Sales channels"
      onRefresh={refetch}
      footer={
        connections && (
          <Button label="Connect a store" icon="plus" onPress={() => setIsAdding(true)} />
        )
      }>
      {!connections &&
        (error ? (
          <ErrorState message={getErrorText(error)} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={2} />
        ))}
      {connections?.length === 0 && (
        <EmptyState
          icon="storefront-outline"
          title="Stop retyping web orders"
          message="Connect your web shop, and its orders appear on every phone as they are placed."
          secondaryAction={{
            label: 'Import a file instead',
            onPress: () => navigation.navigate('Import', {kind: 'orders'}),
          }}
        />
      )}
      {connections?.map(connection => (
        <ConnectionCard
          key={connection.id}
          connection={connection}
          onPress={() => navigation.navigate('SalesChannel', {connectionId: connection.id})}
        />
      ))}
      {isAdding && (
        <NewConnectionSheet onCreated={showCredentials} onClose={() => setIsAdding(false)} />
      )}
      {credentials && (
        <CredentialsSheet credentials={credentials} onClose={() => setCredentials(undefined)} />
      )}
    </Screen>
  );
}
