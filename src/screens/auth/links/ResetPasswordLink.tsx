import type {ReactElement} from 'react';
import {AuthLayout} from '../components/AuthLayout';
import {ResetPasswordForm} from '../components/ResetPasswordForm';
import type {LinkViewProps} from './linkViewProps';

export function ResetPasswordLink({link, onClose}: LinkViewProps): ReactElement {
  return (
    <AuthLayout
      icon="lock-reset"
      title="Choose a new password"
      subtitle="Your other phones will be signed out."
      onBack={onClose}>
      <ResetPasswordForm token={link.token} />
    </AuthLayout>
  );
}
