import {useState, type ReactElement} from 'react';
import {ROLE_LABELS} from '../../src/formatting';
import {logIn} from '../api/accounts';
import {DEMO_ACCOUNTS, DEMO_PASSWORD, type DemoAccount} from '../demo/demoAccounts';
import type {PanelProps} from './panelProps';
import {Section} from './Section';

export function SignInSection({launchApp}: PanelProps): ReactElement {
  const [errorText, setErrorText] = useState('');

  async function signIn(account: DemoAccount): Promise<void> {
    try {
      const {tokens} = await logIn(location.origin, account);
      setErrorText('');
      launchApp({tokens});
    } catch (error) {
      setErrorText(`Cannot sign in as ${account.email}: ${error}`);
    }
  }

  return (
    <Section title="Sign in as">
      <div className="tiles">
        {Object.values(DEMO_ACCOUNTS).map(account => (
          <button key={account.email} title={account.email} onClick={() => signIn(account)}>
            {ROLE_LABELS[account.role]}
            <small>{account.name}</small>
          </button>
        ))}
      </div>
      {errorText && <p role="alert">{errorText}</p>}
      <p>
        Or type <code>{DEMO_ACCOUNTS.admin.email}</code> and <code>{DEMO_PASSWORD}</code>.
      </p>
    </Section>
  );
}
