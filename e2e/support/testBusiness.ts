import {randomInt, randomUUID} from 'node:crypto';
import {addMember, type Account, type MemberSession, type Services} from '../../dev/api/accounts';
import {buildBarcode} from '../../dev/api/barcodes';
import {sendChanges, type ClientPayload} from '../../dev/api/changes';
import {listOrderChanges} from '../../dev/api/orderChanges';
import {fetchRecords} from '../../dev/api/records';
import {DEMO_ACCOUNTS} from '../../dev/demo/demoAccounts';
import type {Order, OrderFields, OrderStatus, Product, ProductFields, Role} from '../../src/domain';

export type TestProduct = Pick<Product, 'id' | 'name' | 'sku' | 'price_cents'> & {barcode: string};

interface TestOrderOptions extends Partial<OrderFields> {
  status?: OrderStatus;
  /** Defaults to one unit of a new product. */
  lines?: {product: Pick<Product, 'id' | 'price_cents'>; qty: number}[];
  /** Defaults to `getMember('driver')`. */
  driver?: MemberSession;
  at?: Date;
}

/** Returns an account with a unique address that has not signed up yet. */
export function buildAccount(name = 'Shop owner'): Account {
  return {name, email: `staff-${randomUUID().slice(0, 8)}@example.com`, password: 'test-password'};
}

/** Arranges and inspects the data of one business through the API. */
export class TestBusiness {
  readonly admin: MemberSession;
  private readonly services: Services;
  private readonly membersByRole: Partial<Record<Role, MemberSession>>;

  constructor(
    services: Services,
    members: Partial<Record<Role, MemberSession>> & {admin: MemberSession},
  ) {
    this.admin = members.admin;
    this.services = services;
    this.membersByRole = members;
  }

  /** Returns the business's member with this role, and adds one on first use. */
  async getMember(role: Role): Promise<MemberSession> {
    this.membersByRole[role] ??= await this.addMember(role, DEMO_ACCOUNTS[role].name);
    return this.membersByRole[role];
  }

  addMember(role: Role, name: string): Promise<MemberSession> {
    return addMember(this.services, this.admin, buildAccount(name), role);
  }

  sendChanges(payloads: ClientPayload[], member: MemberSession = this.admin): Promise<void> {
    return sendChanges(payloads.map(payload => ({member, payload})));
  }

  async createProduct(
    fields: Partial<ProductFields> & {stock?: number} = {},
  ): Promise<TestProduct> {
    const id = randomUUID();
    const itemNumber = randomInt(100_000_000);
    const product = {
      name: 'Espresso beans 1 kg',
      sku: `SKU-${itemNumber}`,
      barcode: buildBarcode(itemNumber),
      price_cents: 1250,
      stock: 10,
      ...fields,
    };
    await this.sendChanges([{type: 'product.create', product_id: id, ...product}]);
    return {...product, id, barcode: product.barcode ?? ''};
  }

  async createOrder(options: TestOrderOptions = {}): Promise<Order> {
    const {
      status = 'new',
      lines = [{product: await this.createProduct(), qty: 1}],
      driver,
      at,
      ...fields
    } = options;
    const orderId = randomUUID();
    const changes = await listOrderChanges({
      order: {
        type: 'order.create',
        order_id: orderId,
        channel: 'phone',
        customer_name: 'Riverside Bakery',
        address: '14 Mill Lane, Whitby YO21 3DN',
        lines: lines.map(({product, qty}) => ({
          id: randomUUID(),
          product_id: product.id,
          qty,
          unit_price_cents: product.price_cents,
        })),
        ...fields,
      },
      status,
      seller: this.admin,
      packer: this.admin,
      dispatcher: this.admin,
      getDriver: async () => driver ?? this.getMember('driver'),
    });
    await sendChanges(changes.map(change => ({...change, at})));
    return this.getOrder(orderId);
  }

  async getOrder(orderId: string): Promise<Order> {
    return (await this.admin.api.get<{order: Order}>(`/orders/${orderId}`)).order;
  }

  async getProduct(productId: string): Promise<Product | undefined> {
    return (await this.listProducts()).find(product => product.id === productId);
  }

  /** Lists the open and recently closed orders. */
  async listOrders(): Promise<Order[]> {
    return (await fetchRecords(this.admin.api)).orders;
  }

  async listProducts(): Promise<Product[]> {
    return (await fetchRecords(this.admin.api)).products;
  }
}
