import {parseServerAddress} from './serverAddress';

const LINK_PURPOSES = ['magic', 'reset', 'confirm', 'invite'] as const;

export interface AccountLink {
  purpose: (typeof LINK_PURPOSES)[number];
  token: string;
  serverUrl: string;
}

function readQueryParameter(url: string, name: string): string {
  try {
    return decodeURIComponent(new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1] ?? '');
  } catch {
    return '';
  }
}

/** Parses `packrun://<purpose>?token=...&server=...`. Any app or web page can send such a link. */
export function parseAccountLink(url: string, allowsCleartext: boolean): AccountLink | null {
  const host = /^packrun:\/\/(\w+)/.exec(url)?.[1];
  const purpose = LINK_PURPOSES.find(candidate => candidate === host);
  const token = readQueryParameter(url, 'token');
  const server = parseServerAddress(readQueryParameter(url, 'server'), allowsCleartext);
  return purpose && token && 'url' in server ? {purpose, token, serverUrl: server.url} : null;
}
