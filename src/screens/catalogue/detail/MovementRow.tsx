import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconTile, ListRow, Stack, Text, useIsCompactWidth} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import type {ListedMovement} from '../../../features/catalogue/useStockMovements';
import {formatDelta, formatNumber, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectMemberById} from '../../../sync';
import {MOVEMENT_APPEARANCE} from '../../components/products/movementAppearance';

const PENDING_TILE = {icon: 'cloud-upload-outline', tone: 'neutral'} as const;

interface MovementRowProps {
  movement: ListedMovement;
  index: number;
}

export function MovementRow({movement, index}: MovementRowProps): ReactElement {
  const {delta, member_id, order_id, order_number, note, isPending} = movement;
  const isCompact = useIsCompactWidth();
  const navigation = useNavigation();
  const {formatDateTime} = useFormatter();
  const author = useAppSelector(state =>
    member_id ? (selectMemberById(state, member_id)?.name ?? 'Former member') : 'Sales channel',
  );
  const {label, icon, tone} = MOVEMENT_APPEARANCE[movement.reason];
  const title = joinDetails(label, order_number !== null && `#${order_number}`);
  const details = joinDetails(author, isPending ? 'Waiting to send' : formatDateTime(movement.at));
  const subtitle = note ? `${note}\n${details}` : details;
  const balance = `Stock ${formatNumber(movement.balance)}`;

  return (
    <ListRow
      accessible
      testID={`stock-movement-${index}`}
      title={title}
      subtitle={subtitle}
      leading={!isCompact && <IconTile {...(isPending ? PENDING_TILE : {icon, tone})} size={36} />}
      trailing={
        <Stack gap="xxs" align="flex-end">
          <Text variant="subheading" color={delta > 0 ? 'success' : 'text'}>
            {formatDelta(delta)}
          </Text>
          <Text variant="small" color="muted">
            {balance}
          </Text>
        </Stack>
      }
      onPress={order_id ? () => navigation.navigate('OrderDetail', {orderId: order_id}) : undefined}
    />
  );
}
