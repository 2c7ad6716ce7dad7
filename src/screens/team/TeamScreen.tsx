import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, GroupedRow, List, Screen, SectionHeader} from '../../components';
import type {Member} from '../../domain';
import {selectActiveMembers, selectInvitedMembers} from '../../features/team/teamSelectors';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store';
import {useRefresh} from '../../sync/hooks';
import {spacing} from '../../theme';
import {MemberRow} from './components/MemberRow';

interface TeamRow {
  member: Member;
  /** Set on the first row of a section. */
  sectionTitle?: string;
  isLast: boolean;
}

function listSectionRows(title: string, members: Member[]): TeamRow[] {
  return members.map((member, index) => ({
    member,
    sectionTitle: index === 0 ? `${title} · ${members.length}` : undefined,
    isLast: index === members.length - 1,
  }));
}

function renderRow({item: {member, sectionTitle, isLast}}: {item: TeamRow}): ReactElement {
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      {sectionTitle !== undefined && <SectionHeader title={sectionTitle} />}
      <GroupedRow isFirst={sectionTitle !== undefined} isLast={isLast}>
        <MemberRow member={member} />
      </GroupedRow>
    </View>
  );
}

export function TeamScreen({navigation}: ScreenProps<'Team'>): ReactElement {
  const refresh = useRefresh();
  const rows = [
    ...listSectionRows('Invited', useAppSelector(selectInvitedMembers)),
    ...listSectionRows('Members', useAppSelector(selectActiveMembers)),
  ];
  return (
    <Screen
      title="Team"
      layout="fixed"
      footer={
        <Button
          label="Invite someone"
          icon="account-plus-outline"
          onPress={() => navigation.navigate('InviteMember')}
        />
      }>
      <List
        data={rows}
        keyExtractor={row => row.member.id}
        renderItem={renderRow}
        onRefresh={refresh}
        ListFooterComponent={
          rows.length === 1 ? (
            <Banner
              icon="account-group-outline"
              title="It's just you so far"
              message="Invite the people who sell, pack and deliver with you. Everyone sees the same orders, live."
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({row: {gap: spacing.md}, lastRow: {paddingBottom: spacing.md}});
