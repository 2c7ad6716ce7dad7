import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Button,
  CardSeparator,
  List,
  Screen,
  SectionHeader,
  Stack,
  useDiscardGuard,
  useToast,
} from '../../components';
import {sumBy, type Order} from '../../domain';
import {
  buildReturnLines,
  createReturnDraft,
  getReturnQty,
  setReturnQty,
  type ReturnQtyField,
} from '../../features/returns/returnDraft';
import {formatCount, formatOrderName} from '../../formatting';
import type {ScreenProps} from '../../navigation/routes';
import {useAppStore} from '../../store';
import {getOrderBase} from '../../sync';
import {useQueueChange} from '../../sync/hooks';
import {spacing} from '../../theme';
import {OrderLoader} from '../components/orders/OrderLoader';
import {ConfirmReturnSheet} from './ConfirmReturnSheet';
import {ReturnLineCard} from './ReturnLineCard';

const TITLE = 'Return to stock';

export function ReturnScreen({route}: ScreenProps<'ReturnToStock'>): ReactElement {
  return (
    <OrderLoader title={TITLE} orderId={route.params.orderId}>
      {order => <ReturnForm key={order.id} order={order} />}
    </OrderLoader>
  );
}

function ReturnForm({order}: {order: Order}): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const queueChange = useQueueChange();
  const showToast = useToast();
  const isFullReturn = order.status === 'failed';
  const [base] = useState(() => getOrderBase(store.getState(), order.id));
  const [initialDraft] = useState(() => createReturnDraft(order, {isFullReturn}));
  const [draft, setDraft] = useState(initialDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  const {discardSheet, allowLeaving} = useDiscardGuard(draft !== initialDraft);
  const unitCount = sumBy(draft, getReturnQty);
  const returnAllAction = {
    label: 'Return all',
    onPress: () => setDraft(createReturnDraft(order, {isFullReturn: true})),
  };

  const changeQty = (lineId: string, field: ReturnQtyField, qty: number) =>
    setDraft(
      draft.map(item =>
        item.line.id === lineId ? setReturnQty(item, field, qty, {isFullReturn}) : item,
      ),
    );

  const saveReturn = async (reason: string | null) => {
    const lines = buildReturnLines(draft);
    if (await queueChange({type: 'order.return', order_id: order.id, ...base, lines, reason})) {
      showToast(`${formatCount(unitCount, 'item')} returned`);
      allowLeaving();
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={TITLE}
      layout="fixed"
      footer={
        <Button
          label={unitCount > 0 ? `Return ${formatCount(unitCount, 'item')}` : 'Return items'}
          disabledReason={unitCount === 0 ? 'Choose what came back' : null}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <List
        data={draft}
        keyExtractor={({line}) => line.id}
        renderItem={({item}) => <ReturnLineCard draftLine={item} onChange={changeQty} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <Stack style={styles.header}>
            {isFullReturn && (
              <Banner message="The whole parcel came back. Write off anything that can't be sold again." />
            )}
            <SectionHeader
              title={formatOrderName(order)}
              action={isFullReturn ? undefined : returnAllAction}
            />
          </Stack>
        }
      />
      <ConfirmReturnSheet
        isOpen={isConfirming}
        order={order}
        draft={draft}
        onConfirm={saveReturn}
        onClose={() => setIsConfirming(false)}
      />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.md}});
