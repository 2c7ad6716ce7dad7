import type {ReactElement} from 'react';
import {Text} from '../../../components';
import {enterBusiness} from '../../../features/account/enterBusiness';
import {useAcceptInviteMutation, type InviteSummary} from '../../../services/generatedApi';
import {useAppDispatch} from '../../../store';
import {CodeForm} from '../../components/account/CodeForm';
import {InviteRow} from './InviteRow';

export function JoinTeamForm({invites}: {invites: InviteSummary[]}): ReactElement {
  const dispatch = useAppDispatch();
  const [acceptInvite] = useAcceptInviteMutation();
  return (
    <>
      {invites.map(invite => (
        <InviteRow key={invite.member_id} invite={invite} />
      ))}
      <Text color="muted">
        Open the link in your invite e-mail, or type its code.
        {invites.length === 0 && ' No invite yet? Ask your Admin.'}
      </Text>
      <CodeForm
        label="Invite code"
        submitLabel="Join team"
        sendCode={code => dispatch(enterBusiness(acceptInvite({body: {code}}).unwrap()))}
      />
    </>
  );
}
