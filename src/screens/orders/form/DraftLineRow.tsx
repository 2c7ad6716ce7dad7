import {memo} from 'react';
import {ListRow, Stepper} from '../../../components';
import {MAX_LINE_QTY, MIN_LINE_QTY} from '../../../domain';
import type {DraftLine} from '../../../features/orders/form/draftLines';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {PriceAndStock} from './PriceAndStock';

interface DraftLineRowProps {
  line: DraftLine;
  requiredQty: number;
  onPress: (line: DraftLine) => void;
  onChange: (line: DraftLine) => void;
  onRemove: (line: DraftLine) => void;
}

export const DraftLineRow = memo(
  ({line, requiredQty, onPress, onChange, onRemove}: DraftLineRowProps) => {
    const product = useAppSelector(state => selectProductById(state, line.product_id));
    return (
      <ListRow
        title={line.name}
        subtitle={
          <PriceAndStock
            priceCents={line.unit_price_cents}
            product={product}
            requiredQty={requiredQty}
          />
        }
        accessibilityHint="Change the price or remove the item"
        onPress={() => onPress(line)}
        control={
          <Stepper
            key={line.id}
            label={`Quantity of ${line.name}`}
            value={line.qty}
            min={MIN_LINE_QTY}
            max={MAX_LINE_QTY}
            remove={{label: `Remove ${line.name}`, onPress: () => onRemove(line)}}
            onChange={qty => onChange({...line, qty})}
          />
        }
      />
    );
  },
);
