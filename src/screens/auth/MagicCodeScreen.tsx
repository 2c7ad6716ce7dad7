import type {ReactElement} from 'react';
import {Card} from '../../components';
import {useMagicSignIn} from '../../features/account/useMagicSignIn';
import type {ScreenProps} from '../../navigation/routes';
import {useSendMagicLinkMutation} from '../../services/generatedApi';
import {CodeForm} from '../components/account/CodeForm';
import {ResendLink} from '../components/account/ResendLink';
import {AuthLayout} from './components/AuthLayout';

export function MagicCodeScreen({navigation, route}: ScreenProps<'MagicCode'>): ReactElement {
  const {email} = route.params;
  const signInByMail = useMagicSignIn();
  const [sendMagicLink] = useSendMagicLinkMutation();
  return (
    <AuthLayout
      icon="email-fast-outline"
      title="Check your e-mail"
      subtitle={`Open the link we sent to ${email}, or type its code here.`}
      onBack={navigation.goBack}>
      <Card>
        <CodeForm submitLabel="Sign in" autoFocus sendCode={code => signInByMail({email, code})} />
      </Card>
      <ResendLink sendMail={() => sendMagicLink({body: {email}}).unwrap()} />
    </AuthLayout>
  );
}
