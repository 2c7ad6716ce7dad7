import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Button, GroupedRow, List, Screen, Text, useToast} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {countPackedUnits} from '../../../features/packing/packingProgress';
import {selectLinesByShelf} from '../../../features/packing/packingSelectors';
import {formatCount, formatNumber} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {useQueueChange, useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {ShelfRow} from '../../components/products/ShelfRow';

export function UnpackView({order}: {order: Order}): ReactElement {
  const navigation = useNavigation();
  const queueChange = useQueueChange();
  const showToast = useToast();
  const refresh = useRefresh();
  const lines = useAppSelector(state => selectLinesByShelf(state, order.id));
  const packedLines = lines.filter(line => line.packed_qty > 0);
  const orderNumber = formatOrderNumber(order);
  const itemCount = formatCount(countPackedUnits(lines), 'item');

  const confirmUnpacking = async () => {
    if (await queueChange({type: 'order.unpack', order_id: order.id})) {
      showToast(`Order ${orderNumber} unpacked`);
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={`Unpack ${orderNumber}`}
      layout="fixed"
      footer={<Button label="Back on the shelf" icon="check" onPress={confirmUnpacking} />}>
      <List
        data={packedLines}
        keyExtractor={line => line.id}
        onRefresh={refresh}
        ListHeaderComponent={
          <Banner
            tone="danger"
            icon="package-variant-remove"
            title="Order cancelled"
            message={`Put back the ${itemCount} packed for ${order.customer_name}.`}
          />
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({item: line, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === packedLines.length - 1}>
            <ShelfRow
              productId={line.product_id}
              title={line.name}
              trailing={<Text variant="subheading">× {formatNumber(line.packed_qty)}</Text>}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.md}});
