import type {ReactElement} from 'react';
import {IconButton, ListRow} from '../../../components';
import type {Product} from '../../../domain';
import {ProductPhoto} from '../../../features/photos';
import {PriceAndStock} from './PriceAndStock';

interface ProductOptionRowProps {
  product: Product;
  orderedQty: number;
  /** The row adds the product and finishes. */
  onSelect: (product: Product) => void;
  /** The plus button adds it and leaves the list open. */
  onAdd: (product: Product) => void;
}

export function ProductOptionRow({
  product,
  orderedQty,
  onSelect,
  onAdd,
}: ProductOptionRowProps): ReactElement {
  return (
    <ListRow
      title={product.name}
      subtitle={
        <PriceAndStock
          priceCents={product.price_cents}
          product={product}
          requiredQty={Math.max(orderedQty, 1)}
        />
      }
      leading={<ProductPhoto productId={product.id} name={product.name} />}

      control={
        <IconButton
          icon="plus-circle-outline"
          label={`Add one ${product.name}`}
          color="link"
          badgeCount={orderedQty}
          onPress={() => onAdd(product)}
        />
      }
      onPress={() => onSelect(product)}
    />
  );
}
