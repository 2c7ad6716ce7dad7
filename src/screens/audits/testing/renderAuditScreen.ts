import type {AuditCount, Product} from '../../../domain';
import {buildAudit, buildProduct} from '../../../testing';
import {renderScreen, type RenderedApp, type RenderOptions} from '../../../testing/renderScreen';

export const coffee = buildProduct({name: 'Coffee', stock: 5});
export const oats = buildProduct({name: 'Oats', stock: 8});

export function buildAuditCount(product: Product, overrides: Partial<AuditCount> = {}): AuditCount {
  return {
    product_id: product.id,
    counted: product.stock,
    expected: product.stock,
    first_counted_at: '2026-01-05T09:00:00.000Z',
    needs_recount: false,
    ...overrides,
  };
}

export function renderAuditScreen(
  audit = buildAudit(),
  options?: RenderOptions,
): Promise<RenderedApp> {
  return renderScreen('Audit', {
    params: {auditId: audit.id},
    role: 'warehouse',
    products: [coffee, oats],
    audits: [audit],
    ...options,
  });
}
