import type {KeyValueStorage} from '../../platform';
import {filterKeys, readValues, writeEntries} from '../../sync/storage/storageAccess';
import type {PrintDocument} from '../layout/types';
import type {PrintJob} from './printJob';

const ROOT_PREFIX = 'print:';

interface JobHeader extends Pick<PrintJob, 'id' | 'title' | 'warning' | 'sentCount'> {
  documentCount: number;
}

/**
 * Keeps one member's unsent jobs across restarts. Each document has its own key, because a whole
 * job can exceed Android's row size. No method rejects: printing also works when storage is full.
 */
export class PrintJobStorage {
  private readonly storage: KeyValueStorage;
  private readonly ownerPrefix: string;

  constructor(storage: KeyValueStorage, ownerKey: string | null) {
    this.storage = storage;
    this.ownerPrefix = `${ROOT_PREFIX}${ownerKey ?? ''}:`;
  }

  /** Returns the jobs oldest first, marked as interrupted so that none prints without a retry. */
  async loadJobs(): Promise<PrintJob[]> {
    try {
      const keys = filterKeys(await this.storage.getAllKeys(), this.getHeaderKey(''));
      const headers = await this.readJson<JobHeader>(keys.sort());
      return await Promise.all(headers.map(header => this.loadJob(header)));
    } catch {
      return [];
    }
  }

  async saveJob(job: PrintJob): Promise<void> {
    const documentEntries = this.listDocumentKeys(job.id, job.documents.length).map(
      (key, index): [string, unknown] => [key, job.documents[index]],
    );
    const entries = [...documentEntries, this.createHeaderEntry(job)];
    await writeEntries(this.storage, entries).catch(() => undefined);
  }

  async saveProgress(job: PrintJob): Promise<void> {
    await writeEntries(this.storage, [this.createHeaderEntry(job)]).catch(() => undefined);
  }

  async removeJob({id, documents}: PrintJob): Promise<void> {
    const keys = [this.getHeaderKey(id), ...this.listDocumentKeys(id, documents.length)];
    await this.storage.removeMany(keys).catch(() => undefined);
  }

  async removeOtherOwnersJobs(): Promise<void> {
    const keys = filterKeys(await this.storage.getAllKeys().catch(() => []), ROOT_PREFIX);
    const otherKeys = keys.filter(key => !key.startsWith(this.ownerPrefix));
    await this.storage.removeMany(otherKeys).catch(() => undefined);
  }

  private async loadJob({documentCount, ...header}: JobHeader): Promise<PrintJob> {
    const keys = this.listDocumentKeys(header.id, documentCount);
    return {
      ...header,
      documents: await this.readJson<PrintDocument>(keys),
      errorCode: 'interrupted',
    };
  }

  private async readJson<Value>(keys: string[]): Promise<Value[]> {
    return (await readValues(this.storage, keys)).map(json => JSON.parse(json));
  }

  private createHeaderEntry(job: PrintJob): [string, JobHeader] {
    const {id, title, warning, sentCount, documents} = job;
    return [
      this.getHeaderKey(id),
      {id, title, warning, sentCount, documentCount: documents.length},
    ];
  }

  private getHeaderKey(jobId: string): string {
    return `${this.ownerPrefix}job:${jobId}`;
  }

  private listDocumentKeys(jobId: string, documentCount: number): string[] {
    const prefix = `${this.ownerPrefix}document:${jobId}:`;
    return Array.from({length: documentCount}, (_, index) => `${prefix}${index}`);
  }
}
