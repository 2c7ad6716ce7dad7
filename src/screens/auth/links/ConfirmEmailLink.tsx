import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, Card, useToast} from '../../../components';
import {useConfirmEmailMutation} from '../../../features/account/accountApi';
import {selectIsSignedIn} from '../../../features/account/selectIsSignedIn';
import {useAppSelector} from '../../../store';
import {AuthLayout} from '../components/AuthLayout';
import {LinkProgress} from './LinkProgress';
import type {LinkViewProps} from './linkViewProps';
import {useLinkRequest} from './useLinkRequest';

function ConfirmationProgress({link, onClose}: LinkViewProps): ReactElement {
  const showToast = useToast();
  const [confirmEmail] = useConfirmEmailMutation();
  const request = useLinkRequest(async () => {
    await confirmEmail({body: {token: link.token}}).unwrap();
    showToast('E-mail confirmed', {tone: 'success'});
    onClose();
  });
  return <LinkProgress title="Confirming your e-mail" {...request} onClose={onClose} />;
}

export function ConfirmEmailLink(props: LinkViewProps): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (isSignedIn) {
    return <ConfirmationProgress {...props} />;
  }
  return (
    <AuthLayout
      icon="email-check-outline"
      title="Confirm your e-mail"
      subtitle="Sign in to finish."
      onBack={props.onClose}>
      <Card>
        <Button label="Continue to sign in" onPress={() => navigation.navigate('SignIn')} />
      </Card>
    </AuthLayout>
  );
}
