import {memo} from 'react';
import {Stack, Text} from '../../../components';
import type {ReceivedLine} from '../../../features/catalogue/stockReceiptSlice';
import {formatDelta, formatNumber} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {ShelfRow} from '../../components/products/ShelfRow';

interface ReceivedLineRowProps extends ReceivedLine {
  onEdit: (productId: string) => void;
}

export const ReceivedLineRow = memo(({productId, qty, onEdit}: ReceivedLineRowProps) => {
  const stock = useAppSelector(state => selectProductById(state, productId)?.stock ?? 0);
  return (
    <ShelfRow
      productId={productId}
      trailing={
        <Stack gap="xxs" align="flex-end">
          <Text variant="subheading" color="success">
            {formatDelta(qty)}
          </Text>
          <Text variant="small" color="muted">
            {`Makes ${formatNumber(stock + qty)}`}
          </Text>
        </Stack>
      }
      accessibilityHint="Changes the quantity"
      onPress={() => onEdit(productId)}
    />
  );
});
