import type {ServerContext} from '../context.ts';
import {ACCOUNT_MAIL_WORDING, createTokenMail} from '../mail/templates.ts';
import {issueMailToken} from './mailTokens.ts';

export async function sendAccountMail(
  {config, database, keys, mailer}: ServerContext,
  purpose: keyof typeof ACCOUNT_MAIL_WORDING,
  email: string,
): Promise<void> {
  const mailToken = await issueMailToken(database, keys, {purpose, email, business_id: null});
  mailer.sendMail(createTokenMail(config.PUBLIC_URL, mailToken, ACCOUNT_MAIL_WORDING[purpose]));
}
