import {useState, type ReactElement} from 'react';
import {Button, Stack} from '../../../components';
import {SignOutSheet} from '../../components/account/SignOutSheet';
import {AuthLayout} from '../components/AuthLayout';

interface SignOutPromptProps {
  message?: string;
  onClose: () => void;
}

export function SignOutPrompt({
  message = 'To use this link, sign out first.',
  onClose,
}: SignOutPromptProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <AuthLayout icon="account-switch-outline" title="You're already signed in" subtitle={message}>
      <Stack>
        <Button label="Stay signed in" onPress={onClose} />
        <Button label="Switch account" variant="secondary" onPress={() => setIsConfirming(true)} />
      </Stack>
      <SignOutSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </AuthLayout>
  );
}
