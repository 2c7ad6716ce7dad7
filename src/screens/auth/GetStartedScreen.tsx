import {useState, type ReactElement} from 'react';
import {Button, Card, Row, SegmentedControl, Stack, Text} from '../../components';
import {useGetAccountQuery} from '../../features/account/accountApi';
import {signOut} from '../../features/session';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store';
import {AuthLayout} from './components/AuthLayout';
import {CreateBusinessForm} from './components/CreateBusinessForm';
import {JoinTeamForm} from './components/JoinTeamForm';
import {RequireName} from './components/RequireName';

const MODE_OPTIONS = [
  {value: 'create', label: 'New business'},
  {value: 'join', label: 'I have an invite'},
] as const;

export function GetStartedScreen({navigation}: ScreenProps<'GetStarted'>): ReactElement {
  const dispatch = useAppDispatch();
  const {data: account} = useGetAccountQuery();
  const invites = account?.invites ?? [];
  const [chosenMode, setChosenMode] = useState<'create' | 'join'>();
  const mode = chosenMode ?? (invites.length > 0 ? 'join' : 'create');

  return (
    <AuthLayout
      icon={mode === 'create' ? 'storefront-outline' : 'account-group-outline'}
      title={mode === 'create' ? 'Set up your business' : 'Join your team'}
      subtitle={
        mode === 'create'
          ? "You'll be its Admin, and can invite your team next."
          : "You'll share its live orders and stock."
      }
      footnote={
        <Stack gap="none" align="center">
          <Text variant="caption" color="muted" align="center">
            {account ? `Signed in as ${account.user.email}` : 'Signed in'}
          </Text>
          <Row gap="lg">
            <Button
              label="My account"
              variant="link"
              size="small"
              onPress={() => navigation.navigate('Settings')}
            />
            <Button
              label="Sign out"
              variant="link"
              size="small"
              onPress={() => dispatch(signOut())}
            />
          </Row>
        </Stack>
      }>
      <Card>
        <RequireName>
          <SegmentedControl
            label="How to start"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setChosenMode}
          />
          {mode === 'create' ? <CreateBusinessForm /> : <JoinTeamForm invites={invites} />}
        </RequireName>
      </Card>
    </AuthLayout>
  );
}
