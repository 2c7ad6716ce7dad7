import type {ReactElement} from 'react';
import type {SheetControlProps} from '../../../components';
import {signOut} from '../../../features/session';
import {useLogOutEverywhereMutation} from '../../../services/generatedApi';
import {useAppDispatch} from '../../../store';
import {UNSENT_WORK_CONSEQUENCE} from '../../components/account/SignOutSheet';
import {UnsentWorkWarning} from '../../components/account/UnsentWorkWarning';
import {RequestSheet} from '../../components/forms/RequestSheet';

export function SignOutEverywhereSheet({onClose}: SheetControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const [logOutEverywhere] = useLogOutEverywhereMutation();
  return (
    <RequestSheet
      title="Sign out everywhere?"
      message="Every phone that uses your account is signed out, including this one. Do this if a phone is lost."
      confirmLabel="Sign out everywhere"
      isDestructive
      onClose={onClose}
      sendRequest={async () => {
        await logOutEverywhere().unwrap();
        await dispatch(signOut());
      }}>
      <UnsentWorkWarning consequence={UNSENT_WORK_CONSEQUENCE} />
    </RequestSheet>
  );
}
