import {useState, type ReactElement} from 'react';
import {Banner, Card, EmptyState, Screen, SectionHeader} from '../../components';
import type {Role} from '../../domain';
import {useIsInviteExpired} from '../../features/team/inviteApi';
import {selectIsLastAdmin} from '../../features/team/teamSelectors';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store';
import {selectCurrentMember, selectMemberById} from '../../sync';
import {ProfileSummary} from '../components/account/ProfileSummary';
import {ChangeRoleSheet} from './components/ChangeRoleSheet';
import {PendingInviteActions} from './components/PendingInviteActions';
import {RemoveMemberButton} from './components/RemoveMemberButton';
import {RolePicker} from './components/RolePicker';

export function MemberScreen({navigation, route}: ScreenProps<'Member'>): ReactElement {
  const member = useAppSelector(state => selectMemberById(state, route.params.memberId));
  const isCurrentMember = useAppSelector(selectCurrentMember)?.id === member?.id;
  const isLastAdmin = useAppSelector(state => selectIsLastAdmin(state, member));
  const isInviteExpired = useIsInviteExpired(member);
  const [newRole, setNewRole] = useState<Role>();

  if (!member || member.status === 'removed') {
    return (
      <Screen title="Member">
        <EmptyState
          icon="account-off-outline"
          title="No longer on the team"
          action={{label: 'Back to Team', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  const isInvited = member.status === 'invited';
  return (
    <Screen
      title="Member"
      footer={
        isInvited ? (
          <PendingInviteActions member={member} />
        ) : (
          !isCurrentMember && <RemoveMemberButton member={member} />
        )
      }>
      <Card>
        <ProfileSummary
          name={isInvited ? 'Invite not accepted yet' : member.name}
          detail={member.email}
          icon={isInvited ? 'email-outline' : undefined}
          role={member.role}
        />
        {isInviteExpired && (
          <Banner tone="warning" message="This invite has expired. Resend it to let them join." />
        )}
      </Card>
      <SectionHeader title="Role" />
      {isLastAdmin && (
        <Banner message="A business always needs an Admin. Make someone else an Admin before changing this role." />
      )}
      <RolePicker value={member.role} isDisabled={isLastAdmin} onChange={setNewRole} />
      {newRole && (
        <ChangeRoleSheet member={member} role={newRole} onClose={() => setNewRole(undefined)} />
      )}
    </Screen>
  );
}
