import type {ReactElement} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {useSendPasswordResetMutation} from '../../services/generatedApi';
import {ResendLink} from '../components/account/ResendLink';
import {AuthLayout} from './components/AuthLayout';
import {ResetPasswordForm} from './components/ResetPasswordForm';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const {email} = route.params;
  const [sendPasswordReset] = useSendPasswordResetMutation();
  return (
    <AuthLayout
      icon="lock-reset"
      title="Choose a new password"
      subtitle={`If ${email} has an account, we've sent it a link and a code.`}
      onBack={navigation.goBack}>
      <ResetPasswordForm email={email} />
      <ResendLink sendMail={() => sendPasswordReset({body: {email}}).unwrap()} />
    </AuthLayout>
  );
}
