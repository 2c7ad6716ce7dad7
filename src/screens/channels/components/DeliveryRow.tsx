import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {IconTile, ListRow, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {joinDetails} from '../../../formatting';
import type {ChannelDelivery} from '../../../services/generatedApi';
import {OUTCOME_APPEARANCE} from '../../components/importOutcomeAppearance';

const APPEARANCE = {
  ...OUTCOME_APPEARANCE,
  received: {label: 'Received', icon: 'clock-outline', tone: 'neutral'},
  failed: {label: 'Not accepted', icon: 'alert-circle-outline', tone: 'danger'},
  skipped: {...OUTCOME_APPEARANCE.skipped, tone: 'neutral'},
} as const;

export function DeliveryRow({delivery}: {delivery: ChannelDelivery}): ReactElement {
  const navigation = useNavigation();
  const {formatDateTime} = useFormatter();
  const {external_number, order_id, detail, received_at} = delivery;
  const {label, icon, tone} = APPEARANCE[delivery.outcome];
  const canOpen = order_id !== null || delivery.outcome === 'waiting';
  const openOrder = () =>
    order_id
      ? navigation.navigate('OrderDetail', {orderId: order_id})
      : navigation.navigate('OrdersToMatch');
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={32} />}
      title={joinDetails(external_number && `Store order ${external_number}`, label)}
      subtitle={
        <>
          {detail !== null && (
            <Text variant="caption" numberOfLines={6}>
              {detail}
            </Text>
          )}
          <Text variant="small" color="muted">
            {formatDateTime(received_at)}
          </Text>
        </>
      }
      hasChevron={canOpen}
      onPress={canOpen ? openOrder : undefined}
    />
  );
}
