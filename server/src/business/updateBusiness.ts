import type {Updateable} from 'kysely';
import {runBusinessTransaction, type BusinessTransaction} from '../changes/businessTransaction.ts';
import type {ServerContext} from '../context.ts';
import type {Businesses} from '../database/generatedSchema.ts';
import {DomainError, type Business} from '../domain/index.ts';
import {readBusiness} from '../records/readRecords.ts';
import type {BusinessProfile} from './schemas.ts';

async function saveBusiness(
  {database, businessId, syncVersion, changedRecords}: BusinessTransaction,
  values: Updateable<Businesses>,
): Promise<Business> {
  await database
    .updateTable('businesses')
    .set({...values, profile_sync_version: syncVersion})
    .where('id', '=', businessId)
    .execute();
  changedRecords.business = await readBusiness(database, businessId);
  return changedRecords.business;
}

/** Stored amounts are minor units of the currency, so another currency would change their value. */
async function assertCurrencyAllowed(
  {database, businessId}: BusinessTransaction,
  currency: string,
): Promise<void> {
  const business = await readBusiness(database, businessId);
  const product = await database
    .selectFrom('products')
    .select('id')
    .where('business_id', '=', businessId)
    .limit(1)
    .executeTakeFirst();
  if (product && currency !== business.currency) {
    throw new DomainError(
      'currency_locked',
      `currency must stay ${business.currency} once a product exists`,
    );
  }
}

export function updateProfile(
  context: ServerContext,
  businessId: string,
  profile: BusinessProfile,
): Promise<Business> {
  return runBusinessTransaction(context, businessId, async transaction => {
    if (profile.currency) {
      await assertCurrencyAllowed(transaction, profile.currency);
    }
    return saveBusiness(transaction, profile);
  });
}

/** A repeated request keeps the date of the first. */
export function requestDeletion(context: ServerContext, businessId: string): Promise<Business> {
  return runBusinessTransaction(context, businessId, async transaction => {
    const business = await readBusiness(transaction.database, businessId);
    return business.deletion_requested_at
      ? business
      : saveBusiness(transaction, {deletion_requested_at: new Date().toISOString()});
  });
}

export function withdrawDeletion(context: ServerContext, businessId: string): Promise<Business> {
  return runBusinessTransaction(context, businessId, transaction =>
    saveBusiness(transaction, {deletion_requested_at: null}),
  );
}
