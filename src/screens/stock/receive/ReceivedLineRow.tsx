import {memo, type ReactElement} from 'react';
import {ListRow, Stepper, useIsCompactWidth} from '../../../components';
import {MAX_STOCK_QTY} from '../../../domain';
import {setReceivedQty, type ReceivedLine} from '../../../features/catalogue/stockReceiptSlice';
import {ProductPhoto} from '../../../features/photos';
import {formatNumber} from '../../../formatting';
import {useAppDispatch, useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';

export const ReceivedLineRow = memo(({productId, qty}: ReceivedLine) => {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactWidth();
  const product = useAppSelector(state => selectProductById(state, productId));
  const {name = 'Unknown product', stock = 0} = product ?? {};
  const changeQty = (nextQty: number) => dispatch(setReceivedQty({productId, qty: nextQty}));

  return (
    <ListRow
      title={name}
      subtitle={`Stock ${formatNumber(stock)} → ${formatNumber(stock + qty)}`}
      leading={!isCompact && <ProductPhoto productId={productId} name={name} />}
      control={
        <Stepper
          key={productId}
          label={`Quantity of ${name}`}
          value={qty}
          min={1}
          max={MAX_STOCK_QTY}
          onChange={changeQty}
          remove={{label: `Remove ${name}`, onPress: () => changeQty(0)}}
        />
      }
    />
  );
});
