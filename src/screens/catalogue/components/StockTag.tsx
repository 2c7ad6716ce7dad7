import type {ReactElement} from 'react';
import {Tag} from '../../../components';
import {isLowStock, type Product} from '../../../domain';
import {formatNumber} from '../../../formatting';

interface StockTagProps {
  product: Product;
  /** Shows an icon and the number only. */
  isShort?: boolean;
}

export function StockTag({product, isShort}: StockTagProps): ReactElement {
  const stock = formatNumber(product.stock);
  if (!product.is_stock_tracked) {
    return <Tag label={isShort ? '∞' : 'Not tracked'} />;
  }
  if (product.stock <= 0) {
    const label = product.stock === 0 ? 'None left' : `${formatNumber(-product.stock)} short`;
    return <Tag label={isShort ? stock : label} tone="danger" icon="close-circle-outline" />;
  }
  if (isLowStock(product)) {
    return <Tag label={isShort ? stock : `Low · ${stock}`} tone="warning" icon="alert-outline" />;
  }
  return <Tag label={isShort ? stock : `${stock} in stock`} tone="success" />;
}
