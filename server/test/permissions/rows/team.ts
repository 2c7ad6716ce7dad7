import {createOrder, createTestBusiness, createUniqueEmail} from '../../support/index.ts';
import {backdateMailTokens, inviteByMail} from '../../support/mailTokens.ts';
import {ADMIN, MEMBERS, type PermissionRow} from '../permissionRow.ts';

/** Of all callers, only the removed member is free to join a business. */
const ALREADY_MEMBERS = Object.fromEntries(
  [...MEMBERS, 'another business'].map(callerName => [callerName, 'already_member']),
);

export const rows: PermissionRow[] = [
  {
    subject: 'createBusiness',
    allowed: 'users',
    exceptions: ALREADY_MEMBERS,
    arrange: () => ({body: {name: 'Corner Café', currency: 'EUR', time_zone: 'Europe/Paris'}}),
  },
  {subject: 'updateBusiness', allowed: ADMIN, arrange: () => ({body: {name: 'Corner Café'}})},
  {subject: 'requestDeletion', allowed: ADMIN, arrange: () => ({})},
  {
    subject: 'withdrawDeletion',
    allowed: ADMIN,
    async arrange({business}) {
      await business.admin.api.post('/business/deletion').expect(200);
      return {};
    },
  },
  {subject: 'listTimeZones', allowed: 'users', arrange: () => ({})},
  {
    subject: 'sendInvite',
    allowed: ADMIN,
    arrange: () => ({body: {email: createUniqueEmail(), role: 'driver'}}),
  },
  {
    subject: 'revokeInvite',
    allowed: ADMIN,
    namesRecord: true,
    async arrange({server, business}) {
      return {params: {id: (await inviteByMail(server, business, createUniqueEmail())).memberId}};
    },
  },
  {
    subject: 'listExpiredInvites',
    allowed: ADMIN,
    async arrange({server, business}) {
      const email = createUniqueEmail();
      await inviteByMail(server, business, email);
      await backdateMailTokens(server, email, '8 days');
      return {};
    },
  },
  {
    subject: 'previewInvite',
    allowed: 'anyone',
    async arrange({server, business}) {
      return {query: {token: (await inviteByMail(server, business, createUniqueEmail())).token}};
    },
  },
  {
    subject: 'acceptInvite',
    allowed: 'users',
    exceptions: ALREADY_MEMBERS,
    async arrange({server, caller}) {
      const {token} = await inviteByMail(server, await createTestBusiness(server), caller.email);
      return {body: {token}};
    },
  },
  {
    subject: 'changeMemberRole',
    allowed: ADMIN,
    namesRecord: true,
    arrange: ({business}) => ({params: {id: business.sales.memberId}, body: {role: 'admin'}}),
  },
  {
    subject: 'removeMember',
    allowed: ADMIN,
    namesRecord: true,
    arrange: ({business}) => ({params: {id: business.sales.memberId}, body: {}}),
  },
  ...['changeMemberRole', 'removeMember'].map((subject): PermissionRow => ({
    subject,
    variant: 'foreign replacement driver',
    allowed: ADMIN,
    namesForeignRecord: true,
    async arrange({server, business}) {
      await createOrder(business, {status: 'assigned'});
      const {driver} = await createTestBusiness(server);
      return {
        params: {id: business.driver.memberId},
        body: {role: 'sales', replacement_driver_id: driver.memberId},
      };
    },
  })),
  {
    subject: 'leaveBusiness',
    allowed: MEMBERS,
    exceptions: {admin: 'last_admin', 'another business': 'last_admin'},
    arrange: () => ({}),
  },
];
