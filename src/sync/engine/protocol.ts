import type {Audit, Business, Member, Order, Product} from '../../domain';
import type {ApiError} from '../../services/apiError';

export interface SyncPage {
  cursor: string;
  has_more: boolean;
  is_full_sync: boolean;
  business: Business;
  members: Member[];
  products: Product[];
  orders: Order[];
  audits: Audit[];
  assigned_order_ids?: string[];
}

export interface ChangeResult {
  id: string;
  status: 'applied' | 'rejected' | 'deferred';
  sync_version?: number;
  error?: ApiError;
}
