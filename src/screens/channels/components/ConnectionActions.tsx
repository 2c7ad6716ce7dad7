import {useState, type ReactElement} from 'react';

import {Button, Row} from '../../../components';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {
  useReplaceChannelSecretMutation,
  useRevokeChannelConnectionMutation,
  type ChannelConnection,
} from '../../../services/generatedApi';
import {useErrorToast} from '../../../sync/hooks';
import {RequestSheet} from '../../components/forms/RequestSheet';
import {KIND_APPEARANCE} from '../labels';
import {CredentialsSheet} from './CredentialsSheet';

interface ConnectionActionsProps {
  connection: ChannelConnection;
  onChanged: () => unknown;
}

export function ConnectionActions({
  connection: {id, kind, name, revoked_at},
  onChanged,
}: ConnectionActionsProps): ReactElement {
  const showError = useErrorToast();
  const offlineReason = useOfflineReason();
  const [revoke] = useRevokeChannelConnectionMutation();
  const [replaceSecret, {data: credentials, reset: forgetCredentials}] =
    useReplaceChannelSecretMutation();
  const [pendingAction, setPendingAction] = useState<'revoke' | 'replace'>();
  const secretName = KIND_APPEARANCE[kind].secretLabel.toLowerCase();
  const closeSheet = () => setPendingAction(undefined);
  const requestNewSecret = () => replaceSecret({id}).unwrap().then(onChanged);

  return (
    <>
      {revoked_at ? (
        <Button
          label="Reconnect"
          icon="link-variant"
          disabledReason={offlineReason}
          onPress={() => requestNewSecret().catch(showError)}
        />
      ) : (
        <Row>
          <Button label="Revoke" variant="danger" fill onPress={() => setPendingAction('revoke')} />
          <Button
            label={`New ${secretName}`}
            variant="secondary"
            fill
            onPress={() => setPendingAction('replace')}
          />
        </Row>
      )}
      {pendingAction === 'revoke' && (
        <RequestSheet
          title="Revoke this connection?"
          message={`Orders from ${name} stop arriving at once. Those you already have stay.`}
          confirmLabel="Revoke connection"
          isDestructive
          sendRequest={() => revoke({id}).unwrap().then(onChanged)}
          onClose={closeSheet}
        />
      )}
      {pendingAction === 'replace' && !credentials && (
        <RequestSheet
          title={`Replace the ${secretName}?`}
          message={`The current one stops working, and no orders arrive until ${name} has the new one.`}
          confirmLabel={`Replace ${secretName}`}
          sendRequest={requestNewSecret}
          onClose={closeSheet}
        />
      )}
      {credentials && <CredentialsSheet credentials={credentials} onClose={forgetCredentials} />}
    </>
  );
}
