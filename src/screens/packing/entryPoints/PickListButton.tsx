import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../../components';
import {isPackableStatus, type Order} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {startPickList} from '../../../features/packing/pickListSlice';
import {useAppDispatch} from '../../../store';

interface PickListButtonProps {
  orders: Order[];
  onDone: () => void;
}

/** Makes a pick list from those of `orders` that are waiting to be packed. */
export function PickListButton({orders, onDone}: PickListButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const canPack = usePermission('orders.pack');
  const orderIds = orders.filter(order => isPackableStatus(order.status)).map(order => order.id);
  if (!canPack || orderIds.length === 0) {
    return null;
  }

  const openPickList = () => {
    dispatch(startPickList(orderIds));
    navigation.navigate('PickList');
    onDone();
  };

  return <Button label="Pick list" variant="secondary" fill onPress={openPickList} />;
}
