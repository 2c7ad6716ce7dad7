import type {MemberSession} from '../dev/api/accounts';
import {sendChanges, type PlannedChange} from '../dev/api/changes';
import {listOrderChanges} from '../dev/api/orderChanges';
import type {ChangePayload, OrderStatus, Role} from '../src/domain';
import type {Tokens} from '../src/services/authClient';
import type {Random} from './random';

/** One business on the real server. Its `members` call the API without passing through any fault. */
export interface TestShop {
  serverUrl: string;
  members: Record<Role, MemberSession>;
  createSession(member: Role): Promise<Tokens>;
  restartServer(): Promise<void>;
  /** Invalidates every cursor, as restoring a backup does. */
  replaceEpoch(): Promise<unknown>;
  /** Runs SQL in which $1 is the business id. */
  queryRows<Row extends object>(sql: string): Promise<Row[]>;
}

const PRODUCT_COUNT = 3;
const INITIAL_STATUSES: OrderStatus[] = ['new', 'packing', 'assigned', 'out_for_delivery'];

/** Creates records for which every role has a valid change from the first step. */
export async function addInitialRecords(
  {members, queryRows}: TestShop,
  random: Random,
): Promise<void> {
  const {admin, driver} = members;
  const productIds = Array.from({length: PRODUCT_COUNT}, random.createId);
  const changes = productIds.map((product_id): PlannedChange => ({
    member: admin,
    payload: {
      type: 'product.create',
      product_id,
      name: 'Rigatoni',
      sku: product_id,
      price_cents: 500,
      stock: 14,
    },
  }));
  for (const status of INITIAL_STATUSES) {
    const order: ChangePayload<'order.create'> = {
      type: 'order.create',
      order_id: random.createId(),
      channel: 'phone',
      customer_name: 'Riverside Bakery',
      address: '12 Mill Lane',
      lines: [
        {
          id: random.createId(),
          product_id: random.pickItem(productIds) ?? '',
          qty: 3,
          unit_price_cents: 500,
        },
      ],
    };
    changes.push(
      ...(await listOrderChanges({
        order,
        status,
        seller: admin,
        packer: admin,
        dispatcher: admin,
        getDriver: async () => driver,
      })),
    );
  }
  await sendChanges(changes);
  // No queued change raises an alert directly.
  await queryRows(
    `with business as (update businesses set sync_version = sync_version + 1 where id = $1)
    update orders set alert = 'Edited in the store' where business_id = $1 and number = 1`,
  );
}
