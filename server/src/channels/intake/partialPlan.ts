import {MAX_TEXT_LENGTH, type Order} from '../../domain/index.ts';
import {createPlan, type Plan} from './plan.ts';
import {truncateText} from './text.ts';

/** One part of the response to a delivery. */
export interface PartialPlan extends Plan {
  alert?: string;
  dismissesAlert?: boolean;
}

export function planAlert(summary: string, details: string[] = []): PartialPlan {
  return {...createPlan('updated', summary), alert: [summary, ...details].join('\n')};
}

/** Raises the parts' alerts as one, above any alert that no manager has dismissed yet. */
export function mergePlans(order: Order, plans: PartialPlan[]): Plan {
  const details = plans.map(plan => plan.detail);
  const changes = plans.flatMap(plan => plan.changes);
  const alerts = plans.flatMap(plan => plan.alert ?? []);
  if (alerts.length > 0) {
    const previousAlert = plans.some(plan => plan.dismissesAlert) ? null : order.alert;
    const alert = truncateText(
      [...alerts, previousAlert].filter(Boolean).join('\n'),
      MAX_TEXT_LENGTH,
    );
    details.push('Flagged for a manager.');
    changes.push({payload: {type: 'order.raise_alert', order_id: order.id, alert}});
  }
  const outcome = plans.some(plan => plan.outcome === 'waiting') ? 'waiting' : 'updated';
  return createPlan(
    outcome,
    details.join(' '),
    changes,
    plans.flatMap(plan => plan.warnings),
  );
}
