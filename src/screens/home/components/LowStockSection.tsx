import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, RowGroup, SectionHeader, SettingsRow, Tag} from '../../../components';
import {usePermission} from '../../../features/business/usePermission';
import {selectLowStockProducts} from '../../../features/catalogue/catalogueSelectors';
import {ProductPhoto} from '../../../features/photos';
import {formatNumber} from '../../../formatting';
import {navigateToTab} from '../../../navigation/navigateToTab';
import {useAppSelector} from '../../../store';

const VISIBLE_PRODUCT_COUNT = 4;

export function LowStockSection(): ReactElement | null {
  const navigation = useNavigation();
  const products = useAppSelector(selectLowStockProducts);
  const canReadReports = usePermission('reports.read');
  if (products.length === 0) {
    return null;
  }

  const openLowStock = () => navigateToTab(navigation, 'Catalogue', {filter: 'low_stock'});

  return (
    <>
      <SectionHeader
        title="Low stock"
        action={{label: `See all ${formatNumber(products.length)}`, onPress: openLowStock}}
      />
      <RowGroup>
        {products.slice(0, VISIBLE_PRODUCT_COUNT).map(({id, name, sku, stock}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={sku}
            leading={<ProductPhoto productId={id} name={name} />}
            trailing={
              stock > 0 ? (
                <Tag label={`${formatNumber(stock)} left`} tone="warning" icon="alert-outline" />
              ) : (
                <Tag label="None left" tone="danger" icon="close-circle-outline" />
              )
            }
            onPress={() => navigation.navigate('ProductDetail', {productId: id})}
          />
        ))}
        {canReadReports && (
          <SettingsRow
            icon="cart-outline"
            title="Reorder list"
            onPress={() => navigation.navigate('ReorderList')}
          />
        )}
      </RowGroup>
    </>
  );
}
