import {sql} from 'kysely';
import {z} from 'zod';
import type {Database} from '../database/database.ts';
import {roleSchema} from '../records/schemas.ts';

export const inviteSummarySchema = z
  .object({
    member_id: z.string(),
    business_id: z.string(),
    business_name: z.string(),
    email: z.string(),
    role: roleSchema,
  })
  .meta({id: 'InviteSummary'});

export type InviteSummary = z.output<typeof inviteSummarySchema>;

export function listPendingInvites(database: Database, email: string): Promise<InviteSummary[]> {
  return database
    .selectFrom('mail_tokens')
    .innerJoin('businesses', 'businesses.id', 'mail_tokens.business_id')
    .innerJoin('members', join =>
      join
        .onRef('members.business_id', '=', 'businesses.id')
        .onRef('members.email', '=', 'mail_tokens.email'),
    )
    .select([
      'members.id as member_id',
      'members.business_id',
      'businesses.name as business_name',
      'members.email',
      'role',
    ])
    .where('mail_tokens.email', '=', email)
    .where('status', '=', 'invited')
    .where('expires_at', '>', sql<string>`now()`)
    .orderBy('expires_at', 'desc')
    .execute();
}

/** Returns the ids of invited members whose link and code no longer work. */
export async function listExpiredInviteIds(
  database: Database,
  businessId: string,
): Promise<string[]> {
  const validInviteEmails = database
    .selectFrom('mail_tokens')
    .select('email')
    .where('business_id', '=', businessId)
    .where('expires_at', '>', sql<string>`now()`);
  const members = await database
    .selectFrom('members')
    .select('id')
    .where('business_id', '=', businessId)
    .where('status', '=', 'invited')
    .where('email', 'not in', validInviteEmails)
    .execute();
  return members.map(member => member.id);
}
