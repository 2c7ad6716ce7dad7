import type {SharedFile, Sharing} from '../../src/platform';

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
