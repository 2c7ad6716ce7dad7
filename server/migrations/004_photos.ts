import {sql, type Kysely} from 'kysely';

// No foreign key refers to a photo: a phone uploads it after the change that names it.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      member_id uuid not null,
      image bytea not null,
      thumbnail bytea not null,
      created_at timestamptz not null default now(),
      primary key (business_id, id)
    );
    -- JPEG data does not compress.
    alter table photos alter image set storage external, alter thumbnail set storage external;

    create index on products (photo_url) where photo_url is not null;
    create index on delivery_proofs (photo_url) where photo_url is not null;
  `.execute(database);
}
