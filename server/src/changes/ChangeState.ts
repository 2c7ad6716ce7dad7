import type {StateRows} from './loadStateRows.ts';
import {RecordSet} from './RecordSet.ts';
import type {BusinessCounters, StoredResult} from './types.ts';

/** Some of a business's records and change results, all as of `counters`. */
export class ChangeState {
  counters: BusinessCounters;
  readonly records: RecordSet;
  private readonly results = new Map<string, StoredResult>();

  constructor(rows: StateRows) {
    this.counters = rows.counters;
    this.records = new RecordSet(rows.counters.last_order_number);
    this.addRows(rows);
  }

  addRows(rows: StateRows): void {
    this.records.addRecords(rows);
    rows.results.forEach(result => this.addResult(result));
  }

  addResult(result: StoredResult): void {
    this.results.set(result.member_id + result.change_id, result);
  }

  getResult(memberId: string, changeId: string): StoredResult | undefined {
    return this.results.get(memberId + changeId);
  }
}
