import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type member_role as enum ('admin', 'manager', 'sales', 'warehouse', 'driver');
    create type member_status as enum ('invited', 'active', 'removed');
    create type membership_end_reason as enum ('membership_ended', 'business_deleted');
    create type mail_token_purpose as enum ('magic', 'reset', 'confirm', 'invite');

    create table businesses (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      currency char(3) not null,
      time_zone text not null,
      address text,
      phone text,
      tax_number text,
      receipt_footer text,
      created_at timestamptz not null default now(),
      deletion_requested_at timestamptz,
      sync_version bigint not null default 1,
      profile_sync_version bigint not null default 1,
      last_order_number integer not null default 0
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      name text not null,
      password_hash text,
      needs_new_password boolean not null default false,
      email_confirmed_at timestamptz,
      signup_device_hash text,
      membership_end_reason membership_end_reason,
      membership_end_business_id uuid references businesses on delete set null,
      created_at timestamptz not null default now()
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      last_used_token_hash text,
      last_used_at timestamptz not null default now(),
      created_at timestamptz not null default now()
    );
    create index on sessions (user_id);

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      parent_token_hash text,
      created_at timestamptz not null default now()
    );
    create index on refresh_tokens (session_id);

    create table members (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      user_id uuid references users on delete set null,
      email text not null check (email = lower(email)),
      name text not null,
      role member_role not null,
      status member_status not null,
      cash_in_hand_cents bigint not null default 0,
      sync_version bigint not null default 1,
      unique (business_id, id),
      constraint members_active_has_user check (status <> 'active' or user_id is not null)
    );
    create index on members (user_id);
    create unique index members_active_user_key on members (user_id) where status = 'active';
    create unique index members_email_key on members (business_id, email) where email <> '';

    create table mail_tokens (
      token_hash text primary key,
      code_hash text,
      purpose mail_token_purpose not null,
      email text not null,
      business_id uuid references businesses on delete cascade,
      expires_at timestamptz not null,
      check ((purpose = 'invite') = (business_id is not null))
    );
    create index on mail_tokens (email, purpose);

    -- The column order is the one that rate-limiter-flexible's PostgreSQL store inserts in.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
