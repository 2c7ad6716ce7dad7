import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The token is not hashed: sharing again must give the same link, and it grants no access
    -- beyond the status of one order.
    create table tracking_links (
      business_id uuid not null,
      order_id uuid not null,
      token text not null unique,
      primary key (business_id, order_id),
      foreign key (business_id, order_id) references orders on delete cascade
    );

    create index cash_hand_ins_history on cash_hand_ins (business_id, position);
  `.execute(database);
}
