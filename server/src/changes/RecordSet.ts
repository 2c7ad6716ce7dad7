import {
  applyAuditEffect,
  applyMemberEffect,
  applyOrderEffect,
  applyProductEffect,
  listBarcodes,
  normalizeBarcode,
  normalizeSku,
  type Audit,
  type ChangeEffects,
  type Member,
  type Order,
  type Product,
  type RecordReader,
} from '../domain/index.ts';
import type {RecordKeys} from './recordKeys.ts';

export interface LoadedRecords {
  orders: Order[];
  products: Product[];
  members: Member[];
  audits: Audit[];
  shelfQtyByProductId: Map<string, number>;
}

/** The records that one change produced. */
export interface ResultRecords {
  order?: Order;
  products: Product[];
  audit?: Audit;
  member?: Member;
}

/** The loaded records of a business. Each applied change updates them for the next one. */
export class RecordSet implements RecordReader {
  private readonly orders = new Map<string, Order>();
  private readonly products = new Map<string, Product>();
  private readonly members = new Map<string, Member>();
  private readonly audits = new Map<string, Audit>();
  private shelfQtyByProductId = new Map<string, number>();
  private readonly productsBySku = new Map<string, Product | undefined>();
  private readonly productsByBarcode = new Map<string, Product | undefined>();

  constructor(public lastOrderNumber: number) {}

  addRecords({orders, products, members, audits, shelfQtyByProductId}: LoadedRecords): void {
    orders.forEach(order => this.orders.set(order.id, order));
    members.forEach(member => this.members.set(member.id, member));
    audits.forEach(audit => this.audits.set(audit.id, audit));
    this.shelfQtyByProductId = shelfQtyByProductId;
    for (const product of products) {
      this.products.set(product.id, product);
      this.setCodeOwner(product, product);
    }
  }

  /** False also for a record that does not exist, which only the database can tell. */
  hasRecords(keys: RecordKeys): boolean {
    const hasLineProducts = (orderId: string): boolean | undefined =>
      this.orders.get(orderId)?.lines.every(line => this.products.has(line.product_id));
    return (
      [...keys.orderIds].every(id => this.orders.has(id)) &&
      [...keys.stockOrderIds].every(hasLineProducts) &&
      [...keys.productIds].every(id => this.products.has(id)) &&
      [...keys.memberIds].every(id => this.members.has(id)) &&
      [...keys.skuKeys].every(key => this.findProductBySku(key)) &&
      [...keys.barcodeKeys].every(key => this.findProductByBarcode(key))
    );
  }

  getOrder(orderId: string): Order | undefined {
    return this.orders.get(orderId);
  }

  getProduct(productId: string): Product | undefined {
    return this.products.get(productId);
  }

  getMember(memberId: string): Member | undefined {
    return this.members.get(memberId);
  }

  getAudit(auditId: string): Audit | undefined {
    return this.audits.get(auditId);
  }

  findProductBySku(skuKey: string): Product | undefined {
    return this.productsBySku.get(skuKey);
  }

  findProductByBarcode(barcodeKey: string): Product | undefined {
    return this.productsByBarcode.get(barcodeKey);
  }

  getShelfQty(productId: string): number {
    return this.shelfQtyByProductId.get(productId) ?? 0;
  }

  /** Numbers a created order, and stamps every affected record with syncVersion. */
  applyEffects(
    {order, products, audit, member}: ChangeEffects,
    syncVersion: number,
  ): ResultRecords {
    function updateRecord<Item, Effect extends object>(
      items: Map<string, Item>,
      id: string,
      effect: Effect & {created?: Item},
      applyEffect: (item: Item, effect: Effect) => Item,
    ): Item {
      const item = effect.created ?? items.get(id);
      if (!item) {
        throw new Error(`Record ${id} has an effect but was not loaded`);
      }
      const updatedItem = {...applyEffect(item, effect), sync_version: syncVersion};
      items.set(id, updatedItem);
      return updatedItem;
    }

    const result: ResultRecords = {
      order: order && updateRecord(this.orders, order.order_id, order, applyOrderEffect),
      audit: audit && updateRecord(this.audits, audit.audit_id, audit, applyAuditEffect),
      member: member && updateRecord(this.members, member.member_id, member, applyMemberEffect),
      products: products.map(effect => {
        const previousProduct = this.products.get(effect.product_id);
        const product = updateRecord(this.products, effect.product_id, effect, applyProductEffect);
        if (previousProduct) {
          this.setCodeOwner(previousProduct, undefined);
        }
        this.setCodeOwner(product, product);
        return product;
      }),
    };
    if (result.order?.number === null) {
      this.lastOrderNumber += 1;
      result.order.number = this.lastOrderNumber;
    }
    return result;
  }

  /** Points the SKU and barcodes of `codeSource` at `owner`. */
  private setCodeOwner(codeSource: Product, owner: Product | undefined): void {
    this.productsBySku.set(normalizeSku(codeSource.sku), owner);
    for (const barcode of listBarcodes(codeSource)) {
      this.productsByBarcode.set(normalizeBarcode(barcode), owner);
    }
  }
}
