import type {ReactElement} from 'react';
import {Button, Card, Row, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/routes';
import {PrintJobStatus} from '../../printing/components/PrintJobStatus';
import {createTestPage} from '../../printing/documents/testPage';
import {usePrintJobs} from '../../printing/jobs/PrintQueueProvider';
import {usePrintActions} from '../../printing/jobs/usePrintActions';
import type {PrinterConfig} from '../../printing/printerConfig';
import {selectPrinter} from '../../printing/printerSettingsSlice';
import {useAppSelector} from '../../store';
import {BluetoothProblemNotice} from './components/BluetoothProblemNotice';
import {DeviceSections} from './components/DeviceSections';
import {PrinterSettings} from './components/PrinterSettings';
import {usePrinterDiscovery} from './usePrinterDiscovery';

export function PrintersScreen({navigation, route}: ScreenProps<'Printers'>): ReactElement {
  const printer = useAppSelector(selectPrinter);
  const jobs = usePrintJobs();
  const {submitJob, retryJob, discardJob} = usePrintActions({isJobVisible: true});
  const discovery = usePrinterDiscovery(printer === null);
  const {bluetoothStatus, scanStatus, scanDevices, refreshStatus} = discovery;
  const hasProblem = bluetoothStatus !== 'checking' && bluetoothStatus !== 'ready';
  const isScanning = scanStatus === 'scanning';
  const isSending = jobs.some(job => !job.errorCode);

  function printTestPage(config: PrinterConfig): void {
    submitJob({title: 'Test page', documents: [createTestPage(config)]});
  }

  function renderFooter(): ReactElement | null {
    if (!printer) {
      return bluetoothStatus === 'ready' ? (
        <Button
          label={isScanning ? 'Scanning…' : 'Scan again'}
          icon="bluetooth"
          isLoading={isScanning}
          onPress={scanDevices}
        />
      ) : null;
    }
    if (!route.params?.hasWaitingJob) {
      return (
        <Button
          label="Print test page"
          icon="printer-outline"
          isLoading={isSending}
          onPress={() => printTestPage(printer)}
        />
      );
    }
    return (
      <Row gap="sm">
        <Button
          label="Test page"
          variant="secondary"
          isLoading={isSending}
          onPress={() => printTestPage(printer)}
        />
        <Button label="Continue printing" fill onPress={() => navigation.goBack()} />
      </Row>
    );
  }

  return (
    <Screen title="Printers" footer={renderFooter()} onRefresh={() => refreshStatus('request')}>
      {hasProblem && (
        <BluetoothProblemNotice
          problem={bluetoothStatus}
          isCompact={printer !== null}
          onRefresh={refreshStatus}
        />
      )}
      {printer &&
        jobs.map(job => (
          <Card key={job.id}>
            <PrintJobStatus job={job} onRetry={retryJob} onDiscard={discardJob} />
          </Card>
        ))}
      {printer && <PrinterSettings printer={printer} />}
      {!hasProblem && (
        <DeviceSections
          discovery={discovery}
          selectedDeviceId={printer?.device_id}
          onPaired={printTestPage}
        />
      )}
    </Screen>
  );
}
