import type {IconName} from '../Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

/** Pairs each of `values` with its entry in `labels`. */
export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map(value => ({value, label: labels[value]}));
}
