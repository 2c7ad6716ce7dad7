import {randomUUID} from 'node:crypto';
import {applyAudit, createAudit} from '../stockroomSteps';
import {defineScenes, expect, type Phone, type Scene, type SceneContext} from '../support';
import {createShelfProducts, type ShelfProducts} from './stockroomData';

type AuditContext = SceneContext & ShelfProducts & {auditId: string};

/** The steps start on the counting view of an audit with three counts. */
function buildAuditScene(name: string, steps: (context: AuditContext) => Promise<void>): Scene {
  return {
    name,
    role: 'warehouse',
    data: 'empty',
    async steps(context) {
      const products = await createShelfProducts(context.business);
      const auditId = await createAudit(context.business, [
        [products.tea, 1216],
        [products.coffee, 15],
        [products.honey, 54],
      ]);
      await context.phone.waitForText('3 products counted');
      await context.phone.pressButton('Continue counting');
      await steps({...context, ...products, auditId});
    },
  };
}

async function showUncountedProducts(phone: Phone): Promise<void> {
  await phone.pressButton('Summary');
  await phone.selectOption(/^Not counted/);
}

/** Opens an audit that the history lists and the cache does not hold. */
async function openUncachedAudit(phone: Phone): Promise<void> {
  const audit = {
    id: randomUUID(),
    status: 'applied',
    closed_at: '2026-01-05T09:00:00.000Z',
    product_count: 40,
    difference_count: 3,
  };
  await phone.page.route(/\/audits\??$/, route =>
    route.fulfill({json: {audits: [audit], next_cursor: null}}),
  );
  await phone.openDrawerItem('Stock audits');
  await phone.pressButton(/3 differences/);
}

defineScenes('audits', [
  {
    name: 'list-empty',
    role: 'warehouse',
    data: 'empty',
    async steps({phone}) {
      await phone.openDrawerItem('Stock audits');
      await phone.waitForText('No audits yet');
    },
  },
  {
    name: 'count-empty',
    role: 'warehouse',
    data: 'empty',
    async steps({phone, business}) {
      await createShelfProducts(business);
      await phone.openDrawerItem('Stock audits');
      await phone.pressButton('Start audit');
      await phone.waitForText('Nothing counted yet');
    },
  },
  {
    name: 'past-audit',
    role: 'warehouse',
    async steps({phone}) {
      await phone.openDrawerItem('Stock audits');
      await phone.pressButton(/3 differences/);
      await phone.waitForText('Audit applied');
    },
  },
  {
    name: 'past-audit-loading',
    role: 'warehouse',
    data: 'empty',
    async steps({phone}) {
      await phone.page.route('**/audits/*', () => undefined);
      await openUncachedAudit(phone);
    },
  },
  {
    name: 'past-audit-failed',
    role: 'warehouse',
    data: 'empty',
    async steps({phone, consoleMonitor}) {
      consoleMonitor.allowMessage(/500/);
      await phone.page.route('**/audits/*', route => route.fulfill({status: 500}));
      await openUncachedAudit(phone);
      await phone.waitForText("This audit didn't load");
    },
  },
  buildAuditScene('list', async ({phone, business, bread}) => {
    for (const type of ['audit.discard', 'audit.apply'] as const) {
      await business.sendChanges([{type, audit_id: await createAudit(business, [[bread, 8]])}]);
    }
    await phone.pressButton('Back');
    await phone.openDrawerItem('Stock audits');
    await phone.waitForText(/1 difference/);
  }),
  buildAuditScene('count', async ({phone, honey}) => {
    await phone.scanCode(honey.barcode);
    await phone.waitForText('55 counted');
  }),
  buildAuditScene('find-product', ({phone}) => phone.pressButton('Find product')),
  buildAuditScene('recount', async ({phone}) => {
    await phone.pressButton(/^Wildflower honey/);
    await phone.selectOption('Recount');
  }),
  buildAuditScene('review', ({phone}) => phone.pressButton('Summary')),
  buildAuditScene('not-counted', ({phone}) => showUncountedProducts(phone)),
  buildAuditScene('count-as-zero', async ({phone}) => {
    await showUncountedProducts(phone);
    await phone.pressButton('Count these as zero');
  }),
  buildAuditScene('confirm-apply', async ({phone}) => {
    await phone.pressButton('Summary');
    await phone.pressButton('Apply 2 changes');
  }),
  buildAuditScene('applied-offline', async ({phone}) => {
    await phone.setOnline(false);
    await phone.pressButton('Summary');
    await phone.pressButton('Apply 2 changes');
    await phone.pressButton('Apply audit');
    await phone.waitForText('Applied on this phone');
  }),
  buildAuditScene('applied-with-skipped', async ({phone, business, tea}) => {
    await business.sendChanges([
      {type: 'stock.adjust', product_id: tea.id, delta: 12, reason: 'received'},
    ]);
    await applyAudit(phone);
  }),
  buildAuditScene('failed-count', async ({phone, honey}) => {
    await phone.page.route('**/changes', route => {
      const {changes} = route.request().postDataJSON() as {changes: {id: string}[]};
      const error = {code: 'not_found', message: 'product_id was not found'};
      return route.fulfill({
        json: {results: changes.map(({id}) => ({id, status: 'rejected', error}))},
      });
    });
    await phone.scanCode(honey.barcode);
    await phone.pressButton('Summary');
    await expect(phone.getButton('Open Sync')).toBeVisible();
  }),
  buildAuditScene('confirm-discard', async ({phone}) => {
    await phone.pressButton('Summary');
    await phone.pressButton('Discard');
  }),
  buildAuditScene('discarded', async ({phone, business, auditId}) => {
    await business.sendChanges([{type: 'audit.discard', audit_id: auditId}]);
    await phone.waitForText('Audit discarded');
  }),
]);
