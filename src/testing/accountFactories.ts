import type {Account, InviteSummary} from '../services/generatedApi';

export function buildAccount(
  user: Partial<Account['user']> = {},
  fields: Partial<Account> = {},
): Account {
  return {
    user: {
      id: 'user-1',
      email: 'owner@example.com',
      name: 'Shop owner',
      has_password: true,
      needs_new_password: false,
      is_email_confirmed: true,
      ...user,
    },
    membership_end: null,
    invites: [],
    ...fields,
  };
}

export function buildInvite(fields: Partial<InviteSummary> = {}): InviteSummary {
  return {
    member_id: 'member-2',
    business_id: 'business-2',
    business_name: 'Corner Café',
    email: 'owner@example.com',
    role: 'driver',
    ...fields,
  };
}
