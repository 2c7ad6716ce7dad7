import {sql, type Kysely} from 'kysely';

// Clients create ids, so every key includes business_id: one business cannot collide with, or refer
// to, a row of another. Foreign keys that do not cascade are deferred, so that deleting a business
// can remove its tables in any order. A `position` column holds the order of insertion.
//
// Every secondary index that starts with business_id is partial, some with a predicate that all rows
// meet. A lookup by key does not imply the predicate and so cannot use that index, which the planner
// would otherwise prefer for a business that is missing from its statistics.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create type order_channel as enum ('in_store', 'phone', 'web', 'marketplace', 'other');
    create type order_status as enum (
      'new', 'confirmed', 'packing', 'packed', 'assigned', 'out_for_delivery', 'delivered',
      'failed', 'cancelled'
    );
    create type fulfilment_method as enum ('delivery', 'collection', 'carrier');
    create type payment_method as enum ('cash', 'card', 'transfer', 'online');
    create type movement_reason as enum (
      'sale', 'cancel_return', 'received', 'damaged', 'correction', 'audit'
    );
    create type audit_status as enum ('open', 'applied', 'discarded');

    create table products (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      name text not null check (name <> ''),
      sku text not null,
      sku_key text not null check (sku_key <> ''),
      barcode text,
      alternate_barcodes text[] not null,
      price_cents bigint not null check (price_cents >= 0),
      stock bigint not null,
      low_stock_threshold integer not null check (low_stock_threshold >= 0),
      available boolean not null,
      photo_url text,
      category text,
      shelf_location text,
      is_stock_tracked boolean not null,
      is_archived boolean not null,
      last_counted_at timestamptz,
      updated_at timestamptz not null,
      sync_version bigint not null,
      primary key (business_id, id),
      unique (sku_key, business_id) deferrable
    );
    create index on products (business_id, sync_version) where sync_version is not null;

    create table product_barcodes (
      business_id uuid not null,
      barcode_key text not null,
      product_id uuid not null,
      primary key (business_id, barcode_key),
      foreign key (business_id, product_id) references products on delete cascade
    );
    create index on product_barcodes (product_id);

    create table orders (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      number integer not null check (number >= 1),
      external_number text,
      channel order_channel not null,
      customer_name text not null check (customer_name <> ''),
      customer_phone text,
      customer_key text not null,
      search_text text not null,
      address text,
      note text,
      status order_status not null,
      fulfilment_method fulfilment_method not null,
      due_date date,
      tracking_number text,
      total_cents bigint not null check (total_cents >= 0),
      delivery_fee_cents bigint not null check (delivery_fee_cents >= 0),
      discount_cents bigint not null check (discount_cents >= 0),
      tax_cents bigint not null check (tax_cents >= 0),
      grand_total_cents bigint not null check (grand_total_cents >= 0),
      returned_cents bigint not null check (returned_cents >= 0),
      paid_cents bigint not null check (paid_cents >= 0),
      amount_due_cents bigint not null,
      sales_cents bigint not null,
      driver_member_id uuid,
      needs_unpacking boolean not null,
      alert text,
      created_by uuid,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      closed_at timestamptz,
      version integer not null check (version >= 1),
      sync_version bigint not null,
      primary key (business_id, id),
      unique (number, business_id),
      foreign key (business_id, driver_member_id) references members (business_id, id)
        deferrable initially deferred,
      constraint orders_closed_at_check
        check ((closed_at is not null) = (status in ('delivered', 'cancelled'))),
      constraint orders_dispatch_check check (
        status not in ('assigned', 'out_for_delivery')
        or (driver_member_id is not null and address is not null)
      )
    );
    create index on orders (business_id, sync_version) where sync_version is not null;
    create index on orders (business_id, created_at, number) where created_at is not null;
    create index on orders (business_id, closed_at) where closed_at is not null;
    create index orders_open_idx on orders (business_id, created_at, number)
      where closed_at is null;
    create index on orders (customer_key);
    create index on orders (driver_member_id, created_at) where driver_member_id is not null;
    create index orders_flagged_idx on orders (business_id)
      where needs_unpacking or alert is not null;
    create index orders_unpaid_idx on orders (business_id, created_at, number)
      where amount_due_cents > 0;
    -- Every search scans the pending list, so it is kept small.
    create index on orders using gin (search_text gin_trgm_ops)
      with (gin_pending_list_limit = 256);
    -- With the default sample, the planner takes some rare names for common and skips that index.
    alter table orders alter search_text set statistics 1000;

    create table order_lines (
      business_id uuid not null,
      order_id uuid not null,
      id uuid not null,
      position bigint generated always as identity,
      product_id uuid not null,
      name text not null,
      sku text not null,
      qty integer not null check (qty between 1 and 9999),
      unit_price_cents bigint not null check (unit_price_cents >= 0),
      packed_qty integer not null check (packed_qty between 0 and qty),
      returned_qty integer not null check (returned_qty between 0 and qty),
      primary key (business_id, order_id, id),
      foreign key (business_id, order_id) references orders on delete cascade,
      foreign key (business_id, product_id) references products deferrable initially deferred
    );
    create index on order_lines (product_id);

    create table status_events (
      business_id uuid not null,
      order_id uuid not null,
      order_version integer not null,
      id uuid not null,
      from_status order_status not null,
      to_status order_status not null,
      member_id uuid,
      driver_member_id uuid,
      reason text,
      at timestamptz not null,
      primary key (business_id, order_id, order_version),
      foreign key (business_id, order_id) references orders on delete cascade,
      check ((driver_member_id is not null) = (to_status = 'assigned'))
    );

    create table payments (
      business_id uuid not null,
      order_id uuid not null,
      id uuid not null,
      position bigint generated always as identity,
      amount_cents bigint not null check (amount_cents <> 0),
      method payment_method not null,
      member_id uuid,
      holder_member_id uuid check (holder_member_id is null or method = 'cash'),
      at timestamptz not null,
      primary key (business_id, order_id, id),
      foreign key (business_id, order_id) references orders on delete cascade
    );
    create index on payments (business_id, at) where at is not null;

    create table delivery_proofs (
      business_id uuid not null,
      order_id uuid not null,
      position bigint generated always as identity,
      recipient_name text,
      photo_url text,
      signature_path text,
      member_id uuid,
      at timestamptz not null,
      primary key (business_id, order_id, position),
      foreign key (business_id, order_id) references orders on delete cascade
    );

    create table cash_hand_ins (
      business_id uuid not null,
      driver_member_id uuid not null,
      position bigint generated always as identity,
      expected_cents bigint not null check (expected_cents >= 0),
      received_cents bigint not null check (received_cents >= 0),
      note text,
      member_id uuid,
      at timestamptz not null,
      primary key (business_id, driver_member_id, position),
      foreign key (business_id, driver_member_id) references members (business_id, id)
        on delete cascade
    );

    create table stock_movements (
      business_id uuid not null,
      product_id uuid not null,
      position bigint generated always as identity,
      id uuid not null default gen_random_uuid(),
      delta bigint not null check (delta <> 0),
      balance bigint not null,
      reason movement_reason not null,
      note text,
      order_id uuid,
      member_id uuid,
      at timestamptz not null,
      primary key (business_id, product_id, position),
      foreign key (business_id, product_id) references products on delete cascade,
      check (reason <> 'sale' or (delta < 0 and order_id is not null)),
      check (reason <> 'cancel_return' or (delta > 0 and order_id is not null))
    );

    create table shelf_movements (
      business_id uuid not null,
      product_id uuid not null,
      position bigint generated always as identity,
      delta bigint not null check (delta <> 0),
      is_manual boolean not null,
      at timestamptz not null,
      primary key (business_id, product_id, position) include (at, delta, is_manual),
      foreign key (business_id, product_id) references products on delete cascade
    );

    create table audits (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      status audit_status not null,
      started_by uuid,
      started_at timestamptz not null,
      closed_at timestamptz check ((closed_at is null) = (status = 'open')),
      resets jsonb not null,
      sync_version bigint not null,
      primary key (business_id, id)
    );

    create table audit_counts (
      business_id uuid not null,
      audit_id uuid not null,
      product_id uuid not null,
      position bigint generated always as identity,
      counted integer not null check (counted >= 0),
      expected bigint not null,
      first_counted_at timestamptz not null,
      needs_recount boolean not null,
      primary key (business_id, audit_id, product_id),
      foreign key (business_id, audit_id) references audits on delete cascade,
      foreign key (business_id, product_id) references products on delete cascade
    );
    create index on audit_counts (product_id);

    -- The result of every change that a member has sent. error is null when it was applied.
    create table change_results (
      business_id uuid not null,
      member_id uuid not null,
      change_id uuid not null,
      sync_version bigint not null,
      error jsonb,
      primary key (business_id, member_id, change_id),
      foreign key (business_id, member_id) references members (business_id, id) on delete cascade
    );

    -- One row. A restore replaces the id, which invalidates every sync cursor.
    create table database_epoch (id uuid primary key default gen_random_uuid());
    insert into database_epoch default values;

    -- Socket events too large for NOTIFY, as @socket.io/postgres-adapter expects them.
    create unlogged table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea
    );
    -- A row lives for a minute at most, so compressing it only costs time.
    alter table socket_io_attachments alter payload set storage external;
  `.execute(database);
}
