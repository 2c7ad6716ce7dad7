import {
  requestMagicLink,
  requestPasswordReset,
  submitSignIn,
  submitSignUp,
  takeAccountMail,
} from './accountSteps';
import {buildAccount, expect, test} from './support';

test('acceptance 1: a new business starts with zero orders and no products', async ({
  launchPhone,
}) => {
  const phone = await launchPhone();

  await phone.pressButton('Create an account');
  await submitSignUp(phone, buildAccount());
  await phone.getField('Business name').fill('Riverside Bakery');
  await phone.pressButton(/^Currency/);
  await phone.getField('Search currencies').fill('euro');
  await phone.selectOption(/^EUR/);
  await phone.pressButton('Create business');

  await phone.waitForText('Riverside Bakery');
  await expect(phone.getButton(/^0 New$|^New: 0$/)).toBeVisible();
  await phone.openTab('Catalogue');
  await expect(phone.getText('Add your first product')).toBeVisible();
});

test('a magic link signs in once', async ({business, launchPhone}) => {
  const {email} = await business.getMember('sales');
  const phone = await launchPhone();
  await requestMagicLink(phone, email);
  const {appUrl} = await takeAccountMail(email, 'magic');

  await phone.openLink(appUrl);
  await phone.waitUntilOnline();
  const secondPhone = await launchPhone({initialUrl: appUrl});

  await expect(secondPhone.getText("That link didn't work")).toBeVisible();
});

test('a magic code on another phone asks an unconfirmed user for a new password', async ({
  business,
  openPhone,
  launchPhone,
}) => {
  const firstPhone = await openPhone('admin');
  const phone = await launchPhone();
  await requestMagicLink(phone, business.admin.email);

  await phone.getField('Code').fill((await takeAccountMail(business.admin.email, 'magic')).code);
  await phone.getField('New password').fill('another-password');
  await phone.pressButton('Save password');

  await expect(phone.getText('Password saved')).toBeVisible();
  await expect(firstPhone.getText('You were signed out')).toBeVisible();
});

test('a password that was reset by link works at the next sign-in', async ({
  business,
  launchPhone,
}) => {
  const {email} = business.admin;
  const phone = await launchPhone();
  await requestPasswordReset(phone, email);

  await phone.openLink((await takeAccountMail(email, 'reset')).appUrl);
  await phone.waitForText('Your other phones will be signed out.');
  await phone.getField('New password').fill('another-password');
  await phone.pressButton('Save and sign in');
  await phone.openDrawerItem('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await submitSignIn(phone, {email, password: 'another-password'});

  await expect(phone.getText('Online')).toBeVisible();
});

test('a confirmation link that launches the app confirms the address', async ({
  business,
  launchPhone,
}) => {
  const {appUrl} = await takeAccountMail(business.admin.email, 'confirm');

  const phone = await launchPhone({account: business.admin, initialUrl: appUrl});

  await phone.waitForText('E-mail confirmed');
  await phone.waitUntilOnline();
  expect(await business.admin.api.get('/me')).toMatchObject({user: {is_email_confirmed: true}});
});

test('signing out everywhere ends the session of another phone', async ({openPhone}) => {
  const [phone, otherPhone] = [await openPhone('admin'), await openPhone('admin')];

  await phone.openDrawerItem('Settings');
  await phone.pressButton('Sign out everywhere');
  await phone.page.getByRole('dialog').getByRole('button', {name: 'Sign out everywhere'}).click();

  await expect(otherPhone.getText('You were signed out')).toBeVisible();
});

test('a deleted account cannot sign in', async ({business, openPhone}) => {
  const member = await business.getMember('sales');
  const phone = await openPhone('sales');

  await phone.openDrawerItem('Settings');
  await phone.pressButton('Delete my account');
  await phone.getField('Password').fill(member.password);
  await phone.pressButton('Delete account');
  await submitSignIn(phone, member);

  await expect(phone.getText('Wrong e-mail or password')).toBeVisible();
});
