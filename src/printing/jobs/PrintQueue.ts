import {
  createObservable,
  PrinterError,
  type DevicePlatform,
  type PrinterErrorCode,
} from '../../platform';
import {createSerialQueue} from '../../platform/serialQueue';
import {findBluetoothProblem} from '../bluetoothStatus';
import {encodeLayout} from '../encodeLayout';
import {layoutDocument} from '../layout/layoutDocument';
import type {PrintDocument} from '../layout/types';
import type {PrinterConfig} from '../printerConfig';
import {PrinterConnection} from './PrinterConnection';

export interface PrintRequest {
  /** Names the job to the user, such as "Label #1047". */
  title: string;
  documents: PrintDocument[];
  /** Shown once the job is sent, for a job that the user did not preview. */
  warning?: string;
}

export interface PrintJob extends PrintRequest {
  id: number;
  /** The number of documents sent completely. A retry resumes from this index. */
  sentCount: number;
  /** Set while the job has failed and waits for the user to retry or discard it. */
  errorCode: PrinterErrorCode | null;
}

export type PrintOutcome = 'sent' | 'discarded' | PrinterErrorCode;

export interface PrintAttempt {
  jobId: number;
  outcome: Promise<PrintOutcome>;
}

/** Sends jobs one at a time. A job stays listed until it is sent or discarded. */
export class PrintQueue {
  private readonly platform: DevicePlatform;
  private readonly connection: PrinterConnection;
  private readonly jobs = createObservable<PrintJob[]>([]);
  private readonly runSerially = createSerialQueue();
  private lastJobId = 0;

  readonly getJobs = this.jobs.getValue;
  readonly subscribe = this.jobs.subscribe;

  constructor(platform: DevicePlatform) {
    this.platform = platform;
    this.connection = new PrinterConnection(platform.printer, platform.appState);
  }

  enqueueJob(request: PrintRequest, printer: PrinterConfig): PrintAttempt {
    this.lastJobId += 1;
    const job = {...request, id: this.lastJobId, sentCount: 0, errorCode: null};
    this.jobs.setValue([...this.getJobs(), job]);
    return this.scheduleJob(job, printer);
  }

  /** Returns null unless the job has failed, so a double tap retries once. */
  retryJob(jobId: number, printer: PrinterConfig): PrintAttempt | null {
    const job = this.findJob(jobId);
    if (!job?.errorCode) {
      return null;
    }
    this.updateJob(jobId, {errorCode: null});
    return this.scheduleJob(job, printer);
  }

  /** A job that is being sent stops after its current segment. */
  discardJob(jobId: number): void {
    this.jobs.setValue(this.getJobs().filter(job => job.id !== jobId));
  }

  discardAllJobs(): void {
    this.jobs.setValue([]);
  }

  dispose(): void {
    this.discardAllJobs();
    this.connection.disconnect();
  }

  private findJob(jobId: number): PrintJob | undefined {
    return this.getJobs().find(job => job.id === jobId);
  }

  private updateJob(jobId: number, changes: Partial<PrintJob>): void {
    this.jobs.setValue(this.getJobs().map(job => (job.id === jobId ? {...job, ...changes} : job)));
  }

  private scheduleJob(job: PrintJob, printer: PrinterConfig): PrintAttempt {
    return {jobId: job.id, outcome: this.runSerially(() => this.runJob(job, printer))};
  }

  private async runJob(job: PrintJob, printer: PrinterConfig): Promise<PrintOutcome> {
    const errorCode = await this.sendDocuments(job, printer).then(
      () => null,
      (error: unknown) => (error instanceof PrinterError ? error.code : 'write_failed'),
    );
    if (!this.findJob(job.id)) {
      return 'discarded';
    }
    if (errorCode) {
      this.updateJob(job.id, {errorCode});
      return errorCode;
    }
    this.discardJob(job.id);
    return 'sent';
  }

  private async sendDocuments(job: PrintJob, printer: PrinterConfig): Promise<void> {
    const problem = await findBluetoothProblem(this.platform, 'request');
    if (problem) {
      throw new PrinterError(problem, `Bluetooth is unavailable: ${problem}`);
    }
    const isDiscarded = (): boolean => !this.findJob(job.id);
    let {sentCount} = job;
    for (const printDocument of job.documents.slice(sentCount)) {
      if (isDiscarded()) {
        return;
      }
      const segments = encodeLayout(layoutDocument(printDocument, printer));
      await this.connection.send(printer.device_id, segments, isDiscarded);
      sentCount += 1;
      this.updateJob(job.id, {sentCount});
    }
  }
}
