import {deleteMailTokens, issueMailToken} from '../auth/mailTokens.ts';
import {consumeRateLimit} from '../auth/rateLimits.ts';
import {runBusinessTransaction, type BusinessTransaction} from '../changes/businessTransaction.ts';
import type {ServerContext} from '../context.ts';
import {DomainError, getDefaultName, type Member} from '../domain/index.ts';
import {createTokenMail, getInviteWording} from '../mail/templates.ts';
import {readBusiness} from '../records/readRecords.ts';
import {requireMember, updateMember} from './membership.ts';

type Invite = Pick<Member, 'email' | 'role'>;

/** A former member keeps their row, and with it their history and cash in hand. */
async function saveInvitedMember(
  transaction: BusinessTransaction,
  {email, role}: Invite,
): Promise<Member> {
  const {database, businessId} = transaction;
  const existingMember = await database
    .selectFrom('members')
    .select(['id', 'status'])
    .where('business_id', '=', businessId)
    .where('email', '=', email)
    .executeTakeFirst();
  if (existingMember?.status === 'active') {
    throw new DomainError('already_member', 'email belongs to an active member of this business', {
      field: 'email',
    });
  }
  const {id} =
    existingMember ??
    (await database
      .insertInto('members')
      .values({
        business_id: businessId,
        email,
        name: getDefaultName(email),
        role,
        status: 'invited',
      })
      .returning('id')
      .executeTakeFirstOrThrow());
  return updateMember(transaction, id, {role, status: 'invited'});
}

/** Inviting an address again replaces its role, link and code. */
export async function sendInvite(
  context: ServerContext,
  businessId: string,
  invite: Invite,
): Promise<Member> {
  const {email, role} = invite;
  await consumeRateLimit(context, 'mailMessages', `invite ${email}`);
  const business = await readBusiness(context.database, businessId);
  const {member, mailToken} = await runBusinessTransaction(
    context,
    businessId,
    async transaction => ({
      member: await saveInvitedMember(transaction, invite),
      mailToken: await issueMailToken(transaction.database, context.keys, {
        purpose: 'invite',
        email,
        business_id: businessId,
      }),
    }),
  );
  context.mailer.sendMail(
    createTokenMail(context.config.PUBLIC_URL, mailToken, getInviteWording(business.name, role)),
  );
  return member;
}

export function revokeInvite(
  context: ServerContext,
  businessId: string,
  memberId: string,
): Promise<Member> {
  return runBusinessTransaction(context, businessId, async transaction => {
    const {email} = await requireMember(transaction, memberId, ['invited']);
    await deleteMailTokens(transaction.database, {
      purpose: 'invite',
      email,
      business_id: businessId,
    });
    return updateMember(transaction, memberId, {status: 'removed'});
  });
}
