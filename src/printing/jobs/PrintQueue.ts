import {v7 as createUuid} from 'uuid';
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
import type {PrinterConfig} from '../printerConfig';
import {PrinterConnection} from './PrinterConnection';
import type {PrintJob, PrintRequest} from './printJob';
import {PrintJobStorage} from './PrintJobStorage';

export type PrintOutcome = 'sent' | 'discarded' | PrinterErrorCode;

export interface PrintAttempt {
  jobId: string;
  outcome: Promise<PrintOutcome>;
}

/** Sends jobs one at a time. A job stays listed and stored until it is sent or discarded. */
export class PrintQueue {
  private readonly platform: DevicePlatform;
  private readonly connection: PrinterConnection;
  private readonly jobs = createObservable<PrintJob[]>([]);
  private readonly runSerially = createSerialQueue();
  private storage: PrintJobStorage;

  readonly getJobs = this.jobs.getValue;
  readonly subscribe = this.jobs.subscribe;

  constructor(platform: DevicePlatform) {
    this.platform = platform;
    this.connection = new PrinterConnection(platform.printer, platform.appState);
    this.storage = new PrintJobStorage(platform.storage, null);
  }

  /**
   * Replaces the jobs with the stored ones of `ownerKey`, and resolves to their count. All other
   * jobs are erased: they contain customer details, which the phone's next user must not print.
   */
  async switchOwner(ownerKey: string | null): Promise<number> {
    const storage = new PrintJobStorage(this.platform.storage, ownerKey);
    this.storage = storage;
    this.jobs.setValue([]);
    const [storedJobs] = await Promise.all([storage.loadJobs(), storage.removeOtherOwnersJobs()]);
    if (this.storage !== storage || storedJobs.length === 0) {
      return 0;
    }
    this.jobs.setValue([...storedJobs, ...this.getJobs()]);
    return storedJobs.length;
  }

  enqueueJob(request: PrintRequest, printer: PrinterConfig): PrintAttempt {
    const job = {...request, id: createUuid(), sentCount: 0, errorCode: null};
    void this.storage.saveJob(job);
    this.jobs.setValue([...this.getJobs(), job]);
    return this.scheduleJob(job, printer);
  }

  /** Returns null unless the job has failed, so a double tap retries once. */
  retryJob(jobId: string, printer: PrinterConfig): PrintAttempt | null {
    const job = this.findJob(jobId);
    if (!job?.errorCode) {
      return null;
    }
    this.updateJob(jobId, {errorCode: null});
    return this.scheduleJob(job, printer);
  }

  /** A job that is being sent stops after its current segment. */
  discardJob(jobId: string): void {
    const job = this.findJob(jobId);
    if (job) {
      void this.storage.removeJob(job);
      this.jobs.setValue(this.getJobs().filter(({id}) => id !== jobId));
    }
  }

  discardAllJobs(): void {
    this.getJobs().forEach(job => this.discardJob(job.id));
  }

  /** Stops sending. The jobs stay in storage. */
  dispose(): void {
    this.jobs.setValue([]);
    this.connection.disconnect();
  }

  private findJob(jobId: string): PrintJob | undefined {
    return this.getJobs().find(job => job.id === jobId);
  }

  private updateJob(jobId: string, changes: Partial<PrintJob>): void {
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
      const segments = encodeLayout(layoutDocument(printDocument, printer));
      await this.connection.send(printer.device_id, segments, isDiscarded);
      if (isDiscarded()) {
        return;
      }
      sentCount += 1;
      void this.storage.saveProgress({...job, sentCount});
      this.updateJob(job.id, {sentCount});
    }
  }
}
