import {useState, type ReactElement, type ReactNode} from 'react';

import {
  Button,
  Card,
  ConfirmSheet,
  IconTile,
  Row,
  Stack,
  Text,
  type Action,
} from '../../../components';
import {useErrorToast} from '../../../sync/hooks';

interface FailureCardProps {
  title: string;
  reason: string;
  /** Without it, the only choice is to dismiss, which needs no confirmation. */
  action?: Action;
  onDiscard?: () => Promise<void>;
  children?: ReactNode;
}

export function FailureCard({
  title,
  reason,
  action,
  onDiscard,
  children,
}: FailureCardProps): ReactElement {
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleDiscard = async () => {
    setIsConfirming(false);
    await onDiscard?.().catch(showError);
  };

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="alert-circle-outline" tone="danger" />
        <Stack accessible gap="xxs" fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted">
            {reason}
          </Text>
        </Stack>
      </Row>
      {children}
      <Row>
        {!action && (
          <Button label="Dismiss" variant="secondary" size="small" fill onPress={handleDiscard} />
        )}
        {action && onDiscard && (
          <Button
            label="Discard"
            variant="danger"
            size="small"
            fill
            onPress={() => setIsConfirming(true)}
          />
        )}
        {action && <Button {...action} size="small" fill />}
      </Row>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard this work?"
        message={`“${title}” and anything listed with it will be removed from this phone. This can't be undone.`}
        confirmLabel="Discard for good"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={handleDiscard}
      />
    </Card>
  );
}
