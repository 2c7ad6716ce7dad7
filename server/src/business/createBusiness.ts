import type {Database} from '../database/database.ts';
import {lockUserForJoining} from '../team/membership.ts';
import type {NewBusiness} from './schemas.ts';

/** Creates a business with the user as its Admin. */
export function createBusiness(
  database: Database,
  userId: string,
  values: NewBusiness,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const {email, name} = await lockUserForJoining(transaction, userId);
    const business = await transaction
      .insertInto('businesses')
      .values(values)
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('members')
      .values({
        business_id: business.id,
        user_id: userId,
        email,
        name,
        role: 'admin',
        status: 'active',
      })
      .execute();
  });
}
