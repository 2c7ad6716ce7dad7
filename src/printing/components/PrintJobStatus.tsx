import type {ReactElement} from 'react';
import {Banner, Button, ProgressBar, Row, Stack, Text} from '../../components';
import type {PrintJob} from '../jobs/printJob';
import {PRINTER_ERROR_TEXT} from '../printerErrorText';
import {useBluetoothAction} from '../useBluetoothAction';

interface PrintJobStatusProps {
  job: PrintJob;
  onRetry: (job: PrintJob) => void;
  onDiscard: (job: PrintJob) => void;
}

export function PrintJobStatus({job, onRetry, onDiscard}: PrintJobStatusProps): ReactElement {
  const {title, documents, sentCount, errorCode} = job;
  const bluetoothAction = useBluetoothAction(errorCode);

  if (!errorCode) {
    return (
      <Row gap="lg">
        <Stack gap="sm" fill>
          <Text variant="bodyStrong">{`Sending: ${title}`}</Text>
          {documents.length > 1 && (
            <ProgressBar
              value={sentCount}
              max={documents.length}
              label={`${sentCount} of ${documents.length} sent`}
            />
          )}
        </Stack>
        <Button label="Stop" variant="secondary" size="small" onPress={() => onDiscard(job)} />
      </Row>
    );
  }

  const errorText = PRINTER_ERROR_TEXT[errorCode];
  const progress =
    sentCount > 0 ? `Sent ${sentCount} of ${title}. Retry sends the rest.` : `${title} not sent.`;
  return (
    <Stack gap="sm">
      <Banner tone="danger" title={errorText.title} message={`${progress} ${errorText.message}`} />
      {bluetoothAction && <Button {...bluetoothAction} variant="secondary" />}
      <Row gap="sm">
        <Button label="Discard" variant="secondary" onPress={() => onDiscard(job)} />
        <Button label="Retry" icon="refresh" fill onPress={() => onRetry(job)} />
      </Row>
    </Stack>
  );
}
