import type {ReactElement} from 'react';
import {Button} from '../../../components';
import {formatOrderNumber, type Order} from '../../../domain';
import {ParcelRow} from '../ParcelRow';
import {usePickUp} from './usePickUp';

export function PickUpRow({order}: {order: Order}): ReactElement {
  const pickUpOrder = usePickUp();
  return (
    <ParcelRow
      order={order}
      control={
        <Button
          label="Picked up"
          accessibilityLabel={`Picked up ${formatOrderNumber(order)}`}
          variant="secondary"
          size="small"
          onPress={() => pickUpOrder(order)}
        />
      }
    />
  );
}
