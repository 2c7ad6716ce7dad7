import {randomUUID} from 'node:crypto';
import {
  commitChange,
  createProduct,
  createTestBusiness,
  type TestBusiness,
} from '../../support/index.ts';
import {PACKERS, type PermissionRow, type RowRequest} from '../permissionRow.ts';

interface CountIds {
  audit_id: string;
  product_id: string;
}

async function createCountedAudit(business: TestBusiness): Promise<CountIds> {
  const ids = {audit_id: randomUUID(), product_id: (await createProduct(business)).id};
  await commitChange(business.admin, {type: 'audit.start', audit_id: ids.audit_id});
  await commitChange(business.admin, {type: 'audit.count', ...ids, delta: 4});
  return ids;
}

function buildAuditRow(
  subject: string,
  buildRequest: (ids: CountIds) => RowRequest,
): PermissionRow {
  return {
    subject,
    allowed: PACKERS,
    namesRecord: true,
    arrange: async ({business}) => buildRequest(await createCountedAudit(business)),
  };
}

export const rows: PermissionRow[] = [
  {
    subject: 'audit.start',
    allowed: PACKERS,
    arrange: () => ({payload: {type: 'audit.start', audit_id: randomUUID()}}),
  },
  buildAuditRow('audit.count', ids => ({payload: {type: 'audit.count', ...ids, delta: 1}})),
  buildAuditRow('audit.count_zero', ({audit_id, product_id}) => ({
    payload: {type: 'audit.count_zero', audit_id, product_ids: [product_id]},
  })),
  buildAuditRow('audit.reset_count', ids => ({payload: {type: 'audit.reset_count', ...ids}})),
  buildAuditRow('audit.apply', ({audit_id}) => ({payload: {type: 'audit.apply', audit_id}})),
  buildAuditRow('audit.discard', ({audit_id}) => ({payload: {type: 'audit.discard', audit_id}})),
  buildAuditRow('applyAudit', ({audit_id}) => ({params: {id: audit_id}, body: {}})),
  buildAuditRow('getAudit', ({audit_id}) => ({params: {id: audit_id}})),
  {...buildAuditRow('listAudits', () => ({})), namesRecord: false},
  ...(['audit.count', 'audit.count_zero', 'audit.reset_count'] as const).map(
    (type): PermissionRow => ({
      subject: type,
      variant: 'foreign product',
      allowed: PACKERS,
      namesForeignRecord: true,
      async arrange({server, business}) {
        const {audit_id} = await createCountedAudit(business);
        const product = await createProduct(await createTestBusiness(server));
        return {
          payload: {type, audit_id, product_id: product.id, product_ids: [product.id], delta: 1},
        };
      },
    }),
  ),
];
