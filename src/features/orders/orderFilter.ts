import type {OrderChannel, OrderStatus} from '../../domain';

export interface OrderFilter {
  search?: string;
  status?: OrderStatus;
  channel?: OrderChannel;
  /** The first and last day of creation, inclusive, as YYYY-MM-DD in the business's time zone. */
  fromDay?: string;
  toDay?: string;
  isUnpaid?: boolean;
  isClosedToday?: boolean;
}
