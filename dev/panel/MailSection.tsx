import type {ReactElement} from 'react';
import type {PanelProps} from './panelProps';
import {Section} from './Section';

export function MailSection({platform}: PanelProps): ReactElement {
  return (
    <Section title="Mail and links">
      <a href={import.meta.env.INBOX_URL} target="_blank">
        Open the mail inbox
      </a>
      <form className="row" action={form => platform.links.receiveUrl(String(form.get('url')))}>
        <input name="url" type="url" aria-label="App link" placeholder="packrun://…" required />
        <button>Open link</button>
      </form>
    </Section>
  );
}
