import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type import_status as enum ('running', 'completed', 'failed');
    create type connection_kind as enum ('api', 'woocommerce');
    create type delivery_outcome as enum (
      'received', 'created', 'updated', 'unchanged', 'waiting', 'skipped', 'failed'
    );

    create table imports (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      status import_status not null default 'running',
      total_count integer not null,
      created_at timestamptz not null default now()
    );
    create index on imports (business_id);

    -- A chunk holds its parsed items until it is applied, and its report from then on.
    create table import_chunks (
      business_id uuid not null references businesses on delete cascade,
      import_id uuid not null references imports on delete cascade,
      chunk_index integer not null,
      items text,
      report_rows jsonb,
      processed_count integer not null default 0,
      primary key (import_id, chunk_index)
    );
    create index on import_chunks (business_id);

    create table channel_connections (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      kind connection_kind not null,
      name text not null,
      api_key_hash text unique,
      encrypted_webhook_secret text,
      signature_failed_at timestamptz,
      revoked_at timestamptz,
      created_at timestamptz not null default now()
    );
    create index on channel_connections (business_id);

    create table channel_deliveries (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      connection_id uuid not null references channel_connections on delete cascade,
      -- A webhook's request. The body is kept until it has been interpreted without an error.
      source text,
      topic text,
      body bytea,
      outcome delivery_outcome not null default 'received',
      detail text,
      external_number text,
      order_id uuid,
      received_at timestamptz not null default clock_timestamp()
    );
    create index on channel_deliveries (business_id);
    create index on channel_deliveries (connection_id, received_at);
    create index on channel_deliveries (received_at) where outcome = 'received';

    -- The latest version of each order of a store or file, and how much of it has been applied.
    create table incoming_orders (
      id uuid primary key default gen_random_uuid(),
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
      unique (business_id, source, external_id)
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
