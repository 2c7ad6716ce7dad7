function wrapParagraph(paragraph: string, columnCount: number): string[] {
  const lines: string[] = [];
  let remainder = paragraph.trim().replace(/ +/g, ' ');
  while (remainder.length > columnCount) {
    const spaceIndex = remainder.lastIndexOf(' ', columnCount);
    const breakIndex = spaceIndex > 0 ? spaceIndex : columnCount;
    lines.push(remainder.slice(0, breakIndex));
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return remainder ? [...lines, remainder] : lines;
}

/** Wraps at spaces, splits a word longer than `columnCount`, and drops blank lines. */
export function wrapText(text: string, columnCount: number): string[] {
  if (columnCount < 1) {
    throw new RangeError(`columnCount must be at least 1, received ${columnCount}`);
  }
  return text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, columnCount));
}
