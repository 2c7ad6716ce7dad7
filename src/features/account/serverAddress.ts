// React Native's URL class accepts invalid input, so the address is matched here.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

type ParsedServerAddress = {url: string} | {problem: 'invalid' | 'cleartext'};

/** An address without a scheme is HTTPS. */
export function parseServerAddress(text: string, allowsCleartext: boolean): ParsedServerAddress {
  const [, scheme = 'https', host, path = ''] = ADDRESS_PATTERN.exec(text.trim()) ?? [];
  if (!host) {
    return {problem: 'invalid'};
  }
  const url = `${scheme}://${host}`.toLowerCase() + path;
  return allowsCleartext || isSecureUrl(url) ? {url} : {problem: 'cleartext'};
}

export function isSecureUrl(url: string): boolean {
  return url.startsWith('https://');
}

export function formatServerAddress(url: string): string {
  return url.replace('https://', '');
}
