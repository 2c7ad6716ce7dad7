import {MAIL_TOKEN_LIFETIMES, type IssuedMailToken} from '../auth/mailTokens.ts';
import type {Role} from '../domain/index.ts';
import type {MailMessage} from './mailer.ts';
import {CODE_INSTRUCTION, renderHtml} from './renderHtml.ts';

export interface MailWording {
  subject: string;
  introduction: string;
  actionLabel: string;
}

export const ACCOUNT_MAIL_WORDING = {
  magic: {
    subject: 'Sign in to Packrun',
    introduction: 'Open this link on your phone to sign in.',
    actionLabel: 'Sign in',
  },
  reset: {
    subject: 'Reset your Packrun password',
    introduction: 'Open this link on your phone to choose a new password.',
    actionLabel: 'Choose a new password',
  },
  confirm: {
    subject: 'Confirm your e-mail address',
    introduction:
      'Welcome to Packrun. Open this link on the phone where you signed up to confirm that this address is yours.',
    actionLabel: 'Confirm e-mail',
  },
} satisfies Record<string, MailWording>;

const ROLE_PHRASES: Record<Role, string> = {
  admin: 'an Admin',
  manager: 'a manager',
  sales: 'sales staff',
  warehouse: 'warehouse staff',
  driver: 'a driver',
};

export function getInviteWording(businessName: string, role: Role): MailWording {
  const singleLineName = businessName.replace(/\s+/g, ' ');
  return {
    subject: `Join ${singleLineName} on Packrun`,
    introduction: `You are invited to join ${singleLineName} as ${ROLE_PHRASES[role]}. Install Packrun on your phone, then open this link there.`,
    actionLabel: 'Accept invite',
  };
}

export function createTokenMail(
  publicUrl: string,
  {purpose, email, token, code}: IssuedMailToken,
  {subject, introduction, actionLabel}: MailWording,
): MailMessage {
  const url = `${publicUrl}/links/${purpose}?token=${token}`;
  const footnote =
    `The link and code work once, for ${MAIL_TOKEN_LIFETIMES[purpose]}. ` +
    `If the app asks for a server address, enter ${publicUrl.replace('https://', '')}. ` +
    'If you did not expect this e-mail, you can ignore it.';
  return {
    to: email,
    subject,
    text: `${introduction}\n\n${url}\n\n${CODE_INSTRUCTION}\nCode: ${code}\n\n${footnote}\n`,
    html: renderHtml({
      heading: subject,
      introduction,
      action: {label: actionLabel, url},
      code,
      footnote,
    }),
  };
}
