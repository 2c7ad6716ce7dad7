import type {ReactElement} from 'react';

import {
  Banner,
  EmptyState,
  ErrorState,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonList,
} from '../../components';
import {useListChannelConnectionsQuery} from '../../features/channels/intakeApi';
import type {ScreenProps} from '../../navigation/routes';
import {getErrorText} from '../../services/errorText';
import {ConnectionActions} from './components/ConnectionActions';
import {ConnectionCard} from './components/ConnectionCard';
import {CredentialValue} from './components/CredentialValue';
import {DeliveryRow} from './components/DeliveryRow';
import {KIND_APPEARANCE} from './labels';

export function SalesChannelScreen({route}: ScreenProps<'SalesChannel'>): ReactElement {
  const {data, error, refetch} = useListChannelConnectionsQuery();
  const connection = data?.connections.find(({id}) => id === route.params.connectionId);
  if (!connection) {
    return (
      <Screen title="Channel">
        {error ? (
          <ErrorState message={getErrorText(error)} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={3} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title="Channel"
      onRefresh={refetch}
      footer={<ConnectionActions connection={connection} onChanged={refetch} />}>
      {connection.signature_failed_at !== null && (
        <Banner
          tone="danger"
          title="Orders are being turned away"
          message="The store is using the wrong secret. Get a new one and paste it into each webhook, then save the missed orders again in WooCommerce."
        />
      )}
      <ConnectionCard connection={connection}>
        <CredentialValue label={KIND_APPEARANCE[connection.kind].urlLabel} value={connection.url} />
      </ConnectionCard>
      <SectionHeader title="Recent activity" />
      {connection.deliveries.length === 0 ? (
        <EmptyState
          icon="tray-arrow-down"
          tone="neutral"
          title="Nothing received"
          message="Place a test order in your store to see it here."
        />
      ) : (
        <RowGroup>
          {connection.deliveries.map(delivery => (
            <DeliveryRow key={delivery.id} delivery={delivery} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
