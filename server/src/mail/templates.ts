import {MAIL_TOKEN_LIFETIMES, type IssuedMailToken} from '../auth/mailTokens.ts';
import {hashToken} from '../auth/secretTokens.ts';
import type {Role} from '../domain/index.ts';
import type {MailMessage} from './mailer.ts';
import {renderHtml} from './renderHtml.ts';

interface MailWording {
  subject: string;
  introduction: string;
  actionLabel: string;
  codeInstruction?: string;
}

const DEFAULT_CODE_INSTRUCTION = 'Or type this code in the app:';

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
    codeInstruction:
      'Or sign up in the app with this e-mail address, choose "I have an invite" and type this code:',
  };
}

/** Has no full stop, which the reader would copy with the address. */
export function formatServerNote(publicUrl: string): string {
  return `Server address, if the app asks: ${publicUrl.replace('https://', '')}`;
}

export function createTokenMail(
  publicUrl: string,
  {purpose, email, token, code}: IssuedMailToken,
  {subject, introduction, actionLabel, codeInstruction = DEFAULT_CODE_INSTRUCTION}: MailWording,
): MailMessage {
  const url = `${publicUrl}/links/${purpose}?token=${token}`;
  const footnotes = [
    formatServerNote(publicUrl),
    `The link and code work once, for ${MAIL_TOKEN_LIFETIMES[purpose]}. If you did not expect this e-mail, you can ignore it.`,
  ];
  return {
    to: email,
    tokenHash: hashToken(token),
    subject,
    text: [introduction, url, `${codeInstruction}\nCode: ${code}`, ...footnotes].join('\n\n'),
    html: renderHtml({
      heading: subject,
      introduction,
      action: {label: actionLabel, url},
      code: {instruction: codeInstruction, digits: code},
      footnotes,
    }),
  };
}
