import {useState, type ReactElement} from 'react';
import {
  EmptyState,
  ErrorState,
  Screen,
  SkeletonList,
  useIsCoveredBySheet,
} from '../../../components';
import type {Order} from '../../../domain';
import {getErrorText} from '../../../services/errorText';
import {useOrder} from '../../../sync/hooks';

interface OrderLoaderProps {
  /** The screen's title until the order is available. */
  title: string;
  orderId: string;
  children: (order: Order) => ReactElement;
}

/** Renders a screen for an order, or the loading, missing and error states in its place. */
export function OrderLoader({title, orderId, children}: OrderLoaderProps): ReactElement {
  const {order, error, retry} = useOrder(orderId);
  const [lastOrder, setLastOrder] = useState(order);
  if (order && order !== lastOrder) {
    setLastOrder(order);
  }
  // An order that leaves the cache stays mounted under an open sheet, which may hold user input.
  const isRetained = useIsCoveredBySheet() && lastOrder?.id === orderId;
  const shownOrder = order ?? (isRetained ? lastOrder : undefined);
  if (shownOrder) {
    return children(shownOrder);
  }
  const isMissing = error?.code === 'not_found';
  return (
    <Screen title={title}>
      {!error && <SkeletonList rowCount={4} />}
      {isMissing && (
        <EmptyState
          icon="receipt-text-remove-outline"
          tone="neutral"
          title="This order isn't available"
          message="It may have been given to another driver, or it was never saved."
        />
      )}
      {error && !isMissing && (
        <ErrorState title="This order didn't load" message={getErrorText(error)} onRetry={retry} />
      )}
    </Screen>
  );
}
