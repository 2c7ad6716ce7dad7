/** Caches a derived value for each version of a record, such as its search text. */
export function memoizeByRecord<Row extends object, Value>(
  computeValue: (row: Row) => Value,
): (row: Row) => Value {
  const values = new WeakMap<Row, Value>();
  return row => {
    let value = values.get(row);
    if (value === undefined) {
      value = computeValue(row);
      values.set(row, value);
    }
    return value;
  };
}
