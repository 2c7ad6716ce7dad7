import {useState, type ReactElement} from 'react';
import {Button, Row, useToast} from '../../../components';
import type {Member} from '../../../domain';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {useRequestToast} from '../../../features/requests/useRequestToast';
import {useSendInviteMutation} from '../../../features/team/inviteApi';
import {useCloseScreen} from '../../../navigation/useCloseScreen';
import {useRevokeInviteMutation} from '../../../services/generatedApi';
import {useRefresh} from '../../../sync/hooks';
import {RequestSheet} from '../../components/forms/RequestSheet';

export function PendingInviteActions({member: {id, email, role}}: {member: Member}): ReactElement {
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const reportRequest = useRequestToast();
  const refresh = useRefresh();
  const offlineReason = useOfflineReason();
  const [isRevoking, setIsRevoking] = useState(false);
  const [sendInvite] = useSendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  return (
    <Row>
      <Button label="Revoke" variant="danger" onPress={() => setIsRevoking(true)} />
      <Button
        label="Resend invite"
        icon="send-outline"
        fill
        disabledReason={offlineReason}
        onPress={() =>
          reportRequest(sendInvite({body: {email, role}}).unwrap(), 'Invite sent again')
        }
      />
      {isRevoking && (
        <RequestSheet
          title="Revoke this invite?"
          message={`The link and code sent to ${email} will stop working.`}
          confirmLabel="Revoke invite"
          isDestructive
          onClose={() => setIsRevoking(false)}
          sendRequest={async () => {
            await revokeInvite({id}).unwrap();
            closeScreen();
            showToast('Invite revoked', {tone: 'success'});
            await refresh();
          }}
        />
      )}
    </Row>
  );
}
