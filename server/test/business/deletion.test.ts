import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {describe, expect, it} from 'vitest';
import {deleteBusinessesJob} from '../../src/business/deleteBusinessesJob.ts';
import {connectStore} from '../channels/channelRequests.ts';
import {importFile} from '../imports/importRequests.ts';
import {uploadPhoto} from '../photos/photoRequests.ts';
import {listBusinessTableNames, readBusinessRows} from '../support/businessRows.ts';
import {
  commitChange,
  createOrder,
  createProduct,
  createTestBusiness,
  createUniqueEmail,
  setUpTestServer,
  type QueuedPayload,
  type TestBusiness,
} from '../support/index.ts';
import {inviteByMail} from '../support/mailTokens.ts';

const server = await setUpTestServer();

/** Every other table must cascade from `businesses`. */
const SHARED_TABLE_NAMES = [
  'database_epoch',
  'rate_limits',
  'refresh_tokens',
  'sessions',
  'socket_io_attachments',
  'users',
];

/** Must put a row in every table of a business. */
async function createPopulatedBusiness(): Promise<TestBusiness> {
  const business = await createTestBusiness(server);
  const {id: product_id} = await createProduct(business, {barcode: '036000291452'});
  const {id: order_id} = await createOrder(business, {status: 'delivered'});
  await business.admin.api.get('/customers').expect(200);
  // The scheduled customer refresh can run at any time, and deletes the keys of past versions.
  await server.context.database
    .insertInto('replaced_customer_keys')
    .values({
      business_id: business.id,
      customer_key: 'name:station deli',
      sync_version: Number.MAX_SAFE_INTEGER,
    })
    .execute();
  const [audit_id, driver_member_id] = [randomUUID(), business.driver.memberId];
  const payloads: QueuedPayload[] = [
    {
      type: 'payment.record',
      order_id,
      payment_id: randomUUID(),
      amount_cents: 500,
      method: 'cash',
      holder_member_id: driver_member_id,
    },
    {type: 'cash.hand_in', driver_member_id, expected_cents: 500, received_cents: 500},
    {type: 'order.proof', order_id, recipient_name: 'Receptionist'},
    {type: 'audit.start', audit_id},
    {type: 'audit.count', audit_id, product_id, delta: 4},
  ];
  for (const payload of payloads) {
    await commitChange(business.admin, payload);
  }
  await uploadPhoto(business.admin);
  await business.admin.api.post(`/orders/${order_id}/tracking-link`).expect(200);
  await inviteByMail(server, business, createUniqueEmail());
  await importFile(business, 'products', 'name,sku,price\nJam,JAM-1,2.50\n');
  const store = await connectStore(server, business, 'api');
  await store.sendOrder().expect(200);
  await store.sendOrder({external_id: '502', currency: 'CHF'}).expect(400);
  await business.admin.api
    .post('/orders-to-match/matches')
    .send({match_key: 'sku:tea-1', product_id})
    .expect(200);
  await business.admin.api.post(`/members/${business.warehouse.memberId}/remove`).expect(200);
  return business;
}

async function runJobAfterInterval(business: TestBusiness, interval: string): Promise<void> {
  await server.context.database
    .updateTable('businesses')
    .set({deletion_requested_at: sql`deletion_requested_at - ${interval}::interval`})
    .where('id', '=', business.id)
    .execute();
  await deleteBusinessesJob.run(server.context, {});
}

async function completeDeletion(business: TestBusiness): Promise<void> {
  await business.admin.api.post('/business/deletion').expect(200);
  await runJobAfterInterval(business, '168 hours');
}

/** Searches every column of every table. */
async function listTablesContaining(text: string): Promise<string[]> {
  const {database} = server.context;
  const tableNames = [];
  for (const {name, schema} of await database.introspection.getTables()) {
    const {rows} =
      await sql`select from ${sql.id(schema!, name)} item where strpos(item::text, ${text}) > 0 limit 1`.execute(
        database,
      );
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

describe('business deletion', () => {
  it('cascades to every table that is not shared between businesses', async () => {
    const {rows} = await sql<{name: string}>`
      with recursive deleted (oid) as (
        select 'businesses'::regclass::oid
        union select conrelid from pg_constraint join deleted on confrelid = deleted.oid where confdeltype = 'c'
      )
      select relname as name from pg_class
      where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'
        and oid not in (select oid from deleted)
    `.execute(server.context.database);

    expect(rows.map(row => row.name).sort()).toEqual(SHARED_TABLE_NAMES);
  });

  it('leaves no row of the business in any table', async () => {
    const business = await createPopulatedBusiness();
    const populatedTableNames = await listTablesContaining(business.id);
    const emptyTableNames = [...(await listBusinessTableNames(server)), 'users', 'job'].filter(
      name => !populatedTableNames.includes(name),
    );
    expect(emptyTableNames, 'tables that createPopulatedBusiness leaves empty').toEqual([]);

    await completeDeletion(business);

    expect(await listTablesContaining(business.id)).toEqual([]);
  });

  it('leaves another business unchanged', async () => {
    const [business, otherBusiness] = await Promise.all([
      createPopulatedBusiness(),
      createPopulatedBusiness(),
    ]);
    const otherRows = await readBusinessRows(server, otherBusiness.id);

    await completeDeletion(business);

    expect(await readBusinessRows(server, otherBusiness.id)).toEqual(otherRows);
  });

  it('returns business_deleted to former members', async () => {
    const business = await createTestBusiness(server);

    await completeDeletion(business);

    expect((await business.sales.api.get('/sync')).body.error.code).toBe('business_deleted');
    expect((await business.sales.api.get('/me')).body.membership_end.reason).toBe(
      'business_deleted',
    );
  });

  it('waits 7 days', async () => {
    const business = await createTestBusiness(server);
    await business.admin.api.post('/business/deletion').expect(200);

    await runJobAfterInterval(business, '167 hours');

    expect((await business.sales.api.get('/sync')).status).toBe(200);
  });

  it('does not happen after withdrawal', async () => {
    const business = await createTestBusiness(server);
    await business.admin.api.post('/business/deletion').expect(200);
    await business.admin.api.delete('/business/deletion').expect(200);

    await runJobAfterInterval(business, '8 days');

    expect((await business.sales.api.get('/sync')).status).toBe(200);
  });
});
