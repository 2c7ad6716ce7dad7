import {screen} from '@testing-library/react-native';
import {buildAudit} from '../../../testing';
import {pressButton} from '../../../testing/interactions';
import {buildAuditCount, coffee, oats, renderAuditScreen} from '../testing/renderAuditScreen';

const audit = buildAudit({
  status: 'applied',
  closed_at: new Date().toISOString(),
  counts: [
    buildAuditCount(coffee, {counted: 4}),
    buildAuditCount(oats, {counted: 13, needs_recount: true}),
  ],
});

it('excludes a skipped product from the corrections', async () => {
  await renderAuditScreen(audit);

  expect(screen.getByText(/Stock corrected for 1 product\./)).toBeOnTheScreen();
});

it('starts an audit that lists the skipped products', async () => {
  const {listQueuedPayloads} = await renderAuditScreen(audit);

  await pressButton('Recount 1 product');

  expect(listQueuedPayloads()).toMatchObject([{type: 'audit.start'}]);
  expect(screen.getByRole('button', {name: /Oats/})).toHaveTextContent(/To count/);
});

it('offers no recount once a later audit has covered the product', async () => {
  const products = [coffee, {...oats, last_counted_at: new Date().toISOString()}];

  await renderAuditScreen(audit, {products});

  expect(screen.queryByRole('button', {name: /^Recount/})).toBeNull();
});

it('loads an uncached audit on retry after a failed request', async () => {
  const {server} = await renderAuditScreen(audit, {
    audits: [],
    setUpServer: fakeServer => fakeServer.respondWithError('GET /audits/:id', 'internal_error'),
  });
  await screen.findByText("This audit didn't load");
  server.respond('GET /audits/:id', {audit});

  await pressButton('Try again');

  expect(await screen.findByText('Audit applied')).toBeOnTheScreen();
});
