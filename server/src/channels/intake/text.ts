/** Composes accents and removes control characters and redundant white space. Keeps line breaks. */
export function normalizeMultilineText(text: string): string {
  return text
    .toWellFormed()
    .normalize('NFC')
    .replace(/[^\P{Cc}\s]/gu, '')
    .replace(/\s+/g, whiteSpace => (whiteSpace.includes('\n') ? '\n' : ' '))
    .trim();
}

export function normalizeText(text: string): string {
  return normalizeMultilineText(text).replaceAll('\n', ' ');
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).toWellFormed()}…` : text;
}
