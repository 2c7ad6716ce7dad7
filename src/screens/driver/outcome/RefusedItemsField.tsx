import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {RowGroup, SettingsRow} from '../../../components';
import {formatPlainAmount, type Order} from '../../../domain';
import {
  countRefusedUnits,
  deductRefusedUnits,
  type DeliveryValues,
} from '../../../features/delivery/completeDelivery';
import {countUnits} from '../../../features/orders/unitCount';
import type {QtyByLineId} from '../../../features/returns/returnDraft';
import {formatNumber} from '../../../formatting';
import {RefusedItemsSheet} from './RefusedItemsSheet';

export function RefusedItemsField({order}: {order: Order}): ReactElement | null {
  const {values, setValues} = useFormikContext<DeliveryValues>();
  const [isOpen, setIsOpen] = useState(false);
  const refusedCount = countRefusedUnits(values.refusedQtyByLineId);
  if (countUnits(order.lines) < 2) {
    return null;
  }

  const changeRefusedUnits = (refusedQtyByLineId: QtyByLineId) => {
    const dueCents = Math.max(0, deductRefusedUnits(order, refusedQtyByLineId).amount_due_cents);
    const amount = formatPlainAmount(dueCents, values.currency);
    void setValues({...values, refusedQtyByLineId, amount});
  };

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="package-down"
          tone={refusedCount > 0 ? 'warning' : 'neutral'}
          title="Refused items"
          value={refusedCount > 0 ? formatNumber(refusedCount) : 'None'}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <RefusedItemsSheet
        isOpen={isOpen}
        order={deductRefusedUnits(order, values.refusedQtyByLineId)}
        value={values.refusedQtyByLineId}
        onChange={changeRefusedUnits}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
