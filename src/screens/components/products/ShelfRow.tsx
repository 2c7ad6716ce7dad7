import type {ReactElement} from 'react';
import {ListRow, type ListRowProps} from '../../../components';
import {formatShelf} from '../../../features/catalogue/shelfOrder';
import {ProductPhoto} from '../../../features/photos';
import {joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';

interface ShelfRowProps extends Partial<ListRowProps> {
  productId: string;
}

/** A product row with the photo, name, shelf and SKU. */
export function ShelfRow({productId, ...rowProps}: ShelfRowProps): ReactElement {
  const product = useAppSelector(state => selectProductById(state, productId));
  const title = rowProps.title ?? product?.name ?? 'Unknown product';
  return (
    <ListRow
      {...rowProps}
      title={title}
      subtitle={joinDetails(formatShelf(product), product?.sku)}
      leading={rowProps.leading ?? <ProductPhoto productId={productId} name={title} />}
    />
  );
}
