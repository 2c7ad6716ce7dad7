import {decryptText} from '../auth/encryption.ts';
import {findMailToken} from '../auth/mailTokens.ts';
import {defineJob} from '../jobs/defineJob.ts';
import type {MailMessage} from './mailer.ts';

/** The message is encrypted because it contains a sign-in token, which is otherwise stored hashed. */
export const retryMailJob = defineJob<{encryptedMessage: string}>({
  name: 'retry-mail',
  // Exponential backoff from 5 seconds keeps retrying for more than a day.
  options: {retryLimit: 15, retryDelay: 5, retryBackoff: true},
  async run({database, keys, mailer}, {encryptedMessage}) {
    const message = JSON.parse(await decryptText(keys, encryptedMessage)) as MailMessage;
    // The token may have expired, or been replaced, revoked or deleted with its business.
    if (await findMailToken(database, {token_hash: message.tokenHash})) {
      await mailer.deliverMail(message);
    }
  },
});
