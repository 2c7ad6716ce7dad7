import {createHmac} from 'node:crypto';
import type supertest from 'supertest';
import type {z} from 'zod';
import type {channelOrderSchema} from '../../src/channels/channelOrderSchema.ts';
import type {IntakeStatus} from '../../src/channels/intakeStatusRoutes.ts';
import type {ChannelConnection} from '../../src/channels/schemas.ts';
import type {Order} from '../../src/domain/index.ts';
import {
  createProduct,
  createTestBusiness,
  pullChanges,
  type TestBusiness,
  type TestServer,
} from '../support/index.ts';

export interface TestStore {
  business: TestBusiness;
  connectionId: string;
  /** Sends store order 501, by default 2 × TEA-1 at 25.00, with the API key. */
  sendOrder: (fields?: Partial<z.input<typeof channelOrderSchema>>) => supertest.Test;
  sendWebhook: (topic: string, body: object, signingSecret?: string) => supertest.Test;
  getConnection: () => Promise<ChannelConnection>;
}

export async function listOrders({admin}: TestBusiness): Promise<Order[]> {
  return (await pullChanges(admin)).orders.toSorted((a, b) => a.number! - b.number!);
}

export async function getOnlyOrder(business: TestBusiness): Promise<Order> {
  const orders = await listOrders(business);
  if (orders.length !== 1) {
    throw new Error(`Expected 1 order, found ${orders.length}`);
  }
  return orders[0]!;
}

export async function getIntakeStatus({manager}: TestBusiness): Promise<IntakeStatus> {
  return (await manager.api.get('/intake-status').expect(200)).body;
}

export async function connectStore(
  server: TestServer,
  business: TestBusiness,
  kind: ChannelConnection['kind'],
): Promise<TestStore> {
  const {api} = business.admin;
  const {connection, secret} = (
    await api.post('/channel-connections').send({kind, name: 'Web shop'}).expect(201)
  ).body;
  const path = new URL(connection.url).pathname;
  return {
    business,
    connectionId: connection.id,
    sendOrder: fields =>
      server.api
        .post(path)
        .auth(secret, {type: 'bearer'})
        .send({
          external_id: '501',
          customer_name: 'Corner Café',
          address: '1 Mill Lane',
          lines: [{sku: 'TEA-1', qty: 2, unit_price_cents: 2500}],
          ...fields,
        }),
    sendWebhook: (topic, body, signingSecret = secret) =>
      server.api
        .post(path)
        .set('X-WC-Webhook-Source', 'https://shop.example.com/')
        .set('X-WC-Webhook-Topic', topic)
        .set(
          'X-WC-Webhook-Signature',
          createHmac('sha256', signingSecret).update(JSON.stringify(body)).digest('base64'),
        )
        .send(body),
    getConnection: async () =>
      (await api.get('/channel-connections').expect(200)).body.connections.at(-1),
  };
}

/** Creates a business that sells TEA-1 and has one connection. */
export async function createTestStore(
  server: TestServer,
  kind: ChannelConnection['kind'],
): Promise<TestStore> {
  const business = await createTestBusiness(server);
  await createProduct(business, {name: 'Tea', sku: 'TEA-1'});
  return connectStore(server, business, kind);
}
