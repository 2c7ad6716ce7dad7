import type {ReactElement} from 'react';
import {Button, ListRow, RowGroup, Sheet, Tag, Text, type Action} from '../../../components';
import type {BlockedProduct} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {ProductPhoto} from '../../../features/photos';
import {formatCount, formatNumber} from '../../../formatting';

const VISIBLE_PRODUCT_COUNT = 20;

export interface StockProblem {
  code: 'product_unavailable' | 'insufficient_stock';
  products: BlockedProduct[];
}

interface StockProblemSheetProps {
  problem: StockProblem;
  /** An alternative action, such as saving without confirming. */
  fallbackAction?: Action;
  onOverride: () => unknown;
  onClose: () => void;
}

function getExplanation(isShort: boolean, canOverride: boolean): string {
  if (!isShort) {
    return "An order can't be confirmed with an unavailable product. Remove it, or make it available in the catalogue.";
  }
  return canOverride
    ? 'If you confirm anyway, stock goes below zero until more is received.'
    : 'Only a manager or Admin can confirm an order with short stock.';
}

export function StockProblemSheet({
  problem: {code, products},
  fallbackAction,
  onOverride,
  onClose,
}: StockProblemSheetProps): ReactElement {
  const isShort = code === 'insufficient_stock';
  const canOverride = usePermission('orders.override') && isShort;
  const hiddenCount = products.length - VISIBLE_PRODUCT_COUNT;
  return (
    <Sheet
      isOpen
      title={isShort ? 'Not enough stock' : 'Product unavailable'}
      onClose={onClose}
      footer={
        <>
          {canOverride && <Button label="Confirm anyway" onPress={onOverride} />}
          <Button
            {...(fallbackAction ?? {label: 'Back to order', onPress: onClose})}
            variant="secondary"
          />
        </>
      }>
      <Text color="muted">{getExplanation(isShort, canOverride)}</Text>
      <RowGroup>
        {products.slice(0, VISIBLE_PRODUCT_COUNT).map(({product_id, name, stock, required_qty}) => (
          <ListRow
            key={product_id}
            title={name}
            subtitle={
              isShort && `${formatNumber(required_qty)} needed · ${formatNumber(stock)} in stock`
            }
            leading={<ProductPhoto productId={product_id} name={name} />}
            trailing={
              isShort ? (
                <Tag
                  tone="warning"
                  label={`${formatNumber(required_qty - Math.max(stock, 0))} short`}
                />
              ) : (
                <Tag tone="danger" label="Unavailable" />
              )
            }
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Text color="muted" align="center">
          and {formatCount(hiddenCount, 'more product')}
        </Text>
      )}
    </Sheet>
  );
}
