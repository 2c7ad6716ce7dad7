import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';
import type {Sharing} from '../sharing';

// Hermes provides this global, but React Native's types omit it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareFile({name, mimeType, text}) {
    const base64 = fromByteArray(new TextEncoder().encode(text));
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [name],
      type: mimeType,
      // The library's Android file provider does not cover the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
