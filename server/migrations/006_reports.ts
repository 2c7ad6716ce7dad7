import {sql, type Kysely} from 'kysely';

// orders gains no index, because every change to an order writes to each of its indexes.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Copies of a status event's time and of orders.created_at, so that reports need no join.
    alter table orders add column packed_at timestamptz;
    update orders set packed_at = status_events.at from status_events
      where status_events.business_id = orders.business_id and order_id = orders.id
        and from_status = 'packing' and to_status = 'packed';

    alter table order_lines add column ordered_at timestamptz;
    update order_lines set ordered_at = orders.created_at from orders
      where orders.business_id = order_lines.business_id and orders.id = order_id;
    alter table order_lines alter column ordered_at set not null;
    create index on order_lines (business_id, ordered_at) where ordered_at is not null;

    create index status_events_failed_idx on status_events (business_id, at)
      where to_status = 'failed';

    -- A business's customers are derived from its orders as they were at sync_version.
    create table customer_lists (
      business_id uuid primary key references businesses on delete cascade,
      sync_version bigint not null default 0
    );

    create table customers (
      business_id uuid not null references customer_lists on delete cascade,
      customer_key text not null,
      name text not null,
      phone text,
      address text,
      search_text text not null,
      order_count integer not null,
      spent_cents bigint not null,
      owed_cents bigint not null,
      last_order_at timestamptz not null,
      primary key (customer_key, business_id)
    );
    create index on customers (business_id, last_order_at);

    -- The key that an order had before its customer was edited.
    create table replaced_customer_keys (
      business_id uuid not null references businesses on delete cascade,
      sync_version bigint not null,
      customer_key text not null
    );
    create index on replaced_customer_keys (business_id, sync_version);
  `.execute(database);
}
