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

export interface LoadedRecords {
  last_order_number: number;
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

function indexById<Item extends {id: string}>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** The loaded records of a business. Each applied change updates them for the next one. */
export class RecordSet implements RecordReader {
  lastOrderNumber: number;
  private readonly orders: Map<string, Order>;
  private readonly products: Map<string, Product>;
  private readonly members: Map<string, Member>;
  private readonly audits: Map<string, Audit>;
  private readonly shelfQtyByProductId: Map<string, number>;
  private readonly productsBySku = new Map<string, Product | undefined>();
  private readonly productsByBarcode = new Map<string, Product | undefined>();

  constructor(records: LoadedRecords) {
    this.lastOrderNumber = records.last_order_number;
    this.orders = indexById(records.orders);
    this.products = indexById(records.products);
    this.members = indexById(records.members);
    this.audits = indexById(records.audits);
    this.shelfQtyByProductId = records.shelfQtyByProductId;
    for (const product of this.products.values()) {
      this.setCodeOwner(product, product);
    }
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
