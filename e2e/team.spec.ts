import {createUser, openMember, submitSignUp, takeAccountMail} from './accountSteps';
import {completeDeletion} from './completeDeletion';
import {buildAccount, expect, test} from './support';

test('an invite link leads through sign-up into the business', async ({openPhone, launchPhone}) => {
  const account = buildAccount('Weekend driver');
  const adminPhone = await openPhone('admin');
  await adminPhone.openDrawerItem('Team');
  await adminPhone.pressButton('Invite someone');
  await adminPhone.getField('E-mail').fill(account.email);
  await adminPhone.selectOption(/^Driver/);
  await adminPhone.pressButton('Send invite');

  const phone = await launchPhone({
    initialUrl: (await takeAccountMail(account.email, 'invite')).appUrl,
  });
  await phone.pressButton('Create my account');
  await submitSignUp(phone, account);
  await phone.pressButton('Accept invite');

  await phone.waitUntilOnline();
  await expect(adminPhone.getButton(/Weekend driver.*Driver/)).toBeVisible();
});

test('a signed-in user joins with the code of an invite', async ({business, launchPhone}) => {
  const account = await createUser();
  await business.admin.api.post('/invites', {email: account.email, role: 'sales'});
  const phone = await launchPhone({account});

  await phone.selectOption(/I have an invite/);
  await phone.getField('Invite code').fill((await takeAccountMail(account.email, 'invite')).code);

  await expect(phone.getText('Online')).toBeVisible();
});

test("a role change reaches the member's phone at once", async ({business, openPhone}) => {
  const {name} = await business.getMember('sales');
  await business.createOrder({customer_name: 'Corner Café'});
  const [adminPhone, phone] = [await openPhone('admin'), await openPhone('sales')];
  await phone.openTab('Orders');
  await phone.waitForText('Corner Café');

  await openMember(adminPhone, name);
  await adminPhone.selectOption(/^Driver/);
  await adminPhone.pressButton('Change role');

  await expect(phone.getButton('New order')).toBeHidden();
  await phone.waitUntilOnline();
  await expect(phone.getText('Corner Café')).toBeHidden();
});

test('a removed driver sees why, and their order goes to the chosen driver', async ({
  business,
  openPhone,
}) => {
  const order = await business.createOrder({status: 'assigned'});
  const replacement = await business.addMember('driver', 'Bike courier');
  const [adminPhone, phone] = [await openPhone('admin'), await openPhone('driver')];

  await openMember(adminPhone, (await business.getMember('driver')).name);
  await adminPhone.pressButton('Remove from team');
  await adminPhone.selectOption(/Bike courier/);
  await adminPhone.pressButton('Remove');

  await phone.waitForText(/^You were removed from Harbour/);
  await phone.pressButton('Create or join a business');
  await expect(phone.getButton('Create business')).toBeVisible();
  expect((await business.getOrder(order.id)).driver_member_id).toBe(replacement.memberId);
});

test('a member who leaves can start another business', async ({openPhone}) => {
  const phone = await openPhone('sales');

  await phone.openDrawerItem('Settings');
  await phone.pressButton('Leave this business');
  await phone.pressButton('Leave business');

  await expect(phone.getButton('Create business')).toBeVisible();
});

test('every member sees a deletion request until it is withdrawn', async ({openPhone}) => {
  const [adminPhone, phone] = [await openPhone('admin'), await openPhone('driver')];

  await adminPhone.openDrawerItem('Settings');
  await adminPhone.pressButton(/^Request data deletion/);
  await adminPhone.getField('Type DELETE to confirm').fill('DELETE');
  await adminPhone.pressButton('Request deletion');
  await expect(phone.getText(/^All its data will be removed on/)).toBeVisible();

  await adminPhone.pressButton('Withdraw');
  await adminPhone.pressButton('Withdraw request');
  await expect(phone.getText(/^All its data will be removed on/)).toBeHidden();
});

test('members lose access when the deletion completes', async ({business, openPhone}) => {
  await business.createOrder({status: 'delivered'});
  const phone = await openPhone('sales');
  await business.admin.api.post('/business/deletion', {});

  await completeDeletion(business.admin.businessId);

  await expect(phone.getText('This business has been deleted')).toBeVisible();
});
