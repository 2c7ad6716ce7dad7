import {useState} from 'react';

import {MAX_IMPORT_BYTES} from '../../domain';
import {
  fetchImportPreview,
  type ImportKind,
  type ImportOptions,
  type ImportRequest,
} from '../../features/imports/importRequests';
import {usePlatform} from '../../platform';
import {getErrorText} from '../../services/errorText';
import type {ImportPreview} from '../../services/generatedApi';
import {useAppDispatch} from '../../store';
import {useErrorToast} from '../../sync/hooks';

/** A request and the server's preview of exactly that request. */
export interface ImportDraft {
  request: ImportRequest;
  preview: ImportPreview;
}

export interface ImportDraftState {
  draft: ImportDraft | undefined;
  isLoading: boolean;
  /** Why the chosen file could not be read. */
  fileError: string | undefined;
  chooseFile: (kind: ImportKind) => Promise<void>;
  /** Resolves to the new preview, or to undefined if it could not be loaded. */
  changeOptions: (options: ImportOptions) => Promise<ImportPreview | undefined>;
  discardDraft: () => void;
}

export const MAX_IMPORT_MB = MAX_IMPORT_BYTES / 1024 / 1024;

export function useImportDraft(): ImportDraftState {
  const dispatch = useAppDispatch();
  const {filePicker} = usePlatform();
  const showError = useErrorToast();
  const [draft, setDraft] = useState<ImportDraft>();
  const [isLoading, setIsLoading] = useState(false);
  const [fileError, setFileError] = useState<string>();

  async function loadPreview(
    request: ImportRequest,
    onError: (error: unknown) => void,
  ): Promise<ImportPreview | undefined> {
    setIsLoading(true);
    try {
      const preview = await dispatch(fetchImportPreview(request));
      setDraft({request, preview});
      return preview;
    } catch (error) {
      onError(error);
      return undefined;
    } finally {
      setIsLoading(false);
    }
  }

  async function chooseFile(kind: ImportKind): Promise<void> {
    setFileError(undefined);
    const file = await filePicker.pickFile().catch(() => {
      setFileError("This file couldn't be opened. Download it to this phone and try again.");
    });
    if (!file) {
      return;
    }
    if ((file.sizeBytes ?? 0) > MAX_IMPORT_BYTES) {
      setFileError(`This file is larger than ${MAX_IMPORT_MB} MB. Split it into smaller files.`);
      return;
    }
    await loadPreview({kind, file, options: {}}, error => setFileError(getErrorText(error)));
  }

  async function changeOptions(options: ImportOptions): Promise<ImportPreview | undefined> {
    if (!draft || isLoading) {
      return undefined;
    }
    return loadPreview(
      {...draft.request, options: {...draft.request.options, ...options}},
      showError,
    );
  }

  return {
    draft,
    isLoading,
    fileError,
    chooseFile,
    changeOptions,
    discardDraft: () => setDraft(undefined),
  };
}
