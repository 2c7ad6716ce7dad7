import {MS_PER_DAY} from '../../src/domain';

export function getDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * MS_PER_DAY);
}
