import {screen} from '@testing-library/react-native';
import type {AuditSummary} from '../../../services/generatedApi';
import {buildAudit} from '../../../testing';
import {pressButton} from '../../../testing/interactions';
import {renderScreen, type RenderedApp, type RenderOptions} from '../../../testing/renderScreen';
import {buildAuditCount, coffee} from '../testing/renderAuditScreen';

const cachedAudit = buildAudit({
  status: 'applied',
  closed_at: new Date().toISOString(),
  counts: [buildAuditCount(coffee, {counted: 4})],
});

function renderAuditList(history: AuditSummary[], options?: RenderOptions): Promise<RenderedApp> {
  return renderScreen('Audits', {
    setUpServer: server => server.respond('GET /audits', {audits: history, next_cursor: null}),
    ...options,
  });
}

it('shows the empty state before the first audit', async () => {
  await renderAuditList([]);

  expect(await screen.findByText('No audits yet')).toBeOnTheScreen();
});

it('starts an audit offline', async () => {
  await renderAuditList([], {isOnline: false});

  await pressButton('Start audit');

  expect(screen.getByText('Nothing counted yet')).toBeOnTheScreen();
});

it("merges cached audits with the server's history without duplicates", async () => {
  const olderAudit = buildAudit({status: 'discarded', closed_at: '2026-01-05T09:00:00.000Z'});
  const history = [
    {...cachedAudit, product_count: 1, difference_count: 1},
    {...olderAudit, product_count: 30, difference_count: 2},
  ];

  await renderAuditList(history, {audits: [cachedAudit]});

  expect(await screen.findByText('30 products · Discarded')).toBeOnTheScreen();
  expect(screen.getAllByText('1 product · 1 difference')).toHaveLength(1);
});

it('reports that older audits need a connection', async () => {
  await renderAuditList([], {audits: [cachedAudit], isOnline: false});

  expect(screen.getByText("Older audits will load when you're back online.")).toBeOnTheScreen();
});

it('resumes the open audit from the warehouse Home', async () => {
  const audit = buildAudit();
  const {navigation} = await renderScreen('Home', {role: 'warehouse', audits: [audit]});

  await pressButton('Continue counting');

  expect(navigation.getCurrentRoute()).toMatchObject({name: 'Audit', params: {auditId: audit.id}});
});
