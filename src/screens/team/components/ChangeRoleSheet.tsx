import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useToast} from '../../../components';
import type {Member, Role} from '../../../domain';
import {ROLE_DETAILS} from '../../../features/team/roles';
import {ROLE_LABELS} from '../../../formatting';
import {useChangeMemberRoleMutation} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectCurrentMember} from '../../../sync';
import {useRefresh} from '../../../sync/hooks';
import {MemberChangeSheet} from './MemberChangeSheet';

interface ChangeRoleSheetProps {
  member: Member;
  role: Role;
  onClose: () => void;
}

export function ChangeRoleSheet({member, role, onClose}: ChangeRoleSheetProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const refresh = useRefresh();
  const isOwnRole = useAppSelector(selectCurrentMember)?.id === member.id;
  const [changeMemberRole] = useChangeMemberRoleMutation();
  const consequence = isOwnRole
    ? 'You will no longer be able to manage the team.'
    : 'The change applies at once.';
  return (
    <MemberChangeSheet
      member={member}
      title={`Change role to ${ROLE_LABELS[role]}?`}
      message={`${ROLE_DETAILS[role].description}. ${consequence}`}
      confirmLabel="Change role"
      onClose={onClose}
      sendRequest={async replacement => {
        await changeMemberRole({id: member.id, body: {role, ...replacement}}).unwrap();
        if (isOwnRole) {
          navigation.dispatch(StackActions.popToTop());
        }
        await refresh();
        showToast(`Role changed to ${ROLE_LABELS[role]}`, {tone: 'success'});
      }}
    />
  );
}
