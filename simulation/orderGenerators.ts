import {
  canEditLines,
  canTransition,
  isClosedStatus,
  isLinePacked,
  isPackableStatus,
  isReturnableStatus,
  ORDER_STATUSES,
  type Order,
} from '../src/domain';
import type {RootState} from '../src/store';
import {selectCurrentRole, selectOrders, selectProducts} from '../src/sync';
import type {GenerateChange} from './changeGenerators';
import type {Random} from './random';

/** Prefers the oldest order that fits, so that phones often work on the same one. */
function pickOrder(
  state: RootState,
  random: Random,
  filter: (order: Order) => boolean = () => true,
): Order | undefined {
  const orders = selectOrders(state).filter(filter);
  return random.getBoolean(0.5) ? orders.at(-1) : random.pickItem(orders);
}

export const ORDER_GENERATORS = {
  'order.create': (state, random) => ({
    type: 'order.create',
    order_id: random.createId(),
    channel: random.pickItem(['phone', 'in_store']),
    fulfilment_method: random.pickItem(['delivery', 'delivery', 'collection', 'carrier']),
    customer_name: 'Corner Café',
    address: '31 Market Square',
    lines: selectProducts(state)
      .filter(() => random.getBoolean(0.35))
      .map(product => ({
        id: random.createId(),
        product_id: product.id,
        qty: random.getInteger(1, 2),
        unit_price_cents: 500,
      })),
  }),
  'order.update': (state, random) => {
    const order = pickOrder(state, random, ({status}) => !isClosedStatus(status));
    const line = order && canEditLines(order.status) && random.pickItem(order.lines);
    const changed_lines = line
      ? [
          {
            id: line.id,
            product_id: line.product_id,
            unit_price_cents: 500,
            qty: random.getInteger(1, 3),
          },
        ]
      : [];
    const fields = random.pickItem<object>([{}, {}, {address: random.createId()}, {changed_lines}]);
    return order && {type: 'order.update', order_id: order.id, note: random.createId(), ...fields};
  },
  'order.transition': (state, random) => {
    const statuses = random.getBoolean(0.1)
      ? ORDER_STATUSES
      : ORDER_STATUSES.filter(status => status !== 'cancelled');
    const listTargets = (order: Order) =>
      statuses.filter(status => canTransition(selectCurrentRole(state), order, status));
    const order = pickOrder(state, random, candidate => listTargets(candidate).length > 0);
    const to_status = order && random.pickItem(listTargets(order));
    const packing_override = random.pickItem([
      undefined,
      undefined,
      'in_parcel',
      'missing',
    ] as const);
    return (
      order &&
      to_status && {
        type: 'order.transition',
        order_id: order.id,
        to_status,
        packing_override,
        reason: random.createId(),
        allow_insufficient_stock: random.getBoolean(0.5),
      }
    );
  },
  'order.pack': (state, random) => {
    const order = pickOrder(state, random, ({status}) => isPackableStatus(status));
    const line = order && random.pickItem(order.lines);
    return (
      order &&
      line && {
        type: 'order.pack',
        order_id: order.id,
        line_id: line.id,
        delta: isLinePacked(line) ? -1 : 1,
      }
    );
  },
  'order.return': (state, random) => {
    const order = pickOrder(state, random, ({status}) => isReturnableStatus(status));
    const lines = (order?.lines ?? []).map(({id, qty, returned_qty}) => {
      const returnQty = order?.status === 'failed' ? qty : random.getInteger(0, qty - returned_qty);
      const restock_qty = random.getInteger(0, returnQty);
      return {line_id: id, restock_qty, write_off_qty: returnQty - restock_qty};
    });
    return order && {type: 'order.return', order_id: order.id, lines};
  },
  'order.unpack': (state, random) => {
    const order = pickOrder(state, random, ({needs_unpacking}) => needs_unpacking);
    return order && {type: 'order.unpack', order_id: order.id};
  },
  'order.proof': (state, random) => {
    const order = pickOrder(state, random, ({driver_member_id}) => driver_member_id !== null);
    return order && {type: 'order.proof', order_id: order.id, recipient_name: random.createId()};
  },
  'order.dismiss_alert': (state, random) => {
    const order = pickOrder(state, random, ({alert}) => alert !== null);
    return order && {type: 'order.dismiss_alert', order_id: order.id};
  },
  'payment.record': (state, random) => {
    const order = pickOrder(state, random);
    return (
      order && {
        type: 'payment.record',
        order_id: order.id,
        payment_id: random.createId(),
        amount_cents: random.pickItem([500, 300, -200]),
        method: random.pickItem(['cash', 'cash', 'card']),
      }
    );
  },
} satisfies Record<string, GenerateChange>;
