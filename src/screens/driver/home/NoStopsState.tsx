import type {ReactElement} from 'react';
import {EmptyState} from '../../../components';

export function NoStopsState({hasDelivered}: {hasDelivered: boolean}): ReactElement {
  return (
    <EmptyState
      icon={hasDelivered ? 'check-all' : 'truck-outline'}
      tone={hasDelivered ? 'success' : 'primary'}
      title={hasDelivered ? 'All delivered' : 'No deliveries yet'}
      message="Keep Packrun open to get an alert for each new delivery."
    />
  );
}
