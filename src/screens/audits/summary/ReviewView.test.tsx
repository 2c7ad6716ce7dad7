import {screen} from '@testing-library/react-native';
import {scanWithHardware} from '../../../scanning/testing/hardwareScanner';
import {buildAudit, buildOrder, buildOrderLine, buildProduct} from '../../../testing';
import {pressButton, pressControl} from '../../../testing/interactions';
import type {RenderedApp, RenderOptions} from '../../../testing/renderScreen';
import {buildAuditCount, coffee, oats, renderAuditScreen} from '../testing/renderAuditScreen';

const audit = buildAudit({counts: [buildAuditCount(coffee, {counted: 4})]});

async function renderReview(options?: RenderOptions): Promise<RenderedApp> {
  const app = await renderAuditScreen(audit, options);
  await pressButton('Summary');
  return app;
}

it('shows expected, counted and variance', async () => {
  await renderReview();

  expect(screen.getByLabelText('Coffee · Expected 5 · Counted 4 · Variance −1')).toBeOnTheScreen();
});

it('includes the unscanned units of a confirmed order in expected', async () => {
  const order = buildOrder({status: 'confirmed', lines: [buildOrderLine(coffee, {qty: 3})]});
  await renderAuditScreen(buildAudit(), {orders: [order]});
  await scanWithHardware(coffee.sku);

  await pressButton('Summary');

  expect(screen.getByLabelText(/Expected 8/)).toBeOnTheScreen();
});

it('queues audit.apply offline and says that it has yet to sync', async () => {
  const {listQueuedPayloads} = await renderReview({isOnline: false});
  await pressButton('Apply 1 change');

  await pressButton('Apply audit');

  expect(listQueuedPayloads()).toEqual([{type: 'audit.apply', audit_id: audit.id}]);
  expect(screen.getByText('Applied on this phone')).toBeOnTheScreen();
});

it("disables Apply while one of this phone's counts has failed", async () => {
  const {server} = await renderAuditScreen(audit);
  server.answerChanges(() => ({status: 'rejected', code: 'not_found'}));
  await scanWithHardware(oats.sku);

  await pressButton('Summary');

  expect(screen.getByRole('button', {name: 'Apply 1 change'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Open Sync'})).toBeOnTheScreen();
});

it('counts only active, tracked, uncounted products as zero', async () => {
  const products = [
    coffee,
    oats,
    buildProduct({is_archived: true}),
    buildProduct({is_stock_tracked: false}),
  ];
  const {listQueuedPayloads} = await renderReview({products});
  await pressControl('radio', /Not counted/);
  await pressButton('Count these as zero');

  await pressButton('Count as zero');

  expect(listQueuedPayloads()).toMatchObject([{type: 'audit.count_zero', product_ids: [oats.id]}]);
});

it('returns to the scanner with the product to count after Clear and scan', async () => {
  await renderReview();
  await pressButton(/^Coffee/);
  await pressControl('radio', 'Recount');

  await pressButton('Clear and scan');

  expect(screen.getByRole('button', {name: /Coffee/})).toHaveTextContent(/To count/);
});

it('queues audit.discard after confirmation', async () => {
  const {listQueuedPayloads} = await renderReview();
  await pressButton('Discard');

  await pressButton('Discard audit');

  expect(listQueuedPayloads()).toEqual([{type: 'audit.discard', audit_id: audit.id}]);
});
