import {DateTime} from 'luxon';
import {
  formatOrderNumber,
  isClosedStatus,
  type Business,
  type FulfilmentMethod,
  type Order,
  type OrderStatus,
} from '../domain/index.ts';

export interface TrackingStep {
  label: string;
  state: 'complete' | 'upcoming' | 'stopped';
  /** In the business's time zone; null for an upcoming step. */
  time: string | null;
}

/** Everything that the public page may show. It holds nothing about the customer or the team. */
export interface TrackingView {
  businessName: string;
  orderNumber: string;
  headline: string;
  steps: TrackingStep[];
}

interface Milestone {
  status: OrderStatus;
  label: string;
  headline: string;
}

const PREPARATION: Milestone[] = [
  {status: 'new', label: 'Order received', headline: 'We have your order'},
  {status: 'confirmed', label: 'Confirmed', headline: 'We are preparing your order'},
];

const PACKED: Milestone = {status: 'packed', label: 'Packed', headline: 'Your order is packed'};

const MILESTONES: Record<FulfilmentMethod, Milestone[]> = {
  delivery: [
    ...PREPARATION,
    PACKED,
    {status: 'out_for_delivery', label: 'Out for delivery', headline: 'Your order is on its way'},
    {status: 'delivered', label: 'Delivered', headline: 'Your order has been delivered'},
  ],
  collection: [
    ...PREPARATION,
    {status: 'packed', label: 'Ready to collect', headline: 'Your order is ready to collect'},
    {status: 'delivered', label: 'Collected', headline: 'Your order has been collected'},
  ],
  carrier: [
    ...PREPARATION,
    PACKED,
    {status: 'delivered', label: 'Handed to the carrier', headline: 'Your order has been sent'},
  ],
};

const INTERRUPTIONS: Milestone[] = [
  {status: 'failed', label: 'Not delivered', headline: "We couldn't deliver your order"},
  {status: 'cancelled', label: 'Cancelled', headline: 'This order was cancelled'},
];

function findStatusTimestamp(order: Order, status: OrderStatus): string | undefined {
  // An order that is back at the shop after a failed attempt is no longer on its way.
  if (status === 'out_for_delivery' && (order.status === 'assigned' || order.status === 'packed')) {
    return undefined;
  }
  return status === 'new'
    ? order.created_at
    : order.events.findLast(event => event.to_status === status)?.at;
}

export function buildTrackingView(business: Business, order: Order): TrackingView {
  const interruption = INTERRUPTIONS.find(({status}) => status === order.status);
  const hasUpcomingSteps = !interruption && !isClosedStatus(order.status);
  const steps: TrackingStep[] = [];
  let headline = '';

  for (const milestone of MILESTONES[order.fulfilment_method].concat(interruption ?? [])) {
    const {status, label} = milestone;
    const reachedAt = findStatusTimestamp(order, status);
    if (reachedAt) {
      const time = DateTime.fromISO(reachedAt, {
        zone: business.time_zone,
        locale: 'en-GB',
      }).toFormat('ccc d LLL, H:mm');
      steps.push({label, state: milestone === interruption ? 'stopped' : 'complete', time});
      headline = milestone.headline;
    } else if (hasUpcomingSteps) {
      steps.push({label, state: 'upcoming', time: null});
    }
  }
  return {businessName: business.name, orderNumber: formatOrderNumber(order), headline, steps};
}
