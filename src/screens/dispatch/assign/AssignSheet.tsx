import {useState, type ReactElement} from 'react';
import {useToast} from '../../../components';
import {formatOrderNumber, type Member, type Order} from '../../../domain';
import {formatCount} from '../../../formatting';
import {useAppDispatch} from '../../../store';
import {assignOrders, type AssignmentResult} from '../../../sync';
import {AssignFailuresSheet} from './AssignFailuresSheet';
import {DriverSheet} from './DriverSheet';

interface AssignSheetProps {
  orders: Order[];
  /** Called after each attempt with the orders that remain unassigned. */
  onResult?: (failedOrderIds: string[]) => void;
  onClose: () => void;
}

function describeOrders([firstOrder, ...otherOrders]: Order[]): string {
  return firstOrder && otherOrders.length === 0
    ? formatOrderNumber(firstOrder)
    : formatCount(otherOrders.length + 1, 'order');
}

/** Asks for a driver, assigns the orders that it was opened with, and lists those that failed. */
export function AssignSheet({
  orders: initialOrders,
  onResult,
  onClose,
}: AssignSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [orders] = useState(initialOrders);
  const [attempt, setAttempt] = useState<{driver: Member; failures: AssignmentResult[]}>();

  const assignDriver = async (driver: Member, orderIds: string[]) => {
    const results = await dispatch(assignOrders(orderIds, driver.id));
    const failures = results.filter(result => result.error);
    onResult?.(failures.map(failure => failure.orderId));
    if (failures.length > 0) {
      setAttempt({driver, failures});
    } else {
      showToast(`${describeOrders(orders)} assigned to ${driver.name}`);
      onClose();
    }
  };

  if (attempt) {
    const {driver, failures} = attempt;
    return (
      <AssignFailuresSheet
        driver={driver}
        assignedCount={orders.length - failures.length}
        failures={failures}
        onRetry={() =>
          assignDriver(
            driver,
            failures.map(failure => failure.orderId),
          )
        }
        onClose={onClose}
      />
    );
  }
  return (
    <DriverSheet
      title={`Assign ${describeOrders(orders)}`}
      orders={orders}
      onAssign={driver =>
        assignDriver(
          driver,
          orders.map(order => order.id),
        )
      }
      onClose={onClose}
    />
  );
}
