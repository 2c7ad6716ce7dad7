import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button, Screen} from '../../../components';
import {isCounterSale, type PaymentMethod} from '../../../domain';
import type {OrderPrefill} from '../../../features/orders/form/orderPrefill';
import {
  buildConfirmedOrder,
  buildCounterSale,
  buildNewOrder,
  computeInputTotal,
} from '../../../features/orders/orderPayloads';
import type {ChangeInput} from '../../../sync';
import {useOrderSubmission} from '../components/useOrderSubmission';
import {ChargeSheet} from '../sale/ChargeSheet';
import {OrderEditor} from './OrderEditor';
import {OrderTotalBar} from './OrderTotalBar';
import {RestoredDraftBanner} from './RestoredDraftBanner';
import {useNewOrderDraft} from './useNewOrderDraft';

export function NewOrderForm({prefill}: {prefill: OrderPrefill}): ReactElement {
  const navigation = useNavigation();
  const {editor, isRestored, resetDraft, removeDraft} = useNewOrderDraft(prefill);
  const {submitOrder, stockSheet} = useOrderSubmission();
  const [isChargeSheetOpen, setIsChargeSheetOpen] = useState(false);
  const {input, validateOrder} = editor;
  const {orderId} = input;
  const isSale = isCounterSale(input.fields);

  const saveOrder = async (
    payloads: ChangeInput[],
    nextScreenAction = StackActions.replace('OrderDetail', {orderId}),
  ): Promise<void> => {
    if (await validateOrder()) {
      await submitOrder({
        payloads,
        fallbackAction: {label: 'Save without confirming', onPress: saveUnconfirmedOrder},
        onQueued: () => {
          removeDraft();
          navigation.dispatch(nextScreenAction);
        },
      });
    }
  };

  const saveUnconfirmedOrder = () => saveOrder(buildNewOrder(input));

  const completeSale = (method: PaymentMethod, changeCents: number) => {
    setIsChargeSheetOpen(false);
    return saveOrder(
      buildCounterSale(input, method),
      StackActions.replace('SaleComplete', {orderId, changeCents}),
    );
  };

  const saveButtons = (
    <>
      <Button label="Save" variant="secondary" onPress={saveUnconfirmedOrder} />
      {isSale ? (
        <Button
          label="Charge"
          icon="cash-register"
          fill
          onPress={async () => setIsChargeSheetOpen(await validateOrder())}
        />
      ) : (
        <Button
          label="Save and confirm"
          fill
          onPress={() => saveOrder(buildConfirmedOrder(input))}
        />
      )}
    </>
  );

  return (
    <Screen
      title={isSale ? 'Counter sale' : 'New order'}
      leading="close"
      layout="fixed"
      footer={
        <OrderTotalBar input={input}>
          {input.lines.length > 0 ? (
            saveButtons
          ) : (
            <Button
              label={isSale ? 'Charge' : 'Save'}
              disabledReason="Add an item first"
              fill
              onPress={saveUnconfirmedOrder}
            />
          )}
        </OrderTotalBar>
      }>
      <OrderEditor
        editor={editor}
        banner={isRestored && <RestoredDraftBanner onDiscard={resetDraft} />}
      />
      {isChargeSheetOpen && (
        <ChargeSheet
          totalCents={computeInputTotal(input)}
          onCharge={completeSale}
          onClose={() => setIsChargeSheetOpen(false)}
        />
      )}
      {stockSheet}
    </Screen>
  );
}
