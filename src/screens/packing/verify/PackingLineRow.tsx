import {memo} from 'react';
import {IconButton, Text} from '../../../components';
import {isLinePacked} from '../../../domain';
import {formatShelf} from '../../../features/catalogue/shelfOrder';
import {buildPack} from '../../../features/packing/packingActions';
import {canPackWithoutScan} from '../../../features/packing/packingProgress';
import {selectOrderLine} from '../../../features/packing/packingSelectors';
import {formatNumber, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {useQueueChange} from '../../../sync/hooks';
import {ShelfRow} from '../../components/products/ShelfRow';
import {PackedTile} from './PackedTile';

interface PackingLineRowProps {
  orderId: string;
  lineId: string;
  onEdit: (lineId: string) => void;
}

export const PackingLineRow = memo(({orderId, lineId, onEdit}: PackingLineRowProps) => {
  const queueChange = useQueueChange();
  const line = useAppSelector(state => selectOrderLine(state, orderId, lineId));
  const product = useAppSelector(state => selectProductById(state, line?.product_id));
  if (!line) {
    return null;
  }
  const isPacked = isLinePacked(line);
  const packedText = formatNumber(line.packed_qty);
  const orderedText = formatNumber(line.qty);

  return (
    <ShelfRow
      aria-label={joinDetails(
        line.name,
        `${packedText} of ${orderedText} packed`,
        formatShelf(product),
      )}
      productId={line.product_id}
      title={line.name}
      leading={isPacked ? <PackedTile /> : undefined}
      trailing={
        <Text variant="captionStrong" color="muted">
          <Text variant="subheading" color={isPacked ? 'success' : 'text'}>
            {packedText}
          </Text>
          {` / ${orderedText}`}
        </Text>
      }
      control={
        canPackWithoutScan(product) && (
          <IconButton
            icon="plus"
            variant="outlined"
            label={`Tick one ${line.name}`}
            color="link"
            isDisabled={isPacked}
            onPress={() => queueChange(buildPack(orderId, lineId, 1))}
          />
        )
      }
      onPress={() => onEdit(lineId)}
    />
  );
});
