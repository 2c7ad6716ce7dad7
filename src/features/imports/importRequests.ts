import type {OrderChannel} from '../../domain';
import type {PickedFile} from '../../platform';
import type {ImportJob, ImportPreview, ImportReport} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import type {FieldMapping} from './columnMapping';

export type ImportKind = 'products' | 'orders';

export interface ImportOptions {
  /** Set once the user has changed a column. */
  fields?: FieldMapping[];
  decimal_separator?: 'point' | 'comma';
  date_order?: 'day_first' | 'month_first';
  channel?: OrderChannel;
  update_stock?: boolean;
  create_products?: boolean;
}

export interface ImportRequest {
  kind: ImportKind;
  file: PickedFile;
  options: ImportOptions;
}

/** A file of 20 MB needs longer than other requests on a mobile connection. */
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

function buildForm(
  {file, options: {fields, ...options}}: ImportRequest,
  isDryRun: boolean,
): FormData {
  const columnMapping =
    fields && Object.fromEntries(fields.map(({field, header}) => [field, header]));
  const values = {...options, dry_run: isDryRun, column_mapping: JSON.stringify(columnMapping)};
  const form = new FormData();
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined) {
      form.append(name, String(value));
    }
  }
  form.append('file', file.formPart as Blob);
  return form;
}

function uploadFile<Response>(
  request: ImportRequest,
  isDryRun: boolean,
): AppThunk<Promise<Response>> {
  return (_dispatch, _getState, {sendRequest}) =>
    sendRequest<Response>({
      url: `/imports/${request.kind}`,
      method: 'POST',
      body: buildForm(request, isDryRun),
      timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
    });
}

export function fetchImportPreview(request: ImportRequest): AppThunk<Promise<ImportPreview>> {
  return uploadFile(request, true);
}

export function startImport(request: ImportRequest): AppThunk<Promise<ImportJob>> {
  return uploadFile(request, false);
}

export function countImportedItems({created, updated, waiting}: ImportReport['counts']): number {
  return created + updated + waiting;
}
