import {useState, type ReactElement} from 'react';
import {Button, Row} from '../../../components';
import {sumByProduct} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {markOrderPacked, type OverrideInput} from '../../../features/packing/packingActions';
import {countRemainingUnits, getRemainingQty} from '../../../features/packing/packingProgress';
import {selectOrderLines} from '../../../features/packing/packingSelectors';
import {formatCount} from '../../../formatting';
import {usePrintPackedLabel} from '../../../printing';
import {useAppDispatch, useAppSelector} from '../../../store';
import {useErrorToast} from '../../../sync/hooks';
import {OverrideSheet} from './OverrideSheet';

interface PackingFooterProps {
  orderId: string;
  onProductsMissing: (productIds: string[]) => void;
}

export function PackingFooter({orderId, onProductsMissing}: PackingFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const printPackedLabel = usePrintPackedLabel();
  const lines = useAppSelector(state => selectOrderLines(state, orderId));
  const [isOverrideOpen, setIsOverrideOpen] = useState(false);
  const remainingQty = countRemainingUnits(lines);
  const canOverride = usePermission('orders.override') && remainingQty > 0;

  const completePacking = async (override?: OverrideInput) => {
    try {
      await dispatch(markOrderPacked(orderId, override));
    } catch (error) {
      showError(error);
      return;
    }
    const hasMissingUnits = override?.packing_override === 'missing';
    onProductsMissing(hasMissingUnits ? [...sumByProduct(lines, getRemainingQty).keys()] : []);
    printPackedLabel(orderId);
  };

  return (
    <Row align="stretch">
      {canOverride && (
        <Button label="Override" variant="secondary" onPress={() => setIsOverrideOpen(true)} />
      )}
      <Button
        label="Mark packed"
        icon={remainingQty === 0 ? 'package-variant-closed-check' : undefined}
        disabledReason={remainingQty > 0 ? `${formatCount(remainingQty, 'item')} to go` : null}
        fill
        onPress={() => completePacking()}
      />
      {canOverride && isOverrideOpen && (
        <OverrideSheet
          lines={lines}
          onSubmit={completePacking}
          onClose={() => setIsOverrideOpen(false)}
        />
      )}
    </Row>
  );
}
