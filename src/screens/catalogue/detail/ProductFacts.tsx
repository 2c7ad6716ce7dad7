import type {ReactElement} from 'react';
import {RowGroup, SettingsRow} from '../../../components';
import {listBarcodes, type Product} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {usePermission} from '../../../features/business/usePermission';
import {formatNumber} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectShelfQty} from '../../../sync';
import {AvailabilitySwitch} from '../components/AvailabilitySwitch';

export function ProductFacts({product}: {product: Product}): ReactElement {
  const {formatDateTime} = useFormatter();
  const canManage = usePermission('products.manage');
  const qtyToPack = useAppSelector(state => selectShelfQty(state, product.id)) - product.stock;
  const threshold = product.low_stock_threshold;
  const barcodes = listBarcodes(product);

  return (
    <RowGroup>
      {canManage && !product.is_archived && (
        <SettingsRow
          icon="storefront-outline"
          tone="success"
          title="Available to sell"
          control={<AvailabilitySwitch product={product} />}
        />
      )}
      <SettingsRow
        icon="barcode"
        title={barcodes.length > 1 ? 'Barcodes' : 'Barcode'}
        subtitle={barcodes.join('\n') || 'None yet'}
      />
      {product.is_stock_tracked && (
        <SettingsRow
          icon="bell-outline"
          tone="warning"
          title="Low-stock alert"
          subtitle={threshold > 0 ? `At ${formatNumber(threshold)} or fewer` : 'When none are left'}
        />
      )}
      {qtyToPack > 0 && (
        <SettingsRow
          icon="package-variant"
          tone="teal"
          title={`${formatNumber(qtyToPack)} waiting to be packed`}
          subtitle="Sold, but still on the shelf"
        />
      )}
      {product.last_counted_at !== null && (
        <SettingsRow
          icon="clipboard-check-outline"
          tone="purple"
          title="Last counted"
          subtitle={formatDateTime(product.last_counted_at)}
        />
      )}
    </RowGroup>
  );
}
