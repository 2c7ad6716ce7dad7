import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Banner, Button, Screen, useDiscardGuard, useToast} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {
  applyOrderEdits,
  findOrderEdits,
  hasOrderEdits,
} from '../../../features/orders/form/orderEdits';
import {convertToFormValues} from '../../../features/orders/form/orderFormValues';
import {buildOrderUpdate} from '../../../features/orders/orderPayloads';
import {useAppStore} from '../../../store';
import {getOrderBase} from '../../../sync';
import {useOrderSubmission} from '../components/useOrderSubmission';
import {OrderEditor} from './OrderEditor';
import {OrderTotalBar} from './OrderTotalBar';
import {useOrderEditor} from './useOrderEditor';

export function EditOrderForm({order}: {order: Order}): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useToast();
  const {currency} = useFormatter();
  const {submitOrder, stockSheet} = useOrderSubmission();

  // Edits are relative to this snapshot, while `order` follows other devices.
  const takeSnapshot = () => ({order, base: getOrderBase(store.getState(), order.id)});
  const [snapshot, setSnapshot] = useState(takeSnapshot);
  const [hasConflict, setHasConflict] = useState(false);
  const editor = useOrderEditor(order.id, {
    values: convertToFormValues(snapshot.order, currency),
    lines: snapshot.order.lines,
  });
  const edits = findOrderEdits(snapshot.order, editor.input.fields, editor.lines);
  const {discardSheet, allowLeaving} = useDiscardGuard(hasOrderEdits(edits));

  const reloadOrder = () => {
    const {fields, lines} = applyOrderEdits(order, edits);
    editor.replaceContent({values: convertToFormValues(fields, currency), lines});
    setSnapshot(takeSnapshot());
    setHasConflict(true);
  };

  const closeForm = () => {
    showToast('Order updated');
    allowLeaving();
    navigation.goBack();
  };

  const saveEdits = async () => {
    if (!hasOrderEdits(edits)) {
      navigation.goBack();
    } else if (order.version !== snapshot.base.version) {
      reloadOrder();
    } else if (await editor.validateOrder()) {
      await submitOrder({
        payloads: [buildOrderUpdate(order.id, snapshot.base, edits)],
        onQueued: closeForm,
      });
    }
  };

  return (
    <Screen
      title={`Edit ${formatOrderNumber(order)}`}
      leading="close"
      layout="fixed"
      footer={
        <>
          {hasConflict && (
            <Banner
              tone="danger"
              title="Order changed on another device"
              message="Your edits are now on the latest order. Check it and save again."
            />
          )}
          <OrderTotalBar input={editor.input}>
            <Button
              label="Save changes"
              disabledReason={editor.lines.length === 0 ? 'Add an item first' : null}
              fill
              onPress={saveEdits}
            />
          </OrderTotalBar>
        </>
      }>
      <OrderEditor editor={editor} savedOrder={snapshot.order} />
      {stockSheet}
      {discardSheet}
    </Screen>
  );
}
