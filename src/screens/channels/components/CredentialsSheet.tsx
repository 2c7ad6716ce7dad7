import type {ReactElement} from 'react';

import {Banner, Button, Row, Sheet, Tag, Text} from '../../../components';
import {usePlatform} from '../../../platform';
import type {ChannelCredentials} from '../../../services/generatedApi';
import {useErrorToast} from '../../../sync/hooks';
import {KIND_APPEARANCE} from '../labels';
import {CredentialValue} from './CredentialValue';

interface CredentialsSheetProps {
  credentials: ChannelCredentials;
  onClose: () => void;
}

export function CredentialsSheet({
  credentials: {connection, secret},
  onClose,
}: CredentialsSheetProps): ReactElement {
  const {sharing} = usePlatform();
  const showError = useErrorToast();
  const {urlLabel, secretLabel, setupSteps} = KIND_APPEARANCE[connection.kind];
  const shareDetails = () =>
    sharing
      .shareText(
        [`${urlLabel}: ${connection.url}`, `${secretLabel}: ${secret}`, '', ...setupSteps].join(
          '\n',
        ),
      )
      .catch(showError);

  return (
    <Sheet
      isOpen
      title="Finish in your store"
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Share all"
            icon="share-variant-outline"
            variant="secondary"
            fill
            onPress={shareDetails}
          />
          <Button label="Done" fill onPress={onClose} />
        </Row>
      }>
      <CredentialValue label={urlLabel} value={connection.url} />
      <CredentialValue label={secretLabel} value={secret} />
      <Banner
        tone="warning"
        icon="eye-off-outline"
        message={`The ${secretLabel.toLowerCase()} is shown only once. Anyone who has it can send you orders.`}
      />
      {setupSteps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <Tag label={String(index + 1)} tone="primary" />
          <Text fill>{step}</Text>
        </Row>
      ))}
    </Sheet>
  );
}
