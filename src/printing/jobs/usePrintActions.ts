import {useEffect, useRef} from 'react';
import {useToast} from '../../components';
import {useAppStore} from '../../store';
import {PRINTER_ERROR_TEXT} from '../printerErrorText';
import {selectPrinter} from '../printerSettingsSlice';
import type {PrintJob, PrintRequest} from './printJob';
import type {PrintAttempt} from './PrintQueue';
import {usePrintQueue} from './PrintQueueProvider';

interface PrintActionOptions {
  /** True while the caller displays the job's failure. Otherwise a toast offers Retry. */
  isJobVisible: boolean;
  onSent?: () => void;
}

interface PrintActions {
  /** Returns the job's id, or null when no printer is set up. */
  submitJob: (request: PrintRequest) => string | null;
  retryJob: (job: PrintJob) => void;
  discardJob: (job: PrintJob) => void;
}

export function usePrintActions({isJobVisible, onSent}: PrintActionOptions): PrintActions {
  const queue = usePrintQueue();
  const store = useAppStore();
  const showToast = useToast();

  // A job can outlive the component that submitted it.
  const isJobVisibleRef = useRef(false);
  useEffect(() => {
    isJobVisibleRef.current = isJobVisible;
    return () => {
      isJobVisibleRef.current = false;
    };
  }, [isJobVisible]);

  async function reportOutcome(attempt: PrintAttempt, request: PrintRequest): Promise<void> {
    const {title, warning} = request;
    const outcome = await attempt.outcome;
    if (outcome === 'sent') {
      showToast(warning ?? `${title} sent to the printer`, {tone: warning ? 'warning' : 'success'});
      if (isJobVisibleRef.current) {
        onSent?.();
      }
    } else if (outcome !== 'discarded' && !isJobVisibleRef.current) {
      showToast(`${title} not sent. ${PRINTER_ERROR_TEXT[outcome].title}.`, {
        tone: 'danger',
        action: {label: 'Retry', onPress: () => retryJob({...request, id: attempt.jobId})},
      });
    }
  }

  function submitJob(request: PrintRequest): string | null {
    const printer = selectPrinter(store.getState());
    if (!printer) {
      return null;
    }
    const attempt = queue.enqueueJob(request, printer);
    void reportOutcome(attempt, request);
    return attempt.jobId;
  }

  function retryJob(job: PrintRequest & {id: string}): void {
    const printer = selectPrinter(store.getState());
    const attempt = printer && queue.retryJob(job.id, printer);
    if (attempt) {
      void reportOutcome(attempt, job);
    }
  }

  return {submitJob, retryJob, discardJob: job => queue.discardJob(job.id)};
}
