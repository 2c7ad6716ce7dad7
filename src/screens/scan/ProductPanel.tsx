import type {ReactElement} from 'react';
import {Button, Divider, Row, Stack, Tag} from '../../components';
import {isSellable} from '../../domain';
import {ProductPhoto} from '../../features/photos';
import {useAppSelector} from '../../store';
import {selectProductById} from '../../sync';
import {useProductActions} from '../catalogue/components/useProductActions';
import {ProductFigures} from '../components/products/ProductFigures';
import {LookupHeading} from './LookupHeading';

interface ProductPanelProps {
  productId: string;
  onClose: () => void;
}

export function ProductPanel({productId, onClose}: ProductPanelProps): ReactElement | null {
  const {actions, sheets} = useProductActions();
  const product = useAppSelector(state => selectProductById(state, productId));
  if (!product) {
    return null;
  }
  const {restock, print} = actions.getMenuItems(product);
  return (
    <Stack>
      <LookupHeading
        leading={<ProductPhoto productId={productId} name={product.name} size={48} />}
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
      <ProductFigures product={product} />
      <Row>
        <Button {...(restock ?? print)} variant="secondary" size="small" fill />
        <Button
          label="View product"
          size="small"
          fill
          onPress={() => actions.openDetail(product)}
        />
      </Row>
      {sheets}
    </Stack>
  );
}
