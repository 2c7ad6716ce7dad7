import type {ReactElement} from 'react';
import {Switch} from '../../../components';
import type {Product} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {useQueueChange} from '../../../sync/hooks';

export function AvailabilitySwitch({product}: {product: Product}): ReactElement | null {
  const canManage = usePermission('products.manage');
  const queueChange = useQueueChange();
  if (!canManage || product.is_archived) {
    return null;
  }
  return (
    <Switch
      label={`${product.name} available`}
      value={product.available}
      onChange={available =>
        queueChange({type: 'product.update', product_id: product.id, available})
      }
    />
  );
}
