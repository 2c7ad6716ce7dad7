import {useState, type ReactElement} from 'react';
import {Banner, Button, ListRow, Row, RowGroup, Sheet, Stepper} from '../../../components';
import type {OrderLine} from '../../../domain';
import {buildPack} from '../../../features/packing/packingActions';
import {canEnterQuantity} from '../../../features/packing/packingProgress';
import {formatNumber} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {useQueueChange} from '../../../sync/hooks';
import {ShelfRow} from '../../components/products/ShelfRow';

interface PackedQuantitySheetProps {
  orderId: string;
  line: OrderLine;
  onSaved: () => void;
  onClose: () => void;
}

export function PackedQuantitySheet({
  orderId,
  line,
  onSaved,
  onClose,
}: PackedQuantitySheetProps): ReactElement {
  const queueChange = useQueueChange();
  const product = useAppSelector(state => selectProductById(state, line.product_id));
  const [qty, setQty] = useState(line.packed_qty);
  const isEditable = canEnterQuantity(line, product);

  const saveQuantity = async (packedQty: number) => {
    const delta = packedQty - line.packed_qty;
    if (delta === 0 || (await queueChange(buildPack(orderId, line.id, delta)))) {
      onSaved();
      onClose();
    }
  };

  const footer = isEditable ? (
    <Row>
      <Button
        label={`All ${formatNumber(line.qty)} packed`}
        variant="secondary"
        fill
        onPress={() => saveQuantity(line.qty)}
      />
      <Button label="Save" fill onPress={() => saveQuantity(qty)} />
    </Row>
  ) : (
    <Button label="Back to scanning" icon="barcode-scan" onPress={onClose} />
  );

  return (
    <Sheet isOpen title="Enter quantity" footer={footer} onClose={onClose}>
      <RowGroup>
        <ShelfRow productId={line.product_id} title={line.name} />
        {isEditable && (
          <ListRow
            title="In the parcel"
            subtitle={`${formatNumber(line.qty)} ordered`}
            control={
              <Stepper label="Packed quantity" value={qty} max={line.qty} onChange={setQty} />
            }
          />
        )}
      </RowGroup>
      {!isEditable && (
        <Banner
          title="Scan one first"
          message="That confirms it's the right product. If the barcode won't scan, type it or the SKU."
        />
      )}
    </Sheet>
  );
}
