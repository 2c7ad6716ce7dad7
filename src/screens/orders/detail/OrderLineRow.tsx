import type {ReactElement} from 'react';
import {ListRow, Row, Text, useIsCompactWidth} from '../../../components';
import type {OrderLine} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {getStockWarning} from '../../../features/orders/stockWarning';
import {ProductPhoto} from '../../../features/photos';
import {formatNumber, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {LineDetails} from '../components/LineDetails';

interface OrderLineRowProps {
  line: OrderLine;
  /** The units of the line's product that confirming the order would take from stock. */
  requiredQty: number;
  showsPackedQty: boolean;
}

export function OrderLineRow({line, requiredQty, showsPackedQty}: OrderLineRowProps): ReactElement {
  const {formatMoney} = useFormatter();
  const isCompact = useIsCompactWidth();
  const product = useAppSelector(state => selectProductById(state, line.product_id));
  const detailsText = joinDetails(
    `${formatNumber(line.qty)} × ${formatMoney(line.unit_price_cents)}`,
    showsPackedQty && `${formatNumber(line.packed_qty)} packed`,
    line.returned_qty > 0 && `${formatNumber(line.returned_qty)} returned`,
  );
  const details = (
    <LineDetails text={detailsText} warning={getStockWarning(product, requiredQty)} />
  );
  const total = <Text variant="bodyStrong">{formatMoney(line.qty * line.unit_price_cents)}</Text>;
  return (
    <ListRow
      title={line.name}
      subtitle={
        isCompact ? (
          <Row gap="xs" justify="space-between" wrap>
            {details}
            {total}
          </Row>
        ) : (
          details
        )
      }
      leading={<ProductPhoto productId={line.product_id} name={line.name} />}
      trailing={!isCompact && total}
    />
  );
}
