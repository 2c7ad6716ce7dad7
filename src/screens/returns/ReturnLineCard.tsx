import type {ReactElement} from 'react';
import {Card, Divider, Icon, Row, Stack, Stepper, Text} from '../../components';
import {useFormatter} from '../../features/business/useFormatter';
import {ProductPhoto} from '../../features/photos';
import {
  getReturnableQty,
  type DraftReturnLine,
  type ReturnQtyField,
} from '../../features/returns/returnDraft';
import {formatNumber, joinDetails} from '../../formatting';

const QTY_ROWS = [
  {field: 'restock_qty', label: 'Restock', icon: 'package-down', color: 'success'},
  {field: 'write_off_qty', label: 'Write off', icon: 'trash-can-outline', color: 'danger'},
] as const;

interface ReturnLineCardProps {
  draftLine: DraftReturnLine;
  onChange: (lineId: string, field: ReturnQtyField, qty: number) => void;
}

export function ReturnLineCard({draftLine, onChange}: ReturnLineCardProps): ReactElement {
  const {formatMoney} = useFormatter();
  const {line} = draftLine;
  return (
    <Card gap="sm">
      <Row gap="md">
        <ProductPhoto productId={line.product_id} name={line.name} />
        <Stack gap="xxs" fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {line.name}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              `${formatNumber(line.qty)} × ${formatMoney(line.unit_price_cents)}`,
              line.returned_qty > 0 && `${formatNumber(line.returned_qty)} already returned`,
            )}
          </Text>
        </Stack>
      </Row>
      <Divider />
      {QTY_ROWS.map(({field, label, icon, color}) => (
        <Row key={field}>
          <Icon name={icon} size={20} color={color} />
          <Text fill>{label}</Text>
          <Stepper
            label={`${label} ${line.name}`}
            value={draftLine[field]}
            max={getReturnableQty(line)}
            onChange={qty => onChange(line.id, field, qty)}
          />
        </Row>
      ))}
    </Card>
  );
}
