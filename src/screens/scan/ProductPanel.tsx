import type {ReactElement} from 'react';
import {Divider, ProductTile, Stack, Tag} from '../../components';
import {isLowStock, isSellable, type Product} from '../../domain';
import {useFormatter} from '../../features/business/useFormatter';
import {formatNumber} from '../../formatting';
import {useAppSelector} from '../../store';
import {selectProductById} from '../../sync';
import {FigureRow, type Figure} from '../components/FigureRow';
import {LookupHeading} from './LookupHeading';

const NO_VALUE = '–';

interface ProductPanelProps {
  productId: string;
  onClose: () => void;
}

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

export function ProductPanel({productId, onClose}: ProductPanelProps): ReactElement | null {
  const {formatMoney} = useFormatter();
  const product = useAppSelector(state => selectProductById(state, productId));
  if (!product) {
    return null;
  }
  return (
    <Stack>
      <LookupHeading
        leading={<ProductTile name={product.name} size={48} />}
        title={product.name}
        detail={product.sku}
        tag={
          !isSellable(product) && (
            <Tag label={product.is_archived ? 'Archived' : 'Unavailable'} tone="danger" />
          )
        }
        onClose={onClose}
      />
      <Divider />
      <FigureRow
        variant="heading"
        figures={[
          {label: 'Price', value: formatMoney(product.price_cents), color: 'link'},
          buildStockFigure(product),
          {label: 'Shelf', value: product.shelf_location ?? NO_VALUE},
        ]}
      />
    </Stack>
  );
}
