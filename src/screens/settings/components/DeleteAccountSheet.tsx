import {useState, type ReactElement} from 'react';
import {TextField, useToast, type SheetControlProps} from '../../../components';
import {MAX_PASSWORD_LENGTH} from '../../../domain';
import {useGetAccountQuery} from '../../../features/account/accountApi';
import {deleteAccount} from '../../../features/account/endMembership';
import {useAppDispatch} from '../../../store';
import {EndMembershipSheet} from './EndMembershipSheet';

export function DeleteAccountSheet({onClose}: SheetControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasPassword = useGetAccountQuery().data?.user.has_password ?? true;
  const [password, setPassword] = useState('');
  return (
    <EndMembershipSheet
      title="Delete your account?"
      message="Your name, e-mail and password are deleted at once, and this can't be undone. Orders you worked on stay with the business."
      confirmLabel="Delete account"
      disabledReason={hasPassword && password === '' ? 'Enter your password' : null}
      onClose={onClose}
      sendRequest={async () => {
        await dispatch(deleteAccount({body: {current_password: password}}));
        showToast('Your account has been deleted');
      }}>
      {hasPassword && (
        <TextField
          label="Password"
          background="surface"
          isPassword
          autoComplete="current-password"
          maxLength={MAX_PASSWORD_LENGTH}
          value={password}
          onChangeText={setPassword}
        />
      )}
    </EndMembershipSheet>
  );
}
