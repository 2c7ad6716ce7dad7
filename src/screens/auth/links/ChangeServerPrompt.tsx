import type {ReactElement} from 'react';
import {Banner, Button, Card, Text} from '../../../components';
import {connectToServer} from '../../../features/account/connectToServer';
import {formatServerAddress} from '../../../features/account/serverAddress';
import {useAppDispatch} from '../../../store';
import {useErrorToast} from '../../../sync/hooks';
import {AuthLayout} from '../components/AuthLayout';
import type {LinkViewProps} from './linkViewProps';

export function ChangeServerPrompt({link, onClose}: LinkViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  return (
    <AuthLayout
      icon="server-network"
      title="Use this server?"
      subtitle="The link you opened belongs to this address.">
      <Card>
        <Text variant="heading" align="center">
          {formatServerAddress(link.serverUrl)}
        </Text>
        <Banner
          tone="warning"
          message="Your password and orders will be sent there. Continue only if it is your business's server."
        />
        <Button
          label="Use this server"
          onPress={() => dispatch(connectToServer(link.serverUrl)).catch(showError)}
        />
        <Button label="Not now" variant="secondary" onPress={onClose} />
      </Card>
    </AuthLayout>
  );
}
