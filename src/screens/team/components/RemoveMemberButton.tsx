import {useState, type ReactElement} from 'react';
import {Button, useToast} from '../../../components';
import type {Member} from '../../../domain';
import {useCloseScreen} from '../../../navigation/useCloseScreen';
import {useRemoveMemberMutation} from '../../../services/generatedApi';
import {useRefresh} from '../../../sync/hooks';
import {MemberChangeSheet} from './MemberChangeSheet';

export function RemoveMemberButton({member}: {member: Member}): ReactElement {
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const refresh = useRefresh();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeMember] = useRemoveMemberMutation();
  return (
    <>
      <Button
        label="Remove from team"
        icon="account-remove-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MemberChangeSheet
          member={member}
          title="Remove from the team?"
          message={`${member.name} loses access at once, and the business's data is erased from their phone. Their past work stays in your records.`}
          confirmLabel="Remove"
          isDestructive
          onClose={() => setIsConfirming(false)}
          sendRequest={async body => {
            await removeMember({id: member.id, body}).unwrap();
            closeScreen();
            showToast(`${member.name} was removed`, {tone: 'success'});
            await refresh();
          }}
        />
      )}
    </>
  );
}
