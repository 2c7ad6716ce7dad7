import {useState, type ReactElement} from 'react';
import {Banner, Button, Card, ConfirmSheet, Stack, Text} from '../../../components';
import type {Member} from '../../../domain';
import {formatCount, formatOrderName} from '../../../formatting';
import {getErrorText} from '../../../services/errorText';
import {useAppSelector} from '../../../store';
import {selectOrderById, type AssignmentResult} from '../../../sync';
import {AddAddressButton} from './AddAddressButton';

const PAGE_SIZE = 20;

interface AssignFailuresSheetProps {
  driver: Member;
  assignedCount: number;
  failures: AssignmentResult[];
  onRetry: () => Promise<void>;
  onClose: () => void;
}

export function AssignFailuresSheet({
  driver,
  assignedCount,
  failures,
  onRetry,
  onClose,
}: AssignFailuresSheetProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = failures.length - visibleCount;
  return (
    <ConfirmSheet
      isOpen
      title={`${formatCount(failures.length, 'order')} not assigned`}
      confirmLabel="Try again"
      onConfirm={onRetry}
      onClose={onClose}>
      {assignedCount > 0 && (
        <Banner
          tone="success"
          message={`${formatCount(assignedCount, 'order')} assigned to ${driver.name}`}
        />
      )}
      {failures.slice(0, visibleCount).map(failure => (
        <FailureCard key={failure.orderId} {...failure} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ConfirmSheet>
  );
}

function FailureCard({orderId, error}: AssignmentResult): ReactElement | null {
  const order = useAppSelector(state => selectOrderById(state, orderId));
  if (!order) {
    return null;
  }
  const isResolved = error?.code === 'address_required' && Boolean(order.address);
  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {formatOrderName(order)}
        </Text>
        <Text variant="caption" color={isResolved ? 'success' : 'danger'}>
          {isResolved ? 'Address added. Ready to try again.' : getErrorText(error)}
        </Text>
      </Stack>
      {!order.address && <AddAddressButton order={order} label="Add address" />}
    </Card>
  );
}
