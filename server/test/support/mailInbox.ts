import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {vi} from 'vitest';

const MAIL_TIMEOUT_MS = 20_000;

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

export interface MailInbox {
  port: number;
  /** While false, the listener refuses every connection. */
  isAvailable: boolean;
  /** Messages that `takeMail` has not returned yet. */
  messages: ReceivedMail[];
  /** Waits for the oldest message to `recipient` and removes it from `messages`. */
  takeMail(recipient: string): Promise<ReceivedMail>;
  stop(): Promise<void>;
}

/** Starts an SMTP listener on loopback. */
export async function startMailInbox(): Promise<MailInbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(inbox.isAvailable ? undefined : new Error('Unavailable')),
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({address}) => address);
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        messages.push({recipients, subject, text, html: html || ''});
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  function removeMail(recipient: string): ReceivedMail {
    const message = messages.find(({recipients}) => recipients.includes(recipient));
    if (!message) {
      throw new Error(`No mail was received for ${recipient}`);
    }
    messages.splice(messages.indexOf(message), 1);
    return message;
  }

  const inbox: MailInbox = {
    isAvailable: true,
    port: (smtpServer.server.address() as AddressInfo).port,
    messages,
    takeMail: recipient =>
      vi.waitFor(() => removeMail(recipient), {timeout: MAIL_TIMEOUT_MS, interval: 10}),
    stop: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
  return inbox;
}
