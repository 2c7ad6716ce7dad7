import {PASSWORD, signUp} from '../../auth/accountRequests.ts';
import {createUniqueEmail} from '../../support/index.ts';
import {requestMail, takeMailedSecrets} from '../../support/mailTokens.ts';
import type {PermissionRow} from '../permissionRow.ts';

export const rows: PermissionRow[] = [
  {subject: 'getHealth', allowed: 'anyone', arrange: () => ({})},
  {
    subject: 'signUp',
    allowed: 'anyone',
    arrange: () => ({body: {email: createUniqueEmail(), password: PASSWORD, name: 'Shop owner'}}),
  },
  {
    subject: 'logIn',
    allowed: 'anyone',
    arrange: async ({server}) => ({
      body: {email: (await signUp(server)).email, password: PASSWORD},
    }),
  },
  {
    subject: 'refreshTokens',
    allowed: 'anyone',
    arrange: ({caller}) => ({body: {refresh_token: caller.refreshToken}}),
  },
  {
    subject: 'logOut',
    allowed: 'anyone',
    arrange: ({caller}) => ({body: {refresh_token: caller.refreshToken}}),
  },
  {
    subject: 'sendMagicLink',
    allowed: 'anyone',
    arrange: ({caller}) => ({body: {email: caller.email}}),
  },
  {
    subject: 'verifyMagicLink',
    allowed: 'anyone',
    async arrange({server, caller: {email}}) {
      return {body: {email, code: (await requestMail(server, 'magic', email)).code}};
    },
  },
  {
    subject: 'sendPasswordReset',
    allowed: 'anyone',
    arrange: ({caller}) => ({body: {email: caller.email}}),
  },
  {
    subject: 'resetPassword',
    allowed: 'anyone',
    async arrange({server, caller}) {
      const {token} = await requestMail(server, 'reset', caller.email);
      return {body: {token, password: PASSWORD}};
    },
  },
  {
    subject: 'getLinkPage',
    allowed: 'anyone',
    arrange: () => ({params: {purpose: 'magic'}, query: {token: 'abc'}}),
  },
  {subject: 'getAccount', allowed: 'users', arrange: () => ({})},
  {subject: 'updateAccount', allowed: 'users', arrange: () => ({body: {name: 'Head baker'}})},
  {subject: 'changePassword', allowed: 'users', arrange: () => ({body: {password: PASSWORD}})},
  {subject: 'sendEmailConfirmation', allowed: 'users', arrange: () => ({})},
  {
    subject: 'confirmEmail',
    allowed: 'users',
    async arrange({server, caller}) {
      await caller.api.post('/me/confirmation').expect(204);
      return {body: {code: (await takeMailedSecrets(server, caller.email)).code}};
    },
  },
  {subject: 'logOutEverywhere', allowed: 'users', arrange: () => ({})},
  {
    subject: 'deleteAccount',
    allowed: 'users',
    exceptions: {admin: 'last_admin', 'another business': 'last_admin'},
    arrange: () => ({body: {}}),
  },
];
