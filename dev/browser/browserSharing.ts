import type {Emitter, SharedFile} from '../../src/platform';
import type {FakeSharing} from '../fakes/fakeSharing';
import type {DeviceOutput} from '../previewPlatform';

function downloadFile({name, mimeType, text}: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Shows shared text in the dev panel, and downloads shared files. */
export function createBrowserSharing(
  fake: FakeSharing,
  outputs: Emitter<DeviceOutput>,
): FakeSharing {
  return {
    ...fake,
    shareText(text) {
      outputs.emit({title: 'Shared text', detail: text});
      return fake.shareText(text);
    },
    shareFile(file) {
      outputs.emit({title: 'Shared file', detail: file.name});
      downloadFile(file);
      return fake.shareFile(file);
    },
  };
}
