import type {ReactElement} from 'react';
import {EmptyState, Screen} from '../../../components';
import type {Product} from '../../../domain';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {useRefresh} from '../../../sync/hooks';

interface ProductLoaderProps {
  productId: string;
  /** The screen's title while the product is missing. */
  title: string;
  children: (product: Product) => ReactElement;
}

export function ProductLoader({productId, title, children}: ProductLoaderProps): ReactElement {
  const product = useAppSelector(state => selectProductById(state, productId));
  const refresh = useRefresh();
  if (product) {
    return children(product);
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon="tag-off-outline"
        title="Product not found"
        message="It wasn't saved, or it hasn't reached this phone yet."
        action={{label: 'Try again', icon: 'refresh', onPress: refresh}}
      />
    </Screen>
  );
}
