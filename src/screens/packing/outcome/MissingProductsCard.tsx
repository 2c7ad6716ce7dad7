import type {ReactElement} from 'react';
import {Banner} from '../../../components';
import {formatCount} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';

export function MissingProductsCard({productIds}: {productIds: string[]}): ReactElement {
  const firstProduct = useAppSelector(state => selectProductById(state, productIds[0]));
  const subject =
    firstProduct && productIds.length === 1
      ? firstProduct.name
      : formatCount(productIds.length, 'product');
  return (
    <Banner tone="warning" title="Stock may be wrong" message={`You ran short of ${subject}.`} />
  );
}
