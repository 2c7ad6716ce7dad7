import type {Order, Product} from '../../src/domain';
import type {ApiClient} from './apiClient';

interface SyncedRecords {
  products: Product[];
  orders: Order[];
}

interface SyncPage extends SyncedRecords {
  cursor: string;
  has_more: boolean;
}

/** Reads the products and orders that a phone of this member would hold. */
export async function fetchRecords(api: ApiClient, since?: string): Promise<SyncedRecords> {
  const page = await api.sendRequest<SyncPage>({url: '/sync', params: {since}});
  if (!page.has_more) {
    return page;
  }
  const {products, orders} = await fetchRecords(api, page.cursor);
  return {products: [...page.products, ...products], orders: [...page.orders, ...orders]};
}
