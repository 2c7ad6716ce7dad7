/** A chunk is one transaction, which holds the business's write lock and blocks its other writes. */
const MAX_CHUNK_ROW_COUNT = 250;

/** Splits `items` in order. An item with more rows than the limit gets a chunk of its own. */
export function splitIntoChunks<Item>(items: Item[], countRows: (item: Item) => number): Item[][] {
  const chunks: Item[][] = [];
  let chunkRowCount = Infinity;
  for (const item of items) {
    const rowCount = countRows(item);
    if (chunkRowCount + rowCount > MAX_CHUNK_ROW_COUNT) {
      chunks.push([]);
      chunkRowCount = 0;
    }
    chunks.at(-1)?.push(item);
    chunkRowCount += rowCount;
  }
  return chunks;
}
