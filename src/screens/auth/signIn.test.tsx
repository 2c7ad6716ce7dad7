import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {selectServerUrl} from '../../features/session';
import {buildTokens} from '../../testing';
import {fillField, pressButton} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

const email = 'owner@example.com';
const session = 'signed_out';

async function submitSignIn(): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', 'test-password');
  await pressButton('Sign in');
}

describe('Sign in', () => {
  test('opens the session for a correct password', async () => {
    const {server} = await renderScreen('SignIn', {session});
    server.respond('POST /auth/login', buildTokens());

    await submitSignIn();

    expect(screen.getByText('Set up your business')).toBeOnTheScreen();
  });

  test('shows a refusal and keeps what was typed', async () => {
    const {server} = await renderScreen('SignIn', {session});
    server.respondWithError('POST /auth/login', 'invalid_credentials');

    await submitSignIn();

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong e-mail or password');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('test-password');
  });

  test('reports when the server is unreachable', async () => {
    await renderScreen('SignIn', {session, isOnline: false});

    await submitSignIn();

    expect(screen.getByRole('alert')).toHaveTextContent("Can't reach server");
  });

  test('requests a magic link without a password', async () => {
    const {server, navigation} = await renderScreen('SignIn', {session, params: {email}});
    server.respond('POST /auth/magic', {});

    await pressButton('E-mail me a sign-in link');

    expect(navigation.getCurrentRoute()).toMatchObject({name: 'MagicCode', params: {email}});
  });
});

describe('server address in a release build', () => {
  async function enterAddress(
    address: string,
    {isOnline = true, getHealth = (): object => ({service: 'packrun'})} = {},
  ): Promise<string> {
    const appInfo = {version: '1.0.0', defaultServerUrl: '', allowsCleartext: false};
    const {server, store} = await renderScreen('SignIn', {
      session,
      isOnline,
      platform: createFakePlatform({appInfo}),
    });
    server.respond('GET /health', getHealth);
    await pressButton('Enter server address');
    await fillField('Server address', address);
    await pressButton('Connect');
    return selectServerUrl(store.getState());
  }

  test('is saved when a server answers', async () => {
    expect(await enterAddress('orders.example.com')).toBe('https://orders.example.com');
  });

  test.each([
    ['no server answers', {isOnline: false}],
    ['another service answers', {getHealth: () => ({status: 'ok'})}],
    ['the check is still pending', {getHealth: () => new Promise(() => undefined)}],
  ])('is not saved when %s', async (_condition, options) => {
    expect(await enterAddress('orders.example.com', options)).toBe('');
  });

  test('must use HTTPS', async () => {
    await enterAddress('http://orders.example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/only connects over HTTPS/);
  });
});

test('Sign up reports an address that has an account', async () => {
  const {server} = await renderScreen('SignUp', {session, params: {email}});
  server.respondWithError('POST /auth/signup', 'email_taken');
  await fillField('Your name', 'Shop owner');
  await fillField('Password', 'test-password');

  await pressButton('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(/already an account/);
});

describe('magic code', () => {
  test('is sent as soon as six digits are pasted', async () => {
    const {server} = await renderScreen('MagicCode', {session, params: {email}});

    await fillField('Code', 'Code: 123 456');

    expect(server.listRequests('POST /auth/magic/verify')).toMatchObject([
      {body: {email, code: '123456', device_id: expect.any(String)}},
    ]);
  });

  test('suggests the link after too many wrong codes', async () => {
    const {server} = await renderScreen('MagicCode', {session, params: {email}});
    server.respondWithError('POST /auth/magic/verify', 'invalid_code', {
      remaining_attempt_count: 0,
    });

    await fillField('Code', '123456');

    expect(screen.getByRole('alert')).toHaveTextContent(/Open the link in the e-mail/);
  });
});

test('a forgotten password is replaced with the mailed code', async () => {
  const {server} = await renderScreen('ForgotPassword', {session, params: {email}});
  server.respond('POST /auth/reset', {});
  await pressButton('Send reset e-mail');
  await fillField('Code', '123456');
  await fillField('New password', 'test-password');

  await pressButton('Save and sign in');

  expect(server.listRequests('POST /auth/reset/verify')).toMatchObject([
    {body: {email, code: '123456', password: 'test-password'}},
  ]);
});
