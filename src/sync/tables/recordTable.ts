export interface Identified {
  id: string;
}

/** `before` is absent for an added record, and `after` for a removed one. */
export interface RecordDifference<Row> {
  id: string;
  before?: Row;
  after?: Row;
}

const BUCKET_COUNT = 256;

/** The last two digits of a UUID are uniformly random, so they suffice as a hash. */
function getBucketIndex(id: string): number {
  return (Math.abs(parseInt(id.slice(-2), 16)) || 0) % BUCKET_COUNT;
}

/**
 * An immutable map from id to record, split into buckets. A write copies one bucket instead of
 * 10,000 keys, and two versions are compared by skipping the buckets that they share. Immer
 * neither drafts nor freezes a class instance, so a table is cheap to hold in a slice.
 */
export class RecordTable<Row extends Identified> {
  readonly buckets: Map<string, Row>[];

  constructor(buckets = new Array<Map<string, Row>>(BUCKET_COUNT).fill(new Map())) {
    this.buckets = buckets;
  }

  get(id: string): Row | undefined {
    return this.buckets[getBucketIndex(id)]?.get(id);
  }

  toArray(): Row[] {
    const rows: Row[] = [];
    this.buckets.forEach(bucket => bucket.forEach(row => rows.push(row)));
    return rows;
  }

  /** Sets each id to its row, or removes it for undefined. Returns this table if nothing differs. */
  assign(rowsById: ReadonlyMap<string, Row | undefined>): RecordTable<Row> {
    const copies = new Map<number, Map<string, Row>>();
    rowsById.forEach((row, id) => {
      const index = getBucketIndex(id);
      if (this.buckets[index]?.get(id) === row) {
        return;
      }
      const copy = copies.get(index) ?? new Map(this.buckets[index]);
      copies.set(index, copy);
      if (row) {
        copy.set(id, row);
      } else {
        copy.delete(id);
      }
    });
    return copies.size === 0
      ? this
      : new RecordTable(this.buckets.map((bucket, index) => copies.get(index) ?? bucket));
  }

  update(rows: readonly Row[], removedIds: readonly string[] = []): RecordTable<Row> {
    const rowsById = new Map<string, Row | undefined>();
    removedIds.forEach(id => rowsById.set(id, undefined));
    rows.forEach(row => rowsById.set(row.id, row));
    return this.assign(rowsById);
  }

  /** Lists the records whose identity differs between `previous` and this table. */
  listDifferences(previous: RecordTable<Row>): RecordDifference<Row>[] {
    const differences: RecordDifference<Row>[] = [];
    this.buckets.forEach((bucket, index) => {
      const previousBucket = previous.buckets[index];
      if (bucket === previousBucket) {
        return;
      }
      bucket.forEach((after, id) => {
        const before = previousBucket?.get(id);
        if (before !== after) {
          differences.push({id, before, after});
        }
      });
      previousBucket?.forEach((before, id) => {
        if (!bucket.has(id)) {
          differences.push({id, before});
        }
      });
    });
    return differences;
  }
}
