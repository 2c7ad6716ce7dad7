import {expect, test as baseTest, type BrowserContext} from '@playwright/test';
import {createBusiness, logIn, type Account, type BusinessProfile} from '../../dev/api/accounts';
import {DEMO_BUSINESS_NAME} from '../../dev/demo/demoAccounts';
import {E2E_PORTS} from '../../dev/node/addresses';
import {connectServices} from '../../dev/node/services';
import {buildPhonePath, type LaunchOptions} from '../../dev/previewPlatform';
import type {Role} from '../../src/domain';
import {createConsoleMonitor, type ConsoleMonitor} from './consoleMonitor';
import {Phone, recordClickTimes} from './phone';
import {buildAccount, TestBusiness} from './testBusiness';

export const services = connectServices(E2E_PORTS);

interface PhoneOptions extends LaunchOptions {
  /** Signs this account in, with a session of its own. */
  account?: Account;
}

export interface Fixtures {
  /** A new business that has only its Admin. */
  business: TestBusiness;
  consoleMonitor: ConsoleMonitor;
  /** Starts a fresh install, signed out unless the options name an account. */
  launchPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Starts a phone signed in as the member of `business` with this role, and waits for Home. */
  openPhone: (role: Role, options?: LaunchOptions) => Promise<Phone>;
}

export async function createTestBusiness(
  profile: Partial<BusinessProfile> = {},
): Promise<TestBusiness> {
  const admin = await createBusiness(services.serverUrl, buildAccount(), {
    name: DEMO_BUSINESS_NAME,
    currency: 'GBP',
    time_zone: 'Europe/London',
    ...profile,
  });
  return new TestBusiness(services, {admin});
}

export const test = baseTest.extend<Fixtures>({
  business: async ({}, provide) => provide(await createTestBusiness()),

  async consoleMonitor({}, provide) {
    const monitor = createConsoleMonitor();
    await provide(monitor);
    expect(monitor.listProblems(), 'console errors and warnings').toEqual([]);
  },

  async launchPhone({browser, consoleMonitor}, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async ({account, ...options} = {}) => {
      const session = account && (await logIn(services.serverUrl, account));
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      consoleMonitor.watchPage(page);
      await recordClickTimes(page);
      await page.goto(buildPhonePath({tokens: session?.tokens, ...options}));
      return new Phone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async openPhone({business, launchPhone}, provide) {
    await provide(async (role, options) => {
      const phone = await launchPhone({...options, account: await business.getMember(role)});
      await phone.waitUntilOnline();
      return phone;
    });
  },
});
