import {useState, type ReactElement} from 'react';
import {Screen} from '../../components';
import {useDeliveryColumns, type DeliveryStatus} from '../../features/dispatch/useDeliveryColumns';
import {useOutcomeSheet} from '../driver/outcome/useOutcomeSheet';
import {AssignBar} from './board/AssignBar';
import {CashTotalRow} from './board/CashTotalRow';
import {ColumnList} from './board/ColumnList';
import {COLUMNS} from './board/columns';
import {ColumnTabs} from './board/ColumnTabs';
import {DriverFilter} from './board/DriverFilter';
import {useDispatchSelection} from './board/useDispatchSelection';

export function DispatchScreen(): ReactElement {
  const [status, setStatus] = useState<DeliveryStatus>('packed');
  const [driverId, setDriverId] = useState<string | null>(null);
  // The Packed column hides the driver filter, so its counts must not be filtered either.
  const hasDriverFilter = status !== 'packed';
  const columns = useDeliveryColumns(hasDriverFilter ? driverId : null);
  const selection = useDispatchSelection();
  const {openOutcomeSheet, outcomeSheet} = useOutcomeSheet();

  const changeStatus = (nextStatus: DeliveryStatus) => {
    setStatus(nextStatus);
    selection.replace([]);
  };
  const changeDriver = (nextDriverId: string | null) => {
    setDriverId(nextDriverId);
    selection.replace([]);
  };

  return (
    <Screen
      title="Dispatch"
      layout="fixed"
      footer={
        COLUMNS[status].isSelectable ? (
          <AssignBar selection={selection} />
        ) : (
          <CashTotalRow driverId={driverId} />
        )
      }>
      <ColumnTabs columns={columns} value={status} onChange={changeStatus} />
      {hasDriverFilter && <DriverFilter value={driverId} onChange={changeDriver} />}
      <ColumnList
        key={status}
        status={status}
        orders={columns[status]}
        selection={selection}
        onOutcome={openOutcomeSheet}
      />
      {outcomeSheet}
    </Screen>
  );
}
