import type {ReactElement} from 'react';
import {useRequestToast} from '../../../features/requests/useRequestToast';
import {PromptLink} from '../../auth/components/PromptLink';

export function ResendLink({sendMail}: {sendMail: () => Promise<unknown>}): ReactElement {
  const reportRequest = useRequestToast();
  return (
    <PromptLink
      prompt="No e-mail yet?"
      label="Send it again"
      onPress={() => reportRequest(sendMail(), 'Sent again. Use the newest e-mail.')}
    />
  );
}
