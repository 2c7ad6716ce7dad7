import type {ReactElement} from 'react';
import {isLowStock, type Product} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatNumber} from '../../../formatting';
import {FigureRow, type Figure} from '../FigureRow';

const NO_VALUE = '–';

function buildStockFigure(product: Product): Figure {
  if (!product.is_stock_tracked) {
    return {label: 'Not tracked', value: NO_VALUE};
  }
  const value = formatNumber(product.stock);
  if (product.stock <= 0) {
    return {label: 'None left', value, color: 'danger'};
  }
  return isLowStock(product)
    ? {label: 'Low stock', value, color: 'warning'}
    : {label: 'In stock', value, color: 'success'};
}

export function ProductFigures({product}: {product: Product}): ReactElement {
  const {formatMoney} = useFormatter();
  return (
    <FigureRow
      variant="heading"
      figures={[
        {label: 'Price', value: formatMoney(product.price_cents), color: 'link'},
        buildStockFigure(product),
        {label: 'Shelf', value: product.shelf_location ?? NO_VALUE},
      ]}
    />
  );
}
