import type {ReactElement} from 'react';
import {PendingTag, Tag} from '../../../components';
import type {Product} from '../../../domain';
import {useAppSelector} from '../../../store';
import {selectIsPending} from '../../../sync';

/** Shows the most important of archived, unavailable and pending. */
export function ProductStateTag({product}: {product: Product}): ReactElement | null {
  const isPending = useAppSelector(state => selectIsPending(state, product.id));
  if (product.is_archived) {
    return <Tag label="Archived" />;
  }
  if (!product.available) {
    return <Tag label="Unavailable" />;
  }
  return isPending ? <PendingTag /> : null;
}
