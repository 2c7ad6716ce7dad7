import {act, screen} from '@testing-library/react-native';
import {selectServerUrl} from '../../features/session';
import {buildTokens, flushPromises} from '../../testing';
import {buildAccount, buildInvite} from '../../testing/accountFactories';
import {fillField, pressButton} from '../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../testing/renderScreen';

const OTHER_SERVER_URL = 'https://orders.example.com';
const VERIFY_ROUTE = 'POST /auth/magic/verify';

async function openLink(
  {platform}: RenderedApp,
  purpose: string,
  serverUrl = platform.appInfo.defaultServerUrl,
): Promise<void> {
  act(() => platform.links.receiveUrl(`packrun://${purpose}?token=abc&server=${serverUrl}`));
  await act(flushPromises);
}

describe('a link to another server', () => {
  test('changes and sends nothing when the user declines', async () => {
    const app = await renderScreen('SignIn', {session: 'signed_out'});
    await openLink(app, 'magic', OTHER_SERVER_URL);

    await pressButton('Not now');

    expect(selectServerUrl(app.store.getState())).toBe(app.platform.appInfo.defaultServerUrl);
    expect(app.server.listRequests(VERIFY_ROUTE)).toEqual([]);
  });

  test('keeps the current server when the other is unavailable', async () => {
    const app = await renderScreen('SignIn', {session: 'signed_out'});
    app.server.respondWithError('GET /health', 'service_unavailable');
    await openLink(app, 'magic', OTHER_SERVER_URL);

    await pressButton('Use this server');

    expect(selectServerUrl(app.store.getState())).toBe(app.platform.appInfo.defaultServerUrl);
  });

  test('is used once the user agrees', async () => {
    const app = await renderScreen('SignIn', {session: 'signed_out'});
    app.server.respond('GET /health', {service: 'packrun'});
    await openLink(app, 'magic', OTHER_SERVER_URL);

    await pressButton('Use this server');

    expect(selectServerUrl(app.store.getState())).toBe(OTHER_SERVER_URL);
    expect(app.server.listRequests(VERIFY_ROUTE)).toMatchObject([{body: {token: 'abc'}}]);
  });
});

test('a magic link does not replace the current session', async () => {
  const app = await renderScreen('GetStarted', {session: 'no_business'});

  await openLink(app, 'magic');

  expect(screen.getByText("You're already signed in")).toBeOnTheScreen();
  expect(app.server.listRequests(VERIFY_ROUTE)).toEqual([]);
});

test('a dismissed link is not used after a later sign-out', async () => {
  const app = await renderScreen('GetStarted', {session: 'no_business'});
  await openLink(app, 'magic');
  await pressButton('Stay signed in');

  await pressButton('Sign out');

  expect(app.navigation.getCurrentRoute()?.name).toBe('SignIn');
});

test('a magic link can be retried after a server failure', async () => {
  const app = await renderScreen('SignIn', {session: 'signed_out'});
  app.server.respondWithError(VERIFY_ROUTE, 'service_unavailable');
  await openLink(app, 'magic');
  app.server.respond(VERIFY_ROUTE, buildTokens());

  await pressButton('Try again');

  expect(app.navigation.getCurrentRoute()?.name).toBe('GetStarted');
});

test('an invite link returns after sign-in', async () => {
  const app = await renderScreen('SignIn', {session: 'signed_out'});
  app.server.respond('GET /invites/preview', buildInvite());
  app.server.respond('POST /auth/login', buildTokens());
  await openLink(app, 'invite');
  await screen.findByText("You're invited");
  await pressButton('I have an account');
  await fillField('Password', 'test-password');

  await pressButton('Sign in');

  expect(await screen.findByRole('button', {name: 'Accept invite'})).toBeEnabled();
});

test('an invite link asks for a name when the account has none', async () => {
  const app = await renderScreen('SignIn', {session: 'signed_out'});
  app.server.respond('GET /me', buildAccount({name: 'owner', has_password: false}));
  app.server.respond('GET /invites/preview', buildInvite());
  app.server.respond(VERIFY_ROUTE, buildTokens());
  await openLink(app, 'magic');
  await screen.findByText('Set up your business');

  await openLink(app, 'invite');

  await screen.findByText("You're invited");
  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Accept invite'})).toBeNull();
});

test('an invite for another address offers to switch account', async () => {
  const app = await renderScreen('GetStarted', {session: 'no_business'});
  app.server.respond('GET /me', buildAccount());
  app.server.respond('GET /invites/preview', buildInvite({email: 'driver@example.com'}));

  await openLink(app, 'invite');

  expect(await screen.findByRole('button', {name: 'Switch account'})).toBeEnabled();
});
