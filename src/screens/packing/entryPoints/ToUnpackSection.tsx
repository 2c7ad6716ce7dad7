import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconTile, ListRow, RowGroup, SectionHeader} from '../../../components';
import {formatOrderNumber} from '../../../domain';
import {countPackedUnits} from '../../../features/packing/packingProgress';
import {selectOrdersToUnpack} from '../../../features/packing/packingSelectors';
import {formatCount, formatNumber, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';

const VISIBLE_ORDER_COUNT = 5;

export function ToUnpackSection(): ReactElement | null {
  const navigation = useNavigation();
  const orders = useAppSelector(selectOrdersToUnpack);
  if (orders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={joinDetails('To unpack', formatNumber(orders.length))} />
      <RowGroup>
        {orders.slice(0, VISIBLE_ORDER_COUNT).map(order => (
          <ListRow
            key={order.id}
            title={order.customer_name}
            subtitle={joinDetails(
              formatOrderNumber(order),
              `${formatCount(countPackedUnits(order.lines), 'item')} to put back`,
            )}
            leading={<IconTile icon="package-variant-remove" tone="warning" />}
            hasChevron
            onPress={() => navigation.navigate('Pack', {orderId: order.id})}
          />
        ))}
      </RowGroup>
    </>
  );
}
