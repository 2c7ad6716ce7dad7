import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {FilePicker, PickedFile} from '../pickers';

/** An upload takes its length from the stream, which is reliable only for a local file. */
async function copyToCache({uri, name, type, size}: DocumentPickerResponse): Promise<PickedFile> {
  const fileName = name ?? 'file';
  const [copy] = await keepLocalCopy({files: [{uri, fileName}], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`Failed to copy "${fileName}" to the cache directory: ${copy.copyError}`);
  }
  return {
    name: fileName,
    sizeBytes: size,
    // Android fails a multipart request whose file part has no content type.
    formPart: {uri: copy.localUri, name: fileName, type: type ?? 'application/octet-stream'},
  };
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // No type filter: file providers label CSV inconsistently, and the server checks the content.
      const [document] = await pick();
      return await copyToCache(document);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
