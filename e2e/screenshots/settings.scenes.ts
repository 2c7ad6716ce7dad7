import {defineScenes, type Scene} from '../support';

function buildRowScene(name: string, row: string | RegExp, role: Scene['role'] = 'admin'): Scene {
  return {
    name,
    role,
    data: 'empty',
    async steps({phone}) {
      await phone.openDrawerItem('Settings');
      await phone.pressButton(row);
    },
  };
}

defineScenes('settings', [
  {
    name: 'main',
    role: 'admin',
    data: 'empty',
    async steps({phone}) {
      await phone.openDrawerItem('Settings');
      await phone.waitForText("Your e-mail isn't confirmed yet.");
    },
  },
  buildRowScene('confirm-email', 'Confirm'),
  buildRowScene('business-profile', /^Business profile/),
  buildRowScene('name', 'Name'),
  buildRowScene('password', 'Password'),
  buildRowScene('sign-out', 'Sign out'),
  buildRowScene('leave-as-last-admin', 'Leave this business'),
  buildRowScene('delete-account', 'Delete my account', 'sales'),
  buildRowScene('request-deletion', /^Request data deletion/),
  {
    name: 'deletion-notice',
    role: 'admin',
    data: 'empty',
    async steps({phone, business}) {
      await business.admin.api.post('/business/deletion', {});
      await phone.waitForText('This business will be deleted');
    },
  },
]);
