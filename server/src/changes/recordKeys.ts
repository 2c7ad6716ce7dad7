import {listBarcodes, normalizeBarcode, normalizeSku, type ChangePayload} from '../domain/index.ts';

/** Identifies the records that the rules may read for some payloads. */
export interface RecordKeys {
  orderIds: Set<string>;
  /** Orders for which the product of every line is needed. */
  stockOrderIds: Set<string>;
  productIds: Set<string>;
  skuKeys: Set<string>;
  barcodeKeys: Set<string>;
  memberIds: Set<string>;
}

function addPayloadKeys(keys: RecordKeys, payload: ChangePayload): void {
  if ('order_id' in payload) {
    keys.orderIds.add(payload.order_id);
  }
  if ('product_id' in payload) {
    keys.productIds.add(payload.product_id);
  }
  if ('driver_member_id' in payload && payload.driver_member_id) {
    keys.memberIds.add(payload.driver_member_id);
  }
  if ('holder_member_id' in payload && payload.holder_member_id) {
    keys.memberIds.add(payload.holder_member_id);
  }
  if ('sku' in payload && payload.sku !== undefined) {
    keys.skuKeys.add(normalizeSku(payload.sku));
  }
  const barcode = ('barcode' in payload && payload.barcode) || null;
  const alternate_barcodes = ('alternate_barcodes' in payload && payload.alternate_barcodes) || [];
  listBarcodes({barcode, alternate_barcodes}).forEach(code =>
    keys.barcodeKeys.add(normalizeBarcode(code)),
  );

  switch (payload.type) {
    case 'order.create':
      payload.lines.forEach(line => keys.productIds.add(line.product_id));
      break;
    case 'order.update':
      payload.changed_lines?.forEach(line => keys.productIds.add(line.product_id));
      keys.stockOrderIds.add(payload.order_id);
      break;
    case 'order.transition':
    case 'order.return':
    case 'order.pack':
    case 'order.unpack':
      keys.stockOrderIds.add(payload.order_id);
      break;
    default:
  }
}

export function collectRecordKeys(payloads: ChangePayload[]): RecordKeys {
  const keys: RecordKeys = {
    orderIds: new Set(),
    stockOrderIds: new Set(),
    productIds: new Set(),
    skuKeys: new Set(),
    barcodeKeys: new Set(),
    memberIds: new Set(),
  };
  payloads.forEach(payload => addPayloadKeys(keys, payload));
  return keys;
}
