import type {ReactElement} from 'react';
import {EmptyState, Text} from '../../../components';
import {SALES_RATE_DAY_COUNT} from '../../../domain';
import {formatCount} from '../../../formatting';
import type {ReorderList} from '../../../services/generatedApi';

export function ReorderSummary({list: {items, total_count}}: {list: ReorderList}): ReactElement {
  if (total_count === 0) {
    return (
      <EmptyState
        icon="cart-check"
        tone="success"
        title="Nothing to reorder"
        message="No product is low on stock, or selling fast enough to run out in that time."
      />
    );
  }
  const productCount = formatCount(total_count, 'product');
  const subject =
    items.length < total_count
      ? `The most urgent ${items.length} of ${productCount}`
      : `${productCount}, most urgent first`;
  return (
    <Text variant="caption" color="muted">
      {subject}, from {SALES_RATE_DAY_COUNT} days of sales
    </Text>
  );
}
