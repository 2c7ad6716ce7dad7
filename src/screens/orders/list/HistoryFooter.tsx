import type {ReactElement} from 'react';
import {Banner, Button, SkeletonList} from '../../../components';
import type {HistoryStatus} from '../../../features/orders/useOrderList';

interface HistoryFooterProps {
  status: HistoryStatus;
  onLoadMore: () => void;
}

export function HistoryFooter({status, onLoadMore}: HistoryFooterProps): ReactElement | null {
  switch (status) {
    case 'loading':
      return <SkeletonList rowCount={1} />;
    case 'more':
      return <Button label="Load older orders" variant="link" onPress={onLoadMore} />;
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="Older orders will load when you're back online."
        />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          message="Older orders didn't load."
          action={{label: 'Try again', onPress: onLoadMore}}
        />
      );
    case 'complete':
      return null;
  }
}
