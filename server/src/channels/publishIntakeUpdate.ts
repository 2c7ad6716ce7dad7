import type {ServerContext} from '../context.ts';
import {ChangedRecords} from '../realtime/ChangedRecords.ts';

/** Emits `intake:updated` for a write that ran outside a business transaction. */
export function publishIntakeUpdate({realtime}: ServerContext, businessId: string): void {
  const changedRecords = new ChangedRecords(businessId);
  changedRecords.hasIntakeChanged = true;
  realtime.publishRecords(changedRecords);
}
