import {sumBy, type ChangePayload, type LineInput, type PaymentMethod} from '../../src/domain';
import type {PlannedChange} from '../api/changes';
import {listOrderChanges} from '../api/orderChanges';
import type {DemoTeam} from './demoAccounts';
import type {DemoProduct} from './demoProducts';
import {getCyclicItem, MS_PER_MINUTE, type ScheduledOrder} from './demoSchedule';

// Cycles of coprime lengths vary the orders, and give the same shop on every run.
const LINE_COUNTS = [3, 2, 4, 2, 5, 3, 1];
const QUANTITIES = [2, 1, 4, 6, 3, 1, 2, 12, 3];
const PRODUCT_STRIDE = 7;
const STEP_DURATION_MS = 14 * MS_PER_MINUTE;

function buildLines(products: DemoProduct[], orderIndex: number, isWalkIn: boolean): LineInput[] {
  return Array.from({length: getCyclicItem(LINE_COUNTS, orderIndex)}, (_, lineIndex) => {
    const product = getCyclicItem(products, orderIndex * 3 + lineIndex * PRODUCT_STRIDE);
    return {
      id: crypto.randomUUID(),
      product_id: product.product_id,
      qty: isWalkIn ? 1 : getCyclicItem(QUANTITIES, orderIndex + lineIndex),
      unit_price_cents: product.price_cents,
    };
  });
}

function buildFullPayment(
  {order_id, lines, delivery_fee_cents = 0}: ChangePayload<'order.create'>,
  method: PaymentMethod,
): ChangePayload<'payment.record'> {
  const amount_cents = sumBy(lines, line => line.qty * line.unit_price_cents) + delivery_fee_cents;
  return {type: 'payment.record', order_id, payment_id: crypto.randomUUID(), amount_cents, method};
}

/** Dates each status change `stepDurationMs` after the previous one. */
function addTimestamps(
  changes: PlannedChange[],
  {createdAt, startedAt}: ScheduledOrder,
  stepDurationMs: number,
): PlannedChange[] {
  let stepCount = 0;
  return changes.map(change => {
    stepCount += 'version' in change.payload ? 1 : 0;
    const stepTime = new Date(startedAt.getTime() + stepCount * stepDurationMs);
    return {...change, at: stepCount === 0 ? createdAt : stepTime};
  });
}

export async function listDemoOrderChanges(
  team: DemoTeam,
  products: DemoProduct[],
  scheduledOrder: ScheduledOrder,
  orderIndex: number,
): Promise<PlannedChange[]> {
  const {status, customers} = scheduledOrder;
  const {fields, paymentMethod} = getCyclicItem(customers, orderIndex);
  const isWalkIn = fields.channel === 'in_store';
  const order: ChangePayload<'order.create'> = {
    ...fields,
    type: 'order.create',
    order_id: crypto.randomUUID(),
    lines: buildLines(products, orderIndex, isWalkIn),
  };
  const changes = await listOrderChanges({
    order,
    status,
    seller: team.sales,
    packer: team.warehouse,
    dispatcher: team.manager,
    getDriver: async () => getCyclicItem([team.driver, team.secondDriver, team.driver], orderIndex),
  });

  const payment = buildFullPayment(order, paymentMethod);
  if (paymentMethod === 'online' && status !== 'cancelled') {
    changes.splice(1, 0, {member: team.sales, payload: payment});
  } else if (status === 'delivered') {
    const member = paymentMethod === 'transfer' ? team.manager : changes.at(-1)!.member;
    changes.push({member, payload: payment});
  }
  return addTimestamps(changes, scheduledOrder, isWalkIn ? 0 : STEP_DURATION_MS);
}
