import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner, Button} from '../../../components';
import {enterBusiness} from '../../../features/account/enterBusiness';
import {selectIsSignedIn} from '../../../features/account/selectIsSignedIn';
import {selectSessionStatus} from '../../../features/session';
import {useAcceptInviteMutation} from '../../../services/generatedApi';
import {useAppDispatch, useAppSelector} from '../../../store';
import {useErrorToast} from '../../../sync/hooks';
import {RequireName} from '../components/RequireName';

export function InviteActions({email, token}: {email: string; token: string}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasBusiness = useAppSelector(selectSessionStatus) === 'active';
  const [acceptInvite] = useAcceptInviteMutation();

  if (!isSignedIn) {
    return (
      <>
        <Button label="Create my account" onPress={() => navigation.navigate('SignUp', {email})} />
        <Button
          label="I have an account"
          variant="secondary"
          onPress={() => navigation.navigate('SignIn', {email})}
        />
      </>
    );
  }
  if (hasBusiness) {
    return (
      <>
        <Banner message="You can be in one business at a time. Leave your current one in Settings to accept." />
        <Button
          label="Open Settings"
          variant="secondary"
          onPress={() => navigation.navigate('Settings')}
        />
      </>
    );
  }
  return (
    <RequireName>
      <Button
        label="Accept invite"
        onPress={() =>
          dispatch(enterBusiness(acceptInvite({body: {token}}).unwrap())).catch(showError)
        }
      />
    </RequireName>
  );
}
