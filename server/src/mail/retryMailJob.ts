import {decryptText} from '../auth/encryption.ts';
import {defineJob} from '../jobs/defineJob.ts';
import type {MailMessage} from './mailer.ts';

/** The message is encrypted because it contains a sign-in token, which is otherwise stored hashed. */
export const retryMailJob = defineJob<{encryptedMessage: string}>({
  name: 'retry-mail',
  // Exponential backoff from 5 seconds keeps retrying for more than a day.
  options: {retryLimit: 15, retryDelay: 5, retryBackoff: true},
  async run({keys, mailer}, {encryptedMessage}) {
    await mailer.deliver(JSON.parse(await decryptText(keys, encryptedMessage)) as MailMessage);
  },
});
