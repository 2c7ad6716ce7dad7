import type {ReactElement} from 'react';
import {Banner, Button, SkeletonList} from '../../components';
import type {HistoryStatus} from '../../features/requests/pagination';

interface HistoryFooterProps {
  /** The plural name of the listed records, such as "orders". */
  subject: string;
  status: HistoryStatus;
  onLoadMore: () => void;
}

export function HistoryFooter({
  subject,
  status,
  onLoadMore,
}: HistoryFooterProps): ReactElement | null {
  switch (status) {
    case 'loading':
      return <SkeletonList rowCount={1} />;
    case 'more':
      return <Button label={`Load older ${subject}`} variant="link" onPress={onLoadMore} />;
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message={`Older ${subject} will load when you're back online.`}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          message={`Older ${subject} didn't load.`}
          action={{label: 'Try again', onPress: onLoadMore}}
        />
      );
    case 'complete':
      return null;
  }
}
