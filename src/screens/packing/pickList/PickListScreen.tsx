import {useState, type ReactElement} from 'react';
import {selectPickListOrders} from '../../../features/packing/pickList';
import {startPickList} from '../../../features/packing/pickListSlice';
import {useAppDispatch, useAppSelector} from '../../../store';
import {OrderChooser} from './OrderChooser';
import {PickChecklist} from './PickChecklist';

export function PickListScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const hasOrders = useAppSelector(state => selectPickListOrders(state).length > 0);
  const [isChoosing, setIsChoosing] = useState(false);

  const startList = (orderIds: string[]) => {
    dispatch(startPickList(orderIds));
    setIsChoosing(false);
  };

  return hasOrders && !isChoosing ? (
    <PickChecklist onNewList={() => setIsChoosing(true)} />
  ) : (
    <OrderChooser onSubmit={startList} />
  );
}
