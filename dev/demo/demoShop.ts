import {isApiError} from '../../src/services/apiError';
import {addMember, createBusiness, logIn, type MemberSession, type Services} from '../api/accounts';
import {sendChanges} from '../api/changes';
import {DEMO_ACCOUNTS, DEMO_BUSINESS_NAME, type DemoAccount, type DemoTeam} from './demoAccounts';
import {listDemoChanges} from './demoChanges';

function getShopAccount(account: DemoAccount, shopIndex: number): DemoAccount {
  return shopIndex === 0
    ? account
    : {...account, email: account.email.replace('@', `${shopIndex}@`)};
}

async function buildTeam(
  shopIndex: number,
  getSession: (account: DemoAccount) => Promise<MemberSession>,
): Promise<DemoTeam> {
  const entries = Object.entries(DEMO_ACCOUNTS).map(async ([key, account]) => [
    key,
    await getSession(getShopAccount(account, shopIndex)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Each `shopIndex` is a separate copy of the shop, with logins of its own. */
export async function createDemoShop(services: Services, shopIndex = 0): Promise<DemoTeam> {
  const admin = await createBusiness(
    services.serverUrl,
    getShopAccount(DEMO_ACCOUNTS.admin, shopIndex),
    {
      name: DEMO_BUSINESS_NAME,
      currency: 'GBP',
      time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  );
  const team = await buildTeam(shopIndex, async account =>
    account.role === 'admin' ? admin : addMember(services, admin, account, account.role),
  );
  await sendChanges(await listDemoChanges(team));
  return team;
}

/** Signs the demo team in, and creates the shop first if it does not exist. */
export async function openDemoShop(services: Services, shopIndex = 0): Promise<DemoTeam> {
  try {
    return await buildTeam(shopIndex, account => logIn(services.serverUrl, account));
  } catch (error) {
    if (isApiError(error) && error.status === 401) {
      return createDemoShop(services, shopIndex);
    }
    throw error;
  }
}
