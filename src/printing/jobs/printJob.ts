import type {PrinterErrorCode} from '../../platform';
import type {PrintDocument} from '../layout/types';

export interface PrintRequest {
  /** Names the job to the user, such as "Label #1047". */
  title: string;
  documents: PrintDocument[];
  /** Shown once the job is sent, for a job that the user did not preview. */
  warning?: string;
}

export interface PrintJob extends PrintRequest {
  /** A version 7 UUID, so ids sort by creation time. */
  id: string;
  /** The number of documents sent completely. A retry resumes from this index. */
  sentCount: number;
  /** Set while the job has failed and waits for the user to retry or discard it. */
  errorCode: PrinterErrorCode | null;
}
