import type {SendInviteApiResponse} from '../../src/services/generatedApi';
import {openMember} from '../accountSteps';
import {buildAccount, defineScenes, type Scene} from '../support';

const NEW_ADMIN = {role: 'admin', data: 'empty'} satisfies Partial<Scene>;

defineScenes('team', [
  {name: 'alone', ...NEW_ADMIN, steps: ({phone}) => phone.openDrawerItem('Team')},
  {
    name: 'list',
    ...NEW_ADMIN,
    async steps({phone, business}) {
      await Promise.all([
        business.getMember('manager'),
        business.getMember('driver'),
        business.addMember('warehouse', 'Weekend and bank holiday stockroom supervisor'),
        business.admin.api.post('/invites', {email: buildAccount().email, role: 'sales'}),
      ]);
      await phone.openDrawerItem('Team');
      await phone.waitForText('Members · 4');
    },
  },
  {
    name: 'invite-offline',
    ...NEW_ADMIN,
    async steps({phone}) {
      await phone.pressButton(/^Invite your team/);
      await phone.setOnline(false);
      await phone.waitForText('Needs connection');
    },
  },
  {
    name: 'pending-invite',
    ...NEW_ADMIN,
    async steps({phone, business}) {
      await business.admin.api.post('/invites', {email: buildAccount().email, role: 'sales'});
      await openMember(phone, 'Not accepted yet');
    },
  },
  {
    name: 'expired-invite',
    ...NEW_ADMIN,
    async steps({phone, business}) {
      const {member} = await business.admin.api.post<SendInviteApiResponse>('/invites', {
        email: buildAccount().email,
        role: 'sales',
      });
      await phone.page.route('**/invites/expired', route =>
        route.fulfill({json: {member_ids: [member.id]}}),
      );
      await openMember(phone, 'Expired');
    },
  },
  {
    name: 'last-admin',
    ...NEW_ADMIN,
    steps: ({phone, business}) => openMember(phone, business.admin.name),
  },
  {
    name: 'change-role',
    ...NEW_ADMIN,
    async steps({phone, business}) {
      await openMember(phone, (await business.getMember('sales')).name);
      await phone.selectOption(/^Manager/);
    },
  },
  {
    name: 'remove-driver',
    ...NEW_ADMIN,
    async steps({phone, business}) {
      await business.createOrder({status: 'assigned'});
      await business.addMember('driver', 'Bike courier');
      await openMember(phone, (await business.getMember('driver')).name);
      await phone.pressButton('Remove from team');
      await phone.waitForText('Nobody yet');
    },
  },
]);
