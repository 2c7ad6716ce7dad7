import {
  createUser,
  requestMagicLink,
  requestPasswordReset,
  submitSignIn,
  takeAccountMail,
} from '../accountSteps';
import {buildAccount, defineScenes, type SceneContext} from '../support';

const OTHER_SERVER_LINK = 'packrun://magic?token=abc&server=https%3A%2F%2Forders.example.com';

async function openGetStarted({phone}: SceneContext): Promise<void> {
  await submitSignIn(phone, await createUser());
  await phone.waitForText(/^Signed in as/);
}

defineScenes('auth', [
  {name: 'sign-in', steps: ({phone}) => phone.waitForText('Packrun')},
  {
    name: 'sign-in-refused',
    async steps({phone}) {
      await submitSignIn(phone, buildAccount());
      await phone.waitForText('Wrong e-mail or password');
    },
  },
  {name: 'server-address', steps: ({phone}) => phone.pressButton('Change server')},
  {
    name: 'sign-up-invalid',
    async steps({phone}) {
      await phone.pressButton('Create an account');
      await phone.pressButton('Create account');
      await phone.waitForText('Enter your name');
    },
  },
  {
    name: 'magic-code',
    async steps({phone}) {
      await requestMagicLink(phone, buildAccount().email);
      await phone.getField('Code').fill('482');
    },
  },
  {name: 'forgot-password', steps: ({phone}) => phone.pressButton('Forgot password?')},
  {name: 'reset-password', steps: ({phone}) => requestPasswordReset(phone, buildAccount().email)},
  {
    name: 'your-name',
    async steps({phone}) {
      const {email} = buildAccount();
      await requestMagicLink(phone, email);
      await phone.getField('Code').fill((await takeAccountMail(email, 'magic')).code);
      await phone.waitForText('Your name');
    },
  },
  {name: 'create-business', steps: openGetStarted},
  {
    name: 'currency',
    async steps(context) {
      await openGetStarted(context);
      await context.phone.pressButton(/^Currency/);
      await context.phone.getField('Search currencies').fill('dollar');
    },
  },
  {
    name: 'join-team',
    async steps(context) {
      await openGetStarted(context);
      await context.phone.selectOption(/I have an invite/);
      await context.phone.getField('Invite code').fill('123456');
      await context.phone.waitForText('That code is wrong or has expired');
    },
  },
  {
    name: 'invite-link',
    async steps({phone, business}) {
      const {email} = buildAccount();
      await business.admin.api.post('/invites', {email, role: 'warehouse'});
      await phone.waitForText('Packrun');
      await phone.openLink((await takeAccountMail(email, 'invite')).appUrl);
      await phone.waitForText("You're invited");
    },
  },
  {
    name: 'expired-link',
    async steps({phone, business}) {
      const {appUrl} = await takeAccountMail(business.admin.email, 'confirm');
      await phone.waitForText('Packrun');
      await phone.openLink(appUrl.replace('//confirm', '//magic'));
      await phone.waitForText("That link didn't work");
    },
  },
  {
    name: 'link-to-other-server',
    launchOptions: {initialUrl: OTHER_SERVER_LINK},
    steps: ({phone}) => phone.waitForText('Use this server?'),
  },
  {
    name: 'link-while-signed-in',
    role: 'admin',
    data: 'empty',
    steps: ({phone}) => phone.openLink(OTHER_SERVER_LINK),
  },
  {
    name: 'removed',
    role: 'sales',
    data: 'empty',
    async steps({phone, business}) {
      const {memberId} = await business.getMember('sales');
      await business.admin.api.post(`/members/${memberId}/remove`, {});
      await phone.waitForText(/^You were removed from Harbour/);
    },
  },
]);
