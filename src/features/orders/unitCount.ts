import {sumBy, type OrderLine} from '../../domain';
import {formatCount} from '../../formatting';

export function countUnits(lines: readonly Pick<OrderLine, 'qty'>[]): number {
  return sumBy(lines, line => line.qty);
}

/** Returns "1 item" or "6 items". */
export function formatUnitCount(lines: readonly Pick<OrderLine, 'qty'>[]): string {
  return formatCount(countUnits(lines), 'item');
}
