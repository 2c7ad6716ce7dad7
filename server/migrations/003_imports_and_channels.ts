import {sql, type Kysely} from 'kysely';

// Secondary indexes follow the rule at the top of 002_records.ts. Deleting a business reaches each
// table through its primary key, or through its parent row.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type import_status as enum ('running', 'completed', 'failed');
    create type connection_kind as enum ('api', 'woocommerce');
    create type delivery_outcome as enum (
      'received', 'created', 'updated', 'unchanged', 'waiting', 'skipped', 'failed'
    );

    create table imports (
      id uuid not null default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      status import_status not null default 'running',
      total_count integer not null,
      created_at timestamptz not null default now(),
      primary key (business_id, id)
    );

    -- A chunk holds its parsed items until it is applied, and its report from then on.
    create table import_chunks (
      business_id uuid not null,
      import_id uuid not null,
      chunk_index integer not null,
      items text,
      report_rows jsonb,
      processed_count integer not null default 0,
      primary key (import_id, chunk_index),
      foreign key (business_id, import_id) references imports on delete cascade
    );

    create table channel_connections (
      id uuid not null unique default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      kind connection_kind not null,
      name text not null,
      api_key_hash text unique,
      encrypted_webhook_secret text,
      signature_failed_at timestamptz,
      revoked_at timestamptz,
      created_at timestamptz not null default now(),
      primary key (business_id, id)
    );

    create table channel_deliveries (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null,
      connection_id uuid not null,
      -- A webhook's request. The body is kept until it has been interpreted without an error.
      source text,
      topic text,
      body bytea,
      outcome delivery_outcome not null default 'received',
      detail text,
      external_number text,
      order_id uuid,
      received_at timestamptz not null default clock_timestamp(),
      foreign key (business_id, connection_id) references channel_connections on delete cascade
    );
    create index on channel_deliveries (connection_id, received_at);
    create index on channel_deliveries (received_at) where outcome = 'received';

    -- The store orders whose latest delivery was invalid.
    create table rejected_orders (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null,
      connection_id uuid not null,
      external_id text not null,
      external_number text not null,
      reason text not null,
      is_dismissed boolean not null default false,
      received_at timestamptz not null default clock_timestamp(),
      unique (connection_id, external_id),
      foreign key (business_id, connection_id) references channel_connections on delete cascade
    );
    create index on rejected_orders (business_id, received_at) where not is_dismissed;

    -- The latest version of each order of a store or file, and how much of it has been applied.
    create table incoming_orders (
      id uuid not null unique default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      source text not null,
      external_id text not null,
      latest jsonb not null,
      applied jsonb,
      order_id uuid,
      paid_cents bigint not null,
      -- Not null while the order waits for a manager to match products.
      unmatched_lines jsonb,
      sequence_number bigint generated always as identity,
      primary key (business_id, source, external_id)
    );
    create index on incoming_orders (business_id, sequence_number)
      where unmatched_lines is not null;

    create index on products (lower(name), business_id);

    create table product_matches (
      business_id uuid not null references businesses on delete cascade,
      match_key text not null,
      product_id uuid not null,
      primary key (business_id, match_key)
    );
  `.execute(database);
}
