import type {ReactElement} from 'react';
import {useToast} from '../../../components';
import {useWithdrawDeletionMutation} from '../../../services/generatedApi';
import {useRefresh} from '../../../sync/hooks';
import {RequestSheet} from '../../components/forms/RequestSheet';

export function WithdrawDeletionSheet({onClose}: {onClose: () => void}): ReactElement {
  const showToast = useToast();
  const refresh = useRefresh();
  const [withdrawDeletion] = useWithdrawDeletionMutation();
  return (
    <RequestSheet
      title="Keep this business?"
      message="Nothing will be deleted, and your team keeps its access."
      confirmLabel="Withdraw request"
      onClose={onClose}
      sendRequest={async () => {
        await withdrawDeletion().unwrap();
        showToast('Deletion request withdrawn', {tone: 'success'});
        await refresh();
      }}
    />
  );
}
