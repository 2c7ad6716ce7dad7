import type {ReactElement} from 'react';
import {Sheet, Text, useToast} from '../../../components';
import {useConfirmEmailMutation} from '../../../features/account/accountApi';
import {useSendEmailConfirmationMutation} from '../../../services/generatedApi';
import {CodeForm} from '../../components/account/CodeForm';
import {ResendLink} from '../../components/account/ResendLink';

export function ConfirmEmailSheet({
  email,
  onClose,
}: {
  email: string;
  onClose: () => void;
}): ReactElement {
  const showToast = useToast();
  const [confirmEmail] = useConfirmEmailMutation();
  const [sendEmailConfirmation] = useSendEmailConfirmationMutation();
  const sendCode = async (code: string) => {
    await confirmEmail({body: {code}}).unwrap();
    showToast('E-mail confirmed', {tone: 'success'});
    onClose();
  };
  return (
    <Sheet isOpen title="Confirm your e-mail" onClose={onClose}>
      <Text color="muted">Open the link we sent to {email}, or type its code here.</Text>
      <CodeForm submitLabel="Confirm e-mail" sendCode={sendCode} />
      <ResendLink sendMail={() => sendEmailConfirmation().unwrap()} />
    </Sheet>
  );
}
