import {act, screen} from '@testing-library/react-native';
import {selectThemeMode} from '../../features/preferences';
import {queueChange} from '../../sync';
import {buildProduct} from '../../testing';
import {buildAccount} from '../../testing/accountFactories';
import {fillField, pressButton, pressControl} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

describe('Settings', () => {
  test('changes the theme', async () => {
    const {store} = await renderScreen('Settings');

    await pressControl('radio', 'Dark');

    expect(selectThemeMode(store.getState())).toBe('dark');
  });

  test('warns about unsent work before signing out', async () => {
    const {store} = await renderScreen('Settings', {isOnline: false});
    await act(() => store.dispatch(queueChange({type: 'audit.start', audit_id: 'audit-1'})));

    await pressButton('Sign out');

    expect(screen.getByText('1 change not sent yet')).toBeOnTheScreen();
  });

  test('requests deletion only after the typed confirmation', async () => {
    const {server} = await renderScreen('Settings');
    await pressButton(/Request data deletion/);
    expect(screen.getByRole('button', {name: 'Request deletion'})).toBeDisabled();
    await fillField('Type DELETE to confirm', 'delete');

    await pressButton('Request deletion');

    expect(server.listRequests('POST /business/deletion')).toHaveLength(1);
  });

  test.each(['manager', 'sales', 'warehouse', 'driver'] as const)(
    'shows the removal date, without Withdraw, on the Home of %s',
    async role => {
      await renderScreen('Home', {
        role,
        business: {deletion_requested_at: '2027-01-09T12:00:00.000Z'},
      });

      expect(screen.getByText(/removed on Saturday, 16 January/)).toBeOnTheScreen();
      expect(screen.queryByText('Withdraw')).toBeNull();
    },
  );

  test('stops the last Admin from deleting their account', async () => {
    await renderScreen('Settings');

    await pressButton('Delete my account');

    expect(screen.getByRole('button', {name: 'Delete account', disabled: true})).toHaveTextContent(
      /only Admin/,
    );
  });

  test('warns the last Admin that leaving makes a requested deletion final', async () => {
    await renderScreen('Settings', {business: {deletion_requested_at: '2027-01-09T12:00:00.000Z'}});

    await pressButton('Leave this business');

    expect(screen.getByText(/nobody can stop the business being deleted/)).toBeOnTheScreen();
  });

  test('lets a user without a business delete their account', async () => {
    const {server, navigation} = await renderScreen('GetStarted', {session: 'no_business'});
    server.respond('POST /me/deletion', {});
    await pressButton('My account');
    await pressButton('Delete my account');
    await fillField('Password', 'test-password');

    await pressButton('Delete account');

    expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
  });
});

describe('Business profile', () => {
  test('sends only the edited fields', async () => {
    const {server} = await renderScreen('BusinessProfile');
    await fillField('Tax number', 'GB123');

    await pressButton('Save');

    expect(server.listRequests('PATCH /business')[0]?.body).toEqual({tax_number: 'GB123'});
  });

  test('fixes the currency once a product exists', async () => {
    await renderScreen('BusinessProfile', {products: [buildProduct()]});

    expect(screen.getByText(/^Fixed, because/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Currency/})).toBeNull();
  });
});

describe('Password', () => {
  test('shows a wrong current password beside its field', async () => {
    const {server} = await renderScreen('ChangePassword');
    server.respondWithError('PUT /me/password', 'wrong_password');
    await fillField('Current password', 'wrong-password');
    await fillField('New password', 'test-password');

    await pressButton('Save password');

    expect(screen.getByLabelText('Current password')).toHaveProp(
      'accessibilityHint',
      'That password is wrong',
    );
  });

  test('opens by itself when the password was revoked', async () => {
    await renderScreen('Home', {
      setUpServer: server =>
        server.respond('GET /me', buildAccount({has_password: false, needs_new_password: true})),
    });

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Current password')).toBeNull();
  });
});
