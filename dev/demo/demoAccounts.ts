import type {Role} from '../../src/domain';
import type {Account, MemberSession} from '../api/accounts';

export const DEMO_BUSINESS_NAME = 'Harbour Street Pantry';
export const DEMO_PASSWORD = 'harbour-street';

export interface DemoAccount extends Account {
  role: Role;
}

function defineAccount(mailbox: string, role: Role, name: string): DemoAccount {
  return {name, role, email: `${mailbox}@example.com`, password: DEMO_PASSWORD};
}

export const DEMO_ACCOUNTS = {
  admin: defineAccount('admin', 'admin', 'Shop owner'),
  manager: defineAccount('manager', 'manager', 'Store manager'),
  sales: defineAccount('sales', 'sales', 'Counter assistant'),
  warehouse: defineAccount('warehouse', 'warehouse', 'Stockroom packer'),
  driver: defineAccount('driver', 'driver', 'Van driver'),
  secondDriver: defineAccount('courier', 'driver', 'Bike courier'),
};

export type DemoAccountKey = keyof typeof DEMO_ACCOUNTS;
export type DemoTeam = Record<DemoAccountKey, MemberSession>;
