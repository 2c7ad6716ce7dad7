import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  CheckboxRow,
  EmptyState,
  GroupedRow,
  List,
  Screen,
  SectionHeader,
} from '../../../components';
import {selectOrdersToPack} from '../../../features/packing/selectOrdersToPack';
import {formatCount} from '../../../formatting';
import {navigateToTab} from '../../../navigation/navigateToTab';
import {useAppSelector} from '../../../store';
import {useRefresh} from '../../../sync/hooks';
import {spacing} from '../../../theme';
import {OrderSubtitle} from '../OrderSubtitle';

export function OrderChooser({onSubmit}: {onSubmit: (orderIds: string[]) => void}): ReactElement {
  const navigation = useNavigation();
  const refresh = useRefresh();
  const orders = useAppSelector(selectOrdersToPack);
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const orderIds = orders.map(order => order.id);
  const chosenIds = orderIds.filter(id => checkedIds.has(id));
  const isAllChosen = chosenIds.length === orders.length;

  const toggleOrder = (orderId: string) =>
    setCheckedIds(
      new Set(
        checkedIds.has(orderId) ? chosenIds.filter(id => id !== orderId) : [...chosenIds, orderId],
      ),
    );

  if (orders.length === 0) {
    return (
      <Screen title="Pick list" onRefresh={refresh}>
        <EmptyState
          icon="format-list-checks"
          title="Nothing to pick"
          message="Confirmed orders appear here, ready to collect in one walk."
          action={{label: 'Open Orders', onPress: () => navigateToTab(navigation, 'Orders')}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Pick list"
      layout="fixed"
      footer={
        <Button
          label={
            chosenIds.length > 0 ? `Pick ${formatCount(chosenIds.length, 'order')}` : 'Pick orders'
          }
          disabledReason={chosenIds.length > 0 ? null : 'Choose at least one order'}
          onPress={() => onSubmit(chosenIds)}
        />
      }>
      <List
        data={orders}
        keyExtractor={order => order.id}
        onRefresh={refresh}
        ListHeaderComponent={
          <SectionHeader
            title="Choose orders"
            action={{
              label: isAllChosen ? 'Select none' : 'Select all',
              onPress: () => setCheckedIds(new Set(isAllChosen ? [] : orderIds)),
            }}
          />
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({item: order, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === orders.length - 1}>
            <CheckboxRow
              title={order.customer_name}
              subtitle={<OrderSubtitle order={order} />}
              isChecked={checkedIds.has(order.id)}
              onPress={() => toggleOrder(order.id)}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.lg}});
