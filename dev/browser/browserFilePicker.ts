import type {FilePicker} from '../../src/platform';

/** Opens the browser's file chooser. Resolves null when it is cancelled. */
export function chooseFile(acceptedTypes = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile();
    return file && {name: file.name, sizeBytes: file.size, formPart: file};
  },
};
