import {screen} from '@testing-library/react-native';
import type {ReorderItem} from '../../../services/generatedApi';
import {pressButton, pressControl} from '../../../testing/interactions';
import {renderScreen} from '../../../testing/renderScreen';

const ITEM: ReorderItem = {
  product_id: 'tea-id',
  name: 'Green tea',
  sku: 'TEA-1',
  stock: 9,
  daily_qty: 4,
  days_left: 2,
  reorder_qty: 47,
};

async function renderReorderList(items: ReorderItem[], total_count = items.length) {
  const view = await renderScreen('ReorderList', {
    role: 'manager',
    setUpServer: server => server.respond('GET /reports/reorder', {items, total_count}),
  });
  await screen.findByText(/most urgent|Nothing to reorder/);
  return view;
}

test.each([
  {fields: {}, expectedText: /sells 4 a day.*2 days left/},
  {fields: {stock: 0, daily_qty: 0.5, days_left: 0}, expectedText: /3\.5 a week.*None left/},
  {fields: {daily_qty: 0, days_left: null}, expectedText: /no recent sales.*Low stock/},
])('describes a product as $expectedText', async ({fields, expectedText}) => {
  await renderReorderList([{...ITEM, ...fields}]);

  expect(screen.getByRole('button', {name: /Green tea/})).toHaveTextContent(expectedText);
});

test('shares each product with its quantity', async () => {
  const {platform} = await renderReorderList([ITEM]);

  await pressButton('Share list');

  expect(platform.sharing.sharedTexts[0]).toContain('47 × Green tea (TEA-1) – 2 days left');
});

test('states in the shared text how many products were omitted', async () => {
  const {platform} = await renderReorderList([ITEM], 4);

  await pressButton('Share list');

  expect(platform.sharing.sharedTexts[0]).toContain('3 less urgent products');
});

test('requests the chosen cover_days', async () => {
  const {server} = await renderReorderList([ITEM]);

  await pressControl('radio', '4 weeks');
  await screen.findByText('Green tea');

  expect(server.listRequests('GET /reports/reorder').pop()?.query).toEqual({cover_days: '28'});
});

test('offers no sharing for an empty list', async () => {
  await renderReorderList([]);

  expect(screen.queryByRole('button', {name: 'Share list'})).toBeNull();
});
