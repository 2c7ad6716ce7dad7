import {sql} from 'kysely';
import type {Role} from '../../src/domain/index.ts';
import type {TestBusiness} from './testBusiness.ts';
import type {TestServer} from './testServer.ts';

interface MailedSecrets {
  token: string;
  code: string;
}

/** Waits for a mail to arrive by SMTP, and returns the token of its link and its code. */
export async function takeMailedSecrets(
  {inbox}: Pick<TestServer, 'inbox'>,
  email: string,
): Promise<MailedSecrets> {
  const {text} = await inbox.takeMail(email);
  return {token: /token=([\w-]+)/.exec(text)![1]!, code: /Code: (\d+)/.exec(text)![1]!};
}

export async function requestMail(
  server: TestServer,
  purpose: 'magic' | 'reset',
  email: string,
): Promise<MailedSecrets> {
  await server.api.post(`/auth/${purpose}`).send({email}).expect(204);
  return takeMailedSecrets(server, email);
}

export async function inviteByMail(
  server: TestServer,
  {admin}: TestBusiness,
  email: string,
  role: Role = 'sales',
): Promise<MailedSecrets & {memberId: string}> {
  const response = await admin.api.post('/invites').send({email, role}).expect(200);
  return {memberId: response.body.member.id, ...(await takeMailedSecrets(server, email))};
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

/** Makes the mailed tokens of an address older by a PostgreSQL interval. */
export async function backdateMailTokens(
  {context}: TestServer,
  email: string,
  interval: string,
): Promise<void> {
  await context.database
    .updateTable('mail_tokens')
    .set({expires_at: sql`expires_at - ${interval}::interval`})
    .where('email', '=', email)
    .execute();
}
