import {createApiClient} from './apiClient';
import {waitForValue} from './polling';

export interface ReceivedMail {
  subject: string;
  text: string;
  /** The first URL in the text. */
  link?: string;
  /** The `token` parameter of the link. */
  token?: string;
  code?: string;
}

export interface MailInbox {
  /** Waits for the newest mail to `recipient` whose text matches, and deletes it. */
  takeMail(recipient: string, textPattern?: RegExp): Promise<ReceivedMail>;
}

interface StoredMail {
  id: string;
  subject: string;
  text: string;
}

/** Reads mail through MailDev's REST API. */
export function createMailInbox(inboxUrl: string): MailInbox {
  const {sendRequest} = createApiClient(inboxUrl);

  function waitForMail(recipient: string, textPattern: RegExp): Promise<StoredMail> {
    const params = {'to.address': recipient, sort: 'desc'};
    return waitForValue(`mail to ${recipient} that matches ${textPattern}`, async () => {
      const mails = await sendRequest<StoredMail[]>({url: '/api/email', params});
      return mails.find(({text}) => textPattern.test(text));
    });
  }

  return {
    async takeMail(recipient, textPattern = /./) {
      const {id, subject, text} = await waitForMail(recipient, textPattern);
      await sendRequest({url: `/api/email/${id}`, method: 'DELETE'});
      const link = /https?:\/\/\S+/.exec(text)?.[0];
      return {
        subject,
        text,
        link,
        token: /[?&]token=([\w-]+)/.exec(text)?.[1],
        code: /Code: (\w+)/.exec(text)?.[1],
      };
    },
  };
}
