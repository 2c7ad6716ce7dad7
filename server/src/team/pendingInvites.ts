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
