import type {Selectable} from 'kysely';
import {z} from 'zod';
import type {Database} from '../database/database.ts';
import type {Users} from '../database/generatedSchema.ts';
import {DomainError} from '../domain/index.ts';
import {inviteSummarySchema, listPendingInvites} from '../team/pendingInvites.ts';

export const accountSchema = z
  .object({
    user: z.object({
      id: z.string(),
      email: z.string(),
      name: z.string(),
      has_password: z.boolean(),
      needs_new_password: z.boolean(),
      is_email_confirmed: z.boolean(),
    }),
    membership_end: z
      .object({
        reason: z.enum(['membership_ended', 'business_deleted']),
        business_name: z.string().nullable(),
      })
      .nullable()
      .describe(
        'Why the last membership ended, unless the user left or has joined another business.',
      ),
    invites: z.array(inviteSummarySchema).describe('Empty until the address is confirmed.'),
  })
  .meta({id: 'Account'});

export function readUser(database: Database, userId: string): Promise<Selectable<Users>> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new DomainError('unauthenticated', 'The user has been deleted'));
}

export async function readAccount(
  database: Database,
  userId: string,
): Promise<z.output<typeof accountSchema>> {
  const user = await readUser(database, userId);
  const {id, email, name, needs_new_password, membership_end_reason: reason} = user;
  const isEmailConfirmed = user.email_confirmed_at !== null;
  const formerBusiness = await database
    .selectFrom('businesses')
    .select('name')
    .where('id', '=', user.membership_end_business_id)
    .executeTakeFirst();
  return {
    user: {
      id,
      email,
      name,
      needs_new_password,
      has_password: user.password_hash !== null,
      is_email_confirmed: isEmailConfirmed,
    },
    membership_end: reason && {reason, business_name: formerBusiness?.name ?? null},
    invites: isEmailConfirmed ? await listPendingInvites(database, email) : [],
  };
}
