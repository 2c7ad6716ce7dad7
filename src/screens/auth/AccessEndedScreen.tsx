import type {ReactElement} from 'react';
import {EmptyState, Screen} from '../../components';
import {useGetAccountQuery} from '../../features/account/accountApi';
import {
  acknowledgeAccessEnd,
  selectAccessEndReason,
  signOut,
  type AccessEndReason,
} from '../../features/session';
import {useAppDispatch, useAppSelector} from '../../store';

function getTitle(reason: AccessEndReason | undefined, businessName?: string | null): string {
  if (reason === 'membership_ended') {
    return `You were removed from ${businessName ?? 'the team'}`;
  }
  return reason === 'business_deleted'
    ? 'This business has been deleted'
    : 'You no longer have access to this business';
}

export function AccessEndedScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const membershipEnd = useGetAccountQuery().data?.membership_end;
  const reason = useAppSelector(selectAccessEndReason) ?? membershipEnd?.reason;
  const keptDataText =
    reason === 'business_deleted'
      ? 'You still have your account.'
      : 'Any unsent work is kept, and is sent if you are invited back.';
  return (
    <Screen>
      <EmptyState
        icon={reason === 'business_deleted' ? 'store-remove-outline' : 'account-off-outline'}
        tone="warning"
        title={getTitle(reason, membershipEnd?.business_name)}
        message={`Its orders and products have been erased from this phone. ${keptDataText}`}
        action={{
          label: 'Create or join a business',
          onPress: () => dispatch(acknowledgeAccessEnd()),
        }}
        secondaryAction={{label: 'Sign out', onPress: () => dispatch(signOut())}}
      />
    </Screen>
  );
}
