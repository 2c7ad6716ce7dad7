import {useState, type ReactElement} from 'react';
import {Button} from '../../../components';
import type {Order} from '../../../domain';
import {AddressSheet} from './AddressSheet';

export function AddAddressButton({order, label}: {order: Order; label: string}): ReactElement {
  // A list can recycle this button for another order while the sheet is open.
  const [editedOrder, setEditedOrder] = useState<Order | null>(null);
  const closeSheet = () => setEditedOrder(null);
  return (
    <>
      <Button
        label={label}
        icon="map-marker-plus-outline"
        variant="danger"
        size="small"
        onPress={() => setEditedOrder(order)}
      />
      {editedOrder && (
        <AddressSheet order={editedOrder} onSaved={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}
