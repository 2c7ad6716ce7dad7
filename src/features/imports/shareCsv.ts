import type {ExportKind} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import {FILE_TRANSFER_TIMEOUT_MS, type ImportKind} from './importRequests';

const TEMPLATES: Record<ImportKind, string> = {
  products: 'Name,SKU,Price,Stock,Barcode,Category,Low stock,Shelf\r\n',
  orders:
    'Order number,Date,Customer,Phone,Address,Product,SKU,Quantity,Unit price,Delivery fee,Paid,Note\r\n',
};

function shareCsv(name: string, text: string): AppThunk<Promise<void>> {
  // Excel needs the byte-order mark to read UTF-8, and decoding a response can remove it.
  const markedText = text.startsWith('\uFEFF') ? text : `\uFEFF${text}`;
  return (_dispatch, _getState, {platform}) =>
    platform.sharing.shareFile({
      name: `packrun-${name}.csv`,
      mimeType: 'text/csv',
      text: markedText,
    });
}

export function shareTemplate(kind: ImportKind): AppThunk<Promise<void>> {
  return shareCsv(`${kind}-template`, TEMPLATES[kind]);
}

export function shareExport(
  kind: ExportKind,
  today: string,
  params: {from?: string; part?: number},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sendRequest}) => {
    // Not an RTK Query endpoint, whose cache would keep the file in memory.
    const text = await sendRequest<string>({
      url: `/exports/${kind}`,
      params,
      timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
    });
    const suffix = params.part ? `-part-${params.part}` : '';
    await dispatch(shareCsv(`${kind}-${today}${suffix}`, text));
  };
}
