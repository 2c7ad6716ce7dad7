import type {ReactElement} from 'react';
import {Card} from '../../../components';
import {useGetAccountQuery} from '../../../features/account/accountApi';
import {selectIsSignedIn} from '../../../features/account/selectIsSignedIn';
import {usePreviewInviteQuery} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {AuthLayout} from '../components/AuthLayout';
import {InviteRow} from '../components/InviteRow';
import {InviteActions} from './InviteActions';
import {LinkProgress} from './LinkProgress';
import type {LinkViewProps} from './linkViewProps';
import {SignOutPrompt} from './SignOutPrompt';

export function InviteLink({link: {token}, onClose}: LinkViewProps): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const {currentData: account} = useGetAccountQuery(undefined, {skip: !isSignedIn});
  const {data: invite, error, refetch} = usePreviewInviteQuery({token});

  if (!invite || error) {
    return (
      <LinkProgress title="Opening your invite" error={error} onRetry={refetch} onClose={onClose} />
    );
  }
  if (account && account.user.email !== invite.email) {
    return (
      <SignOutPrompt
        message={`This invite is for ${invite.email}, and you are ${account.user.email}.`}
        onClose={onClose}
      />
    );
  }
  return (
    <AuthLayout
      icon="account-group-outline"
      title="You're invited"
      subtitle={`This invite is for ${invite.email}.`}
      onBack={onClose}>
      <Card>
        <InviteRow invite={invite} />
        <InviteActions email={invite.email} token={token} />
      </Card>
    </AuthLayout>
  );
}
