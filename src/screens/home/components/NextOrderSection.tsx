import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  Stack,
  StatusTag,
  Text,
} from '../../../components';
import {formatOrderNumber} from '../../../domain';
import {formatUnitCount} from '../../../features/orders/unitCount';
import {selectNextOrderToPack} from '../../../features/packing/packingSelectors';
import {selectOrdersToPack} from '../../../features/packing/selectOrdersToPack';
import {formatNumber, FULFILMENT_LABELS, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {DueTag} from '../../components/orders/DueTag';
import {getStartPackingLabel, useStartPacking} from '../../packing/useStartPacking';

export function NextOrderSection(): ReactElement {
  const navigation = useNavigation();
  const orders = useAppSelector(selectOrdersToPack);
  const order = useAppSelector(selectNextOrderToPack) ?? orders[0];
  const startPacking = useStartPacking();

  if (!order) {
    return (
      <RowGroup>
        <ListRow
          title="Nothing to pack"
          subtitle="Orders appear here as soon as they're confirmed."
          leading={<IconTile icon="check-all" tone="success" />}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionHeader
        title={`Next to pack · ${formatNumber(orders.length)} waiting`}
        action={{label: 'Pick list', onPress: () => navigation.navigate('PickList')}}
      />
      <Card>
        <Row wrap>
          <Text variant="overline" color="muted" fill>
            {formatOrderNumber(order)}
          </Text>
          <DueTag order={order} />
          <StatusTag status={order.status} />
        </Row>
        <Stack gap="xxs">
          <Text variant="title" numberOfLines={2}>
            {order.customer_name}
          </Text>
          <Text color="muted">
            {joinDetails(formatUnitCount(order.lines), FULFILMENT_LABELS[order.fulfilment_method])}
          </Text>
        </Stack>
        <Button
          label={getStartPackingLabel(order)}
          icon="barcode-scan"
          onPress={() => startPacking(order)}
        />
      </Card>
    </>
  );
}
