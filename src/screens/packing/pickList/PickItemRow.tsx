import {memo} from 'react';
import {CheckboxRow, Text, useIsCompactWidth} from '../../../components';
import {selectIsPicked, type PickItem} from '../../../features/packing/pickList';
import {setPickedQty} from '../../../features/packing/pickListSlice';
import {ProductPhoto} from '../../../features/photos';
import {formatCount, formatNumber, joinDetails} from '../../../formatting';
import {useAppDispatch, useAppSelector} from '../../../store';

const MAX_NAMED_ORDER_COUNT = 3;

function describeItem({product, orderQtys}: PickItem): string {
  if (orderQtys.length === 1) {
    return joinDetails(product.sku, orderQtys[0]?.orderNumber);
  }
  if (orderQtys.length > MAX_NAMED_ORDER_COUNT) {
    return joinDetails(product.sku, formatCount(orderQtys.length, 'order'));
  }
  const shares = orderQtys.map(
    ({orderNumber, qty}) => `${formatNumber(qty)}\u00A0for\u00A0${orderNumber}`,
  );
  return `${product.sku}\n${joinDetails(...shares)}`;
}

export const PickItemRow = memo(({item}: {item: PickItem}) => {
  const {product, qty} = item;
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactWidth();
  const isPicked = useAppSelector(state => selectIsPicked(state, item));
  const color = isPicked ? 'muted' : 'text';
  return (
    <CheckboxRow
      title={product.name}
      titleColor={color}
      subtitle={describeItem(item)}
      leading={!isCompact && <ProductPhoto productId={product.id} name={product.name} />}
      trailing={
        <Text variant="heading" color={color}>
          × {formatNumber(qty)}
        </Text>
      }
      isChecked={isPicked}
      onPress={() => dispatch(setPickedQty({productId: product.id, qty: isPicked ? 0 : qty}))}
    />
  );
});
