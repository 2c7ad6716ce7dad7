import {act, screen} from '@testing-library/react-native';
import {selectSessionStatus} from '../../features/session';
import {buildTokens, flushPromises} from '../../testing';
import {buildAccount, buildInvite} from '../../testing/accountFactories';
import {fillField, pressButton, pressControl} from '../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../testing/renderScreen';

const session = 'no_business';

async function submitBusiness(): Promise<void> {
  await fillField('Business name', 'Riverside Bakery');
  await pressButton(/^Currency/);
  await fillField('Search currencies', 'zealand');
  await pressControl('radio', /^NZD/);
  await pressButton('Create business');
}

test("creates a business with the chosen currency and the phone's time zone", async () => {
  const {server} = await renderScreen('GetStarted', {session});

  await submitBusiness();

  expect(server.listRequests('POST /business')).toMatchObject([
    {body: {name: 'Riverside Bakery', currency: 'NZD', time_zone: expect.any(String)}},
  ]);
});

test('opens the new business when only the response was lost', async () => {
  const {server, store, member} = await renderScreen('GetStarted', {session});
  server.respond('POST /business', () => Promise.reject(new TypeError('Network request failed')));
  server.respond('POST /auth/refresh', buildTokens(member));

  await submitBusiness();

  expect(selectSessionStatus(store.getState())).toBe('active');
});

test("asks for a time zone when the server refuses the phone's", async () => {
  const {server} = await renderScreen('GetStarted', {session});
  server.respondWithError('POST /business', 'validation_failed', {field: 'time_zone'});

  await submitBusiness();

  expect(await screen.findByRole('button', {name: /^Time zone/})).toBeEnabled();
});

test('suggests an invite when the server has disabled business creation', async () => {
  const {server} = await renderScreen('GetStarted', {session});
  server.respondWithError('POST /business', 'business_creation_disabled');

  await submitBusiness();

  expect(await screen.findByText(/Ask your Admin for an invite/)).toBeOnTheScreen();
});

test('starts at a pending invite', async () => {
  await renderScreen('GetStarted', {
    session,
    setUpServer: server => server.respond('GET /me', buildAccount({}, {invites: [buildInvite()]})),
  });

  expect(await screen.findByText('Corner Café')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
});

describe('an account that a sign-in link created', () => {
  async function renderNameStep(): Promise<RenderedApp> {
    const app = await renderScreen('GetStarted', {
      session,
      setUpServer(server) {
        server.respond('GET /me', buildAccount({name: 'owner', has_password: false}));
        server.respond('PATCH /me', {});
      },
    });
    await screen.findByLabelText('Your name');
    return app;
  }

  test('saves the name that the user enters', async () => {
    const {server} = await renderNameStep();
    await fillField('Your name', 'Shop owner');

    await pressButton('Continue');

    expect(server.listRequests('PATCH /me')).toMatchObject([{body: {name: 'Shop owner'}}]);
  });

  test('continues to the business form once the name is saved', async () => {
    await renderNameStep();
    await fillField('Your name', 'owner');

    await pressButton('Continue');

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });
});

test('shows a removed member the reason, and lets them start again', async () => {
  const {server, member, clock} = await renderScreen('Home', {role: 'sales'});
  server.respond(
    'GET /me',
    buildAccount(
      {},
      {membership_end: {reason: 'membership_ended', business_name: 'Riverside Bakery'}},
    ),
  );
  server.saveRecords({members: [{...member, status: 'removed'}]});

  await act(() => clock.advanceTime(31_000).then(flushPromises));

  expect(await screen.findByText('You were removed from Riverside Bakery')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create or join a business'})).toBeEnabled();
});
