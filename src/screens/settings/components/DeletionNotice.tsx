import {useState, type ReactElement} from 'react';
import {Banner} from '../../../components';
import {useAppSelector} from '../../../store';
import {selectBusiness, selectHasPermission} from '../../../sync';
import {useDeletionDayFormatter} from './useDeletionDayFormatter';
import {WithdrawDeletionSheet} from './WithdrawDeletionSheet';

export function DeletionNotice(): ReactElement | null {
  const requestedAt = useAppSelector(selectBusiness)?.deletion_requested_at;
  const canWithdraw = useAppSelector(state => selectHasPermission(state, 'business.manage'));
  const formatDeletionDay = useDeletionDayFormatter();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  if (!requestedAt) {
    return null;
  }
  return (
    <>
      <Banner
        tone="danger"
        icon="delete-clock-outline"
        title="This business will be deleted"
        message={`All its data will be removed on ${formatDeletionDay(requestedAt)}.`}
        action={
          canWithdraw ? {label: 'Withdraw', onPress: () => setIsWithdrawing(true)} : undefined
        }
      />
      {isWithdrawing && <WithdrawDeletionSheet onClose={() => setIsWithdrawing(false)} />}
    </>
  );
}
