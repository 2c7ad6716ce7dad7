import {useState, type ReactElement} from 'react';

import {Button, ConfirmSheet, Row} from '../../../components';
import {useOfflineReason} from '../../../features/account/useOfflineReason';
import {
  useReplaceChannelSecretMutation,
  useRevokeChannelConnectionMutation,
  type ChannelConnection,
} from '../../../services/generatedApi';
import {useErrorToast} from '../../../sync/hooks';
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
  const sheetProps = {disabledReason: offlineReason, onClose: () => setPendingAction(undefined)};

  function finishAction(): void {
    setPendingAction(undefined);
    onChanged();
  }
  const confirmRevoke = () => revoke({id}).unwrap().then(finishAction, showError);
  const confirmReplace = () => replaceSecret({id}).unwrap().then(finishAction, showError);

  return (
    <>
      {revoked_at ? (
        <Button
          label="Reconnect"
          icon="link-variant"
          disabledReason={offlineReason}
          onPress={confirmReplace}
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
      <ConfirmSheet
        {...sheetProps}
        isOpen={pendingAction === 'revoke'}
        title="Revoke this connection?"
        message={`Orders from ${name} stop arriving at once. Those you already have stay.`}
        confirmLabel="Revoke connection"
        isDestructive
        onConfirm={confirmRevoke}
      />
      <ConfirmSheet
        {...sheetProps}
        isOpen={pendingAction === 'replace'}
        title={`Replace the ${secretName}?`}
        message={`The current one stops working, and no orders arrive until ${name} has the new one.`}
        confirmLabel={`Replace ${secretName}`}
        onConfirm={confirmReplace}
      />
      {credentials && <CredentialsSheet credentials={credentials} onClose={forgetCredentials} />}
    </>
  );
}
