import {describe, expect, it} from 'vitest';
import {getSmtpTlsOptions} from '../../src/mail/mailer.ts';
import {createTestBusiness, createUniqueEmail, setUpTestServer} from '../support/index.ts';

const server = await setUpTestServer();

async function receiveInvite(businessName: string) {
  const {admin} = await createTestBusiness(server, {name: businessName});
  const email = createUniqueEmail();
  await admin.api.post('/invites').send({email, role: 'driver'}).expect(200);
  return {email, ...(await server.inbox.takeMail(email))};
}

describe('mail', () => {
  it('has the same link and code in text and HTML', async () => {
    const {text, html} = await receiveInvite('Riverside Bakery');

    expect(html).toContain(`href="${/http\S+/.exec(text)![0]}"`);
    expect(html).toContain(`>${/Code: (\d{6})/.exec(text)![1]}<`);
  });

  it('shows markup in a business name as text', async () => {
    const {html} = await receiveInvite('<b>Bread & Butter</b>');

    expect(html).toContain('&lt;b&gt;Bread &amp; Butter&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  it('keeps a line break in a business name out of the headers', async () => {
    const {email, recipients, subject} = await receiveInvite('Bakery\r\nBcc: other@example.com');

    expect({recipients, subject}).toEqual({
      recipients: [email],
      subject: 'Join Bakery Bcc: other@example.com on Packrun',
    });
  });

  it.each([
    ['smtp://mail.example.com:587', true],
    ['smtp://127.0.0.1.example.com', true],
    ['smtp://localhost:25', false],
    ['smtp://[::1]:25', false],
  ])('sets requireTLS for %s to %s', (smtpUrl, requireTLS) => {
    expect(getSmtpTlsOptions(smtpUrl)).toMatchObject({requireTLS});
  });
});
