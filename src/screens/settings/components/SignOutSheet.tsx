import type {ReactElement} from 'react';
import {ConfirmSheet, type SheetControlProps} from '../../../components';
import {signOut} from '../../../features/session';
import {useLogOutEverywhereMutation} from '../../../services/generatedApi';
import {useAppDispatch} from '../../../store';
import {RequestSheet} from './RequestSheet';
import {UnsentWorkWarning} from './UnsentWorkWarning';

const UNSENT_WORK_CONSEQUENCE =
  "Your team won't see that work until you sign in on this phone again.";

export function SignOutSheet(sheetProps: SheetControlProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out?"
      message="Orders and products are erased from this phone, and come back when you sign in."
      confirmLabel="Sign out"
      isDestructive
      onConfirm={() => dispatch(signOut())}>
      <UnsentWorkWarning consequence={UNSENT_WORK_CONSEQUENCE} />
    </ConfirmSheet>
  );
}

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
