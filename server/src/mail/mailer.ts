import {createTransport} from 'nodemailer';
import {encryptText} from '../auth/encryption.ts';
import {isLoopbackHost} from '../config.ts';
import type {ServerContext} from '../context.ts';
import {retryMailJob} from './retryMailJob.ts';

const SMTP_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAY_SECONDS = 2;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Identifies the row of the message's link and code in mail_tokens. */
  tokenHash: string;
}

export interface Mailer {
  /** Delivers in the background, and hands the message to a retry job if SMTP fails. */
  sendMail(message: MailMessage): void;
  /** Makes one delivery attempt. */
  deliverMail(message: MailMessage): Promise<void>;
  /** Resolves when every message passed to `sendMail` is delivered or queued for retry. */
  flush(): Promise<void>;
}

/** A relay on loopback rarely has a certificate for that name, and its traffic stays on the host. */
export function getSmtpTlsOptions(smtpUrl: string): {requireTLS: boolean; ignoreTLS: boolean} {
  const isLoopback = isLoopbackHost(new URL(smtpUrl).hostname);
  return {requireTLS: !isLoopback, ignoreTLS: isLoopback};
}

export function createMailer({
  config,
  keys,
  jobs,
  logger,
}: Pick<ServerContext, 'config' | 'keys' | 'jobs' | 'logger'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    ...getSmtpTlsOptions(config.SMTP_URL),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const pendingSends = new Set<Promise<void>>();

  async function deliverMail({to, subject, text, html}: MailMessage): Promise<void> {
    await transport
      .sendMail({from: config.MAIL_FROM, to, subject, text, html})
      .catch((error: {code?: string; responseCode?: number}) => {
        // The original message can quote the recipient, which must stay out of logs.
        throw new Error(
          `SMTP delivery failed: code ${error.code}, reply ${error.responseCode ?? 'none'}`,
        );
      });
  }

  async function deliverOrEnqueueMail(message: MailMessage): Promise<void> {
    try {
      await deliverMail(message);
    } catch (error) {
      logger.warn({err: error}, 'Queuing mail for retry');
      const encryptedMessage = await encryptText(keys, JSON.stringify(message));
      await jobs.enqueue(retryMailJob, {encryptedMessage}, {startAfter: FIRST_RETRY_DELAY_SECONDS});
    }
  }

  return {
    deliverMail,
    sendMail(message) {
      const pendingSend = deliverOrEnqueueMail(message)
        .catch((error: unknown) => logger.error({err: error}, 'Cannot queue mail for retry'))
        .finally(() => pendingSends.delete(pendingSend));
      pendingSends.add(pendingSend);
    },
    async flush() {
      await Promise.all(pendingSends);
    },
  };
}
