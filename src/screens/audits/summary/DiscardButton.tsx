import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ConfirmSheet, IconButton, useToast} from '../../../components';
import {useQueueChange} from '../../../sync/hooks';

export function DiscardButton({auditId}: {auditId: string}): ReactElement {
  const navigation = useNavigation();
  const queueChange = useQueueChange();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const discardAudit = async () => {
    if (await queueChange({type: 'audit.discard', audit_id: auditId})) {
      showToast('Audit discarded');
      navigation.goBack();
    }
  };

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Discard"
        variant="onSolid"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Discard this audit?"
        message="It closes on every phone, and stock stays as it is. This can't be undone."
        confirmLabel="Discard audit"
        cancelLabel="Keep counting"
        isDestructive
        onConfirm={discardAudit}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
