import type {
  ChangeEffects,
  ChangePayload,
  ErrorCode,
  ErrorDetails,
  Order,
  Product,
} from '../domain/index.ts';
import type {ResultRecords} from './RecordSet.ts';

export interface TimedPayload {
  payload: ChangePayload;
  /** When the change happened, by the server's clock. */
  at: string;
}

export interface ChangeError {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

export interface BusinessCounters {
  /** The business row's xmin, which every write to the business and every restore changes. */
  row_version: string;
  sync_version: number;
  last_order_number: number;
}

export interface StoredResult {
  member_id: string;
  change_id: string;
  sync_version: number;
  /** Null when the change was applied. */
  error: ChangeError | null;
}

export interface AppliedChange {
  member_id: string | null;
  at: string;
  effects: ChangeEffects;
  records: ResultRecords;
  /** Each affected product before the change, by id. */
  previousProducts: Map<string, Product | undefined>;
  /** The affected order before the change. */
  previousOrder: Order | undefined;
}
