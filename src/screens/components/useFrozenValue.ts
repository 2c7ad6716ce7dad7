import {useState} from 'react';

/** Follows `value` until `isFrozen`, so that a closing sheet does not redraw for its own change. */
export function useFrozenValue<Value extends object | string | undefined>(
  value: Value,
  isFrozen: boolean,
): Value {
  const [latestValue, setLatestValue] = useState(value);
  if (!isFrozen && latestValue !== value) {
    setLatestValue(value);
  }
  return latestValue;
}
