import {createEmitter, type Links} from '../../src/platform';

export interface FakeLinks extends Links {
  /** The URLs that the app handed to other apps. */
  openedUrls: string[];
  setInitialUrl(url: string): void;
  /** Delivers a deep link to the running app. */
  receiveUrl(url: string): void;
  setCanOpenUrls(canOpenUrls: boolean): void;
}

export function createFakeLinks(): FakeLinks {
  const {emit, subscribe} = createEmitter<string>();
  const openedUrls: string[] = [];
  let initialUrl: string | null = null;
  let hasUrlHandler = true;

  return {
    openedUrls,
    subscribe,
    receiveUrl: emit,
    getInitialUrl: async () => initialUrl,
    setInitialUrl(url) {
      initialUrl = url;
    },
    async openUrl(url) {
      if (hasUrlHandler) {
        openedUrls.push(url);
      }
      return hasUrlHandler;
    },
    setCanOpenUrls(canOpenUrls) {
      hasUrlHandler = canOpenUrls;
    },
  };
}
