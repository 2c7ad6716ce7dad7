import {randomUUID} from 'node:crypto';
import {
  computeGrandTotal,
  computeLinesTotal,
  formatGroupedAmount,
  normalizeSku,
  type LineInput,
  type OrderFields,
  type Product,
} from '../../domain/index.ts';
import type {IncomingContent, IncomingLine, UnmatchedLine} from './incomingOrder.ts';

export type MatchedProduct = Pick<Product, 'id' | 'price_cents'>;
export type ProductFinder = (line: IncomingLine) => MatchedProduct | undefined;

type Charges = Pick<OrderFields, 'delivery_fee_cents' | 'discount_cents' | 'tax_cents'>;

export interface ResolvedContent {
  lines: LineInput[];
  unmatchedLines: UnmatchedLine[];
  charges: Charges;
  grandTotalCents: number;
  warnings: string[];
}

/** Returns the key under which a manager's choice of product for this line is remembered. */
export function getMatchKey({sku, name, variant_id}: IncomingLine): string {
  const key = sku ? `sku:${normalizeSku(sku)}` : `name:${name?.toLowerCase()}`;
  return variant_id ? `variant:${variant_id}:${key}` : key;
}

/** Adjusts the charges so that the grand total is the store's, which is what the customer pays. */
function reconcileCharges(
  content: IncomingContent,
  linesCents: number,
  currency: string,
): Omit<ResolvedContent, 'lines' | 'unmatchedLines'> {
  const {delivery_fee_cents, discount_cents, tax_cents} = content.fields;
  const charges = {delivery_fee_cents, discount_cents, tax_cents};
  const sumCents = computeGrandTotal(linesCents, charges);
  const grandTotalCents = content.grand_total_cents ?? Math.max(0, sumCents);
  const differenceCents = grandTotalCents - sumCents;
  if (differenceCents === 0) {
    return {charges, grandTotalCents, warnings: []};
  }
  const isTaxIncludedInPrices = differenceCents === -tax_cents;
  if (isTaxIncludedInPrices) {
    return {charges: {...charges, tax_cents: 0}, grandTotalCents, warnings: []};
  }
  const [field, label] =
    differenceCents > 0
      ? (['delivery_fee_cents', 'delivery fee'] as const)
      : (['discount_cents', 'discount'] as const);
  const [sum, total] = [sumCents, grandTotalCents].map(cents =>
    formatGroupedAmount(cents, currency),
  );
  return {
    charges: {...charges, [field]: charges[field] + Math.abs(differenceCents)},
    grandTotalCents,
    warnings: [
      `Items and fees add up to ${sum}, but the total is ${total}. The difference is added to the ${label}.`,
    ],
  };
}

export function resolveContent(
  content: IncomingContent,
  findProduct: ProductFinder,
  currency: string,
): ResolvedContent {
  const lines: LineInput[] = [];
  const unmatchedLinesByKey = new Map<string, UnmatchedLine>();
  let unmatchedCents = 0;
  for (const line of content.lines) {
    const {sku, name, qty, unit_price_cents} = line;
    const product = findProduct(line);
    if (product) {
      lines.push({
        id: randomUUID(),
        product_id: product.id,
        qty,
        unit_price_cents: unit_price_cents ?? product.price_cents,
      });
    } else {
      const match_key = getMatchKey(line);
      unmatchedLinesByKey.set(match_key, {match_key, sku, name, unit_price_cents});
      unmatchedCents += qty * (unit_price_cents ?? 0);
    }
  }
  return {
    lines,
    unmatchedLines: [...unmatchedLinesByKey.values()],
    ...reconcileCharges(content, computeLinesTotal(lines) + unmatchedCents, currency),
  };
}
