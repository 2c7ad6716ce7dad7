import {screen} from '@testing-library/react-native';
import type {CashHandIn} from '../../../services/generatedApi';
import {buildMember} from '../../../testing';
import {fillField, pressButton} from '../../../testing/interactions';
import {renderScreen, type RenderOptions} from '../../../testing/renderScreen';

const HISTORY_ROUTE = 'GET /cash-hand-ins';

const driver = buildMember({cash_in_hand_cents: 4000});

function renderCash(options: RenderOptions = {}, hand_ins: CashHandIn[] = []) {
  return renderScreen('Cash', {
    role: 'manager',
    members: [driver],
    setUpServer: server => server.respond(HISTORY_ROUTE, {hand_ins, next_cursor: null}),
    ...options,
  });
}

async function receiveCash(amount: string): Promise<void> {
  await pressButton('Receive cash from Van driver');
  await fillField('Cash counted', amount);
  await pressButton('Record hand-in');
}

test('includes the cash of a removed driver in the total', async () => {
  await renderCash({members: [driver, buildMember({status: 'removed', cash_in_hand_cents: 500})]});

  expect(screen.getByTestId('cash-total')).toHaveTextContent('$45.00');
});

test('queues the expected and the counted cash', async () => {
  const {listQueuedPayloads} = await renderCash();

  await receiveCash('38.50');

  expect(listQueuedPayloads()).toMatchObject([
    {type: 'cash.hand_in', expected_cents: 4000, received_cents: 3850},
  ]);
});

test('lists an offline hand-in as pending, with its difference', async () => {
  await renderCash({isOnline: false});

  await receiveCash('38.50');

  expect(screen.root).toHaveTextContent(/Pending\$38\.50\$1\.50 short/);
});

test('lists past hand-ins from the server', async () => {
  const handIn = {
    id: '1',
    driver_member_id: driver.id,
    expected_cents: 1000,
    received_cents: 1200,
    note: null,
    member_id: null,
    at: new Date().toISOString(),
  };

  await renderCash({}, [handIn]);

  expect(await screen.findByText('$2.00 over')).toBeOnTheScreen();
});

test('offers a retry when the history fails to load', async () => {
  await renderCash({
    setUpServer: server => server.respondWithError(HISTORY_ROUTE, 'internal_error'),
  });

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});

test('lets a driver see their cash but not receive it', async () => {
  await renderCash({role: 'driver', members: [], member: {cash_in_hand_cents: 1250}});

  expect(screen.getByTestId('cash-total')).toHaveTextContent('$12.50');
  expect(screen.queryByText('Receive')).toBeNull();
});
