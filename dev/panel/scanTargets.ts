import {formatOrderNumber, getOrderLabelCode, isClosedStatus} from '../../src/domain';
import {STATUS_LABELS} from '../../src/formatting';
import {createApiClient} from '../api/apiClient';
import {buildBarcode} from '../api/barcodes';
import {fetchRecords} from '../api/records';
import type {PreviewPlatform, SessionTokens} from '../previewPlatform';

export interface ScanTarget {
  kind: 'product' | 'order';
  name: string;
  code: string;
}

export const UNKNOWN_TARGET: ScanTarget = {
  kind: 'product',
  name: 'Unknown code',
  code: buildBarcode(999_999_999),
};

/** Lists the products and open orders of the member who is signed in on the phone. */
export async function fetchScanTargets({tokenStorage}: PreviewPlatform): Promise<ScanTarget[]> {
  const tokens: SessionTokens | null = JSON.parse((await tokenStorage.read()) ?? 'null');
  if (!tokens) {
    return [];
  }
  const {products, orders} = await fetchRecords(
    createApiClient(location.origin, tokens.access_token),
  );
  const productTargets = products.map(({name, barcode, sku}): ScanTarget => ({
    kind: 'product',
    name,
    code: barcode ?? sku,
  }));
  const orderTargets = orders
    .filter(order => !isClosedStatus(order.status))
    .map((order): ScanTarget => ({
      kind: 'order',
      name: `${formatOrderNumber(order)} ${STATUS_LABELS[order.status]} · ${order.customer_name}`,
      code: getOrderLabelCode(order),
    }));
  return [...productTargets, ...orderTargets].sort((first, second) =>
    first.name.localeCompare(second.name, 'en', {numeric: true}),
  );
}
