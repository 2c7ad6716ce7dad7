import {signUp, type Account, type UserSession} from '../dev/api/accounts';
import {buildAccount, services, type Phone} from './support';

type MailPurpose = 'magic' | 'reset' | 'confirm' | 'invite';

export function createUser(account = buildAccount()): Promise<UserSession> {
  return signUp(services.serverUrl, account);
}

/** Reads a mail from the SMTP inbox, and follows its link to the URL that opens the app. */
export async function takeAccountMail(
  email: string,
  purpose: MailPurpose,
): Promise<{code: string; appUrl: string}> {
  const {link = '', code = ''} = await services.inbox.takeMail(
    email,
    new RegExp(`links/${purpose}`),
  );
  const html = await (await fetch(link)).text();
  const appUrl = /href="(packrun:[^"]+)"/.exec(html)?.[1] ?? '';
  return {code, appUrl: appUrl.replace('&amp;', '&')};
}

export async function submitSignIn(
  phone: Phone,
  {email, password}: Omit<Account, 'name'>,
): Promise<void> {
  await phone.getField('E-mail').fill(email);
  await phone.getField('Password').fill(password);
  await phone.pressButton('Sign in');
}

export async function submitSignUp(phone: Phone, {name, email, password}: Account): Promise<void> {
  await phone.getField('Your name').fill(name);
  await phone.getField('E-mail').fill(email);
  await phone.getField('Password').fill(password);
  await phone.pressButton('Create account');
}

export async function requestMagicLink(phone: Phone, email: string): Promise<void> {
  await phone.getField('E-mail').fill(email);
  await phone.pressButton('E-mail me a sign-in link');
  await phone.waitForText('Check your e-mail');
}

export async function requestPasswordReset(phone: Phone, email: string): Promise<void> {
  await phone.getField('E-mail').fill(email);
  await phone.pressButton('Forgot password?');
  await phone.pressButton('Send reset e-mail');
  await phone.waitForText('Choose a new password');
}

export async function openMember(phone: Phone, name: string): Promise<void> {
  await phone.openDrawerItem('Team');
  await phone.pressButton(new RegExp(name));
}
