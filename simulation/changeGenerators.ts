import {ADJUSTMENT_REASONS, type QueuedChangeType} from '../src/domain';
import type {RootState} from '../src/store';
import {selectAudits, selectMembers, selectProducts, type ChangeInput} from '../src/sync';
import {ORDER_GENERATORS} from './orderGenerators';
import type {Random} from './random';

/** Proposes a change from what a phone shows. The rules may still refuse it. */
export type GenerateChange = (state: RootState, random: Random) => ChangeInput | undefined;

function pickOpenAudit(state: RootState, random: Random): {audit_id: string} | undefined {
  const audit = random.pickItem(selectAudits(state).filter(({status}) => status === 'open'));
  return audit && {audit_id: audit.id};
}

function pickProduct(state: RootState, random: Random): {product_id: string} {
  return {product_id: random.pickItem(selectProducts(state))?.id ?? random.createId()};
}

// Codes come from a small range, so that two phones sometimes choose the same one. A unique `note`
// lets the checks count how often a change took effect.
const GENERATORS: Record<QueuedChangeType, GenerateChange> = {
  ...ORDER_GENERATORS,
  'product.create': (_state, random) => ({
    type: 'product.create',
    product_id: random.createId(),
    name: `Product ${random.getInteger(1, 99)}`,
    sku: `SKU-${random.getInteger(1, 6)}`,
    price_cents: 500,
    stock: random.getInteger(0, 6),
  }),
  'product.update': (state, random) => ({
    type: 'product.update',
    ...pickProduct(state, random),
    shelf_location: random.createId(),
    available: random.getBoolean(0.85),
  }),
  'product.link_barcode': (state, random) => ({
    type: 'product.link_barcode',
    ...pickProduct(state, random),
    barcode: `CODE-${random.getInteger(1, 8)}`,
  }),
  'stock.adjust': (state, random) => {
    const reason = random.pickItem(ADJUSTMENT_REASONS);
    const delta = random.getInteger(1, 4) * (reason === 'damaged' ? -1 : 1);
    return {
      type: 'stock.adjust',
      ...pickProduct(state, random),
      delta,
      reason,
      note: random.createId(),
    };
  },
  'cash.hand_in': (state, random) => {
    const driver = random.pickItem(
      selectMembers(state).filter(member => member.cash_in_hand_cents > 0),
    );
    return (
      driver && {
        type: 'cash.hand_in',
        driver_member_id: driver.id,
        expected_cents: driver.cash_in_hand_cents,
        received_cents: driver.cash_in_hand_cents,
        note: random.createId(),
      }
    );
  },
  'audit.start': (state, random) =>
    pickOpenAudit(state, random) ? undefined : {type: 'audit.start', audit_id: random.createId()},
  'audit.count': (state, random) => {
    const audit = pickOpenAudit(state, random);
    return (
      audit && {
        type: 'audit.count',
        ...audit,
        ...pickProduct(state, random),
        delta: random.getInteger(0, 9),
      }
    );
  },
  'audit.count_zero': (state, random) => {
    const audit = pickOpenAudit(state, random);
    const product_ids = selectProducts(state).map(product => product.id);
    return audit && {type: 'audit.count_zero', ...audit, product_ids};
  },
  'audit.reset_count': (state, random) => {
    const audit = pickOpenAudit(state, random);
    return audit && {type: 'audit.reset_count', ...audit, ...pickProduct(state, random)};
  },
  'audit.apply': (state, random) => {
    const audit = pickOpenAudit(state, random);
    return audit && {type: 'audit.apply', ...audit};
  },
  'audit.discard': (state, random) => {
    const audit = pickOpenAudit(state, random);
    return audit && {type: 'audit.discard', ...audit};
  },
};

const CHANGE_TYPES = Object.keys(GENERATORS) as QueuedChangeType[];

/** The other types have weight 1. */
const WEIGHTS: Partial<Record<QueuedChangeType, number>> = {
  'order.transition': 9,
  'order.update': 5,
  'order.pack': 4,
  'audit.count': 4,
  'order.create': 2,
};

const WEIGHTED_GENERATORS = CHANGE_TYPES.flatMap(type =>
  new Array<GenerateChange>(WEIGHTS[type] ?? 1).fill(GENERATORS[type]),
);

export const generateChange: GenerateChange = (state, random) =>
  random.pickItem(WEIGHTED_GENERATORS)?.(state, random);
