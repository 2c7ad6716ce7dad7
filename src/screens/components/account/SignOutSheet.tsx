import type {ReactElement} from 'react';
import {ConfirmSheet, type SheetControlProps} from '../../../components';
import {signOut} from '../../../features/session';
import {useAppDispatch} from '../../../store';
import {UnsentWorkWarning} from './UnsentWorkWarning';

export const UNSENT_WORK_CONSEQUENCE =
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
