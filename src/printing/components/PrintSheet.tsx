import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Button, Sheet, type SheetControlProps} from '../../components';
import {useAppSelector} from '../../store';
import type {PrintRequest} from '../jobs/printJob';
import {usePrintJobs} from '../jobs/PrintQueueProvider';
import {usePrintActions} from '../jobs/usePrintActions';
import {DEFAULT_PRINT_FORMAT} from '../printerConfig';
import {selectPrinter} from '../printerSettingsSlice';
import {PrintJobStatus} from './PrintJobStatus';
import {PrintPreview} from './PrintPreview';
import {SelectedPrinterRow} from './SelectedPrinterRow';

interface PrintSheetProps extends SheetControlProps {
  request: PrintRequest;
  /** The main button's label, such as "Print receipt". */
  actionLabel: string;
  /** Controls shown above the preview. */
  children?: ReactNode;
}

/** Previews and prints `request`. It stays open under Printers, so going back returns to the job. */
export function PrintSheet({
  request,
  actionLabel,
  isOpen,
  onClose,
  children,
}: PrintSheetProps): ReactElement {
  const navigation = useNavigation();
  const printer = useAppSelector(selectPrinter);
  const {submitJob, retryJob, discardJob} = usePrintActions({
    isJobVisible: isOpen,
    onSent: onClose,
  });
  const [jobId, setJobId] = useState<string | null>(null);
  const job = usePrintJobs().find(({id}) => id === jobId);

  const openPrinters = () => navigation.navigate('Printers', {hasWaitingJob: true});
  const handlePrint = () => (printer ? setJobId(submitJob(request)) : openPrinters());

  function handleClose(): void {
    // Printing again from current data replaces a job that sent nothing. A partly sent job is kept
    // so that it can resume.
    if (job?.errorCode && job.sentCount === 0) {
      discardJob(job);
    }
    onClose();
  }

  const footer = (
    <>
      {job ? (
        <PrintJobStatus job={job} onRetry={retryJob} onDiscard={discardJob} />
      ) : (
        <SelectedPrinterRow printer={printer} onChange={openPrinters} />
      )}
      {!job?.errorCode && (
        <Button
          label={actionLabel}
          icon="printer-outline"
          isLoading={job !== undefined}
          onPress={handlePrint}
        />
      )}
    </>
  );
  return (
    <Sheet title="Print" isOpen={isOpen} onClose={handleClose} footer={footer}>
      {children}
      <PrintPreview documents={request.documents} format={printer ?? DEFAULT_PRINT_FORMAT} />
    </Sheet>
  );
}
