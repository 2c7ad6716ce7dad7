import type {DeliveryStatus} from '../../../features/dispatch/useDeliveryColumns';

interface Column {
  label: string;
  isSelectable: boolean;
  /** Follows the count, as in "3 still to load". */
  countSuffix: string;
  emptyTitle: string;
  emptyMessage: string;
}

export const COLUMNS: Record<DeliveryStatus, Column> = {
  packed: {
    label: 'Packed',
    isSelectable: true,
    countSuffix: 'to assign',
    emptyTitle: 'Nothing to assign',
    emptyMessage: 'Delivery orders appear here as soon as they are packed.',
  },
  assigned: {
    label: 'Assigned',
    isSelectable: true,
    countSuffix: 'still to load',
    emptyTitle: 'Nothing to load',
    emptyMessage: 'Assigned orders wait here until the driver picks them up.',
  },
  out_for_delivery: {
    label: 'Out',
    isSelectable: false,
    countSuffix: 'on the road',
    emptyTitle: 'Nothing on the road',
    emptyMessage: 'Orders appear here once the driver has picked them up.',
  },
  delivered: {
    label: 'Delivered',
    isSelectable: false,
    countSuffix: 'delivered today',
    emptyTitle: 'No deliveries yet today',
    emptyMessage: 'Earlier deliveries are in the Orders tab.',
  },
  failed: {
    label: 'Failed',
    isSelectable: true,
    countSuffix: 'to retry or return',
    emptyTitle: 'No failed deliveries',
    emptyMessage: 'A failed delivery waits here to go out again or back into stock.',
  },
};
