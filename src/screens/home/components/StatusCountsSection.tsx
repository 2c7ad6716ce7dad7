import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  IconTile,
  SectionHeader,
  Stack,
  STATUS_APPEARANCE,
  Text,
  Touchable,
  useIsCompactWidth,
} from '../../../components';
import {isClosedStatus, ORDER_STATUSES, type OrderStatus} from '../../../domain';
import type {OrderFilter} from '../../../features/orders/orderFilter';
import {useStatusCounts} from '../../../features/orders/useStatusCounts';
import {formatNumber, STATUS_LABELS} from '../../../formatting';
import {navigateToTab} from '../../../navigation/navigateToTab';
import {spacing} from '../../../theme';

const SHORT_LABELS: Record<OrderStatus, string> = {...STATUS_LABELS, out_for_delivery: 'Out'};

export function StatusCountsSection(): ReactElement {
  const navigation = useNavigation();
  const counts = useStatusCounts();
  const isCompact = useIsCompactWidth();
  const openOrders = (filter: OrderFilter) => navigateToTab(navigation, 'Orders', {filter});

  return (
    <>
      <SectionHeader title="Today" action={{label: 'All orders', onPress: () => openOrders({})}} />
      <Card gap="none" style={styles.grid}>
        {ORDER_STATUSES.map(status => {
          const count = counts[status] ?? 0;
          return (
            <Touchable
              key={status}
              aria-label={`${count} ${STATUS_LABELS[status]}`}
              onPress={() => openOrders({status, isClosedToday: isClosedStatus(status)})}
              style={[styles.cell, isCompact && styles.wideCell]}>
              <IconTile {...STATUS_APPEARANCE[status]} size={34} />
              <Stack gap="none" fill>
                <Text variant="subheading" color={count === 0 ? 'muted' : 'text'}>
                  {formatNumber(count)}
                </Text>
                <Text variant="small" color="muted" numberOfLines={1}>
                  {SHORT_LABELS[status]}
                </Text>
              </Stack>
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: 0,
  },
  cell: {
    width: '33.3%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingVertical: spacing.xs,
  },
  wideCell: {width: '50%'},
});
