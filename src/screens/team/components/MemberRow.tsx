import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar, IconTile, ListRow, Row, Stack, Tag, Text} from '../../../components';
import type {Member} from '../../../domain';
import {useIsInviteExpired} from '../../../features/team/inviteApi';
import {useAppSelector} from '../../../store';
import {selectCurrentMember} from '../../../sync';
import {RoleTag} from '../../components/account/RoleTag';

export function MemberRow({member}: {member: Member}): ReactElement {
  const navigation = useNavigation();
  const isCurrentMember = useAppSelector(selectCurrentMember)?.id === member.id;
  const isInvited = member.status === 'invited';
  const isInviteExpired = useIsInviteExpired(member);
  return (
    <ListRow
      title={isInvited ? member.email : member.name}
      leading={
        isInvited ? (
          <IconTile icon="email-outline" tone="neutral" isRound />
        ) : (
          <Avatar name={member.name} />
        )
      }
      subtitle={
        <Stack gap="xs">
          <Text variant="caption" color="muted" numberOfLines={1}>
            {isInvited ? 'Not accepted yet' : member.email}
          </Text>
          <Row gap="xs" wrap>
            <RoleTag role={member.role} />
            {isInviteExpired && <Tag label="Expired" icon="clock-outline" tone="warning" />}
            {isCurrentMember && <Tag label="You" tone="neutral" />}
          </Row>
        </Stack>
      }
      hasChevron
      onPress={() => navigation.navigate('Member', {memberId: member.id})}
    />
  );
}
