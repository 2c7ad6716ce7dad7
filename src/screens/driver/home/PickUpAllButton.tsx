import {useState, type ReactElement} from 'react';
import {Button, ConfirmSheet, useToast} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {buildTransition} from '../../../features/orders/orderPayloads';
import {formatCount} from '../../../formatting';
import {useQueueChange} from '../../../sync/hooks';

export function PickUpAllButton({orders}: {orders: Order[]}): ReactElement {
  const queueChange = useQueueChange();
  const showToast = useToast();
  // Fixed when the sheet opens, which excludes an order that is assigned while it is open.
  const [listedIds, setListedIds] = useState<string[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  const listedOrders = orders.filter(order => listedIds.includes(order.id));
  const parcelCountText = formatCount(listedOrders.length, 'parcel');

  function openSheet(): void {
    setListedIds(orders.map(order => order.id));
    setIsOpen(true);
  }

  async function pickUpOrders(): Promise<void> {
    const transitions = listedOrders.map(order => buildTransition(order.id, 'out_for_delivery'));
    if (await queueChange(transitions)) {
      setIsOpen(false);
      showToast(`${parcelCountText} picked up`);
    }
  }

  return (
    <>
      <Button label={`Pick up all ${orders.length}`} icon="truck-outline" onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        title="Is everything loaded?"
        message={`Check that you have ${listedOrders.map(order => formatOrderNumber(order)).join(', ')}.`}
        confirmLabel={`Pick up ${parcelCountText}`}
        onConfirm={pickUpOrders}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
