import {createHmac} from 'node:crypto';
import {connectStore, getIntakeStatus} from '../../channels/channelRequests.ts';
import {createProduct, createTestBusiness} from '../../support/index.ts';
import {
  ADMIN,
  CALLER_NAMES,
  MANAGERS,
  type PermissionRow,
  type RouteRequest,
  type RowFixture,
} from '../permissionRow.ts';

const MATCH_KEY = 'sku:tea-1';
const CHANNEL_ORDER = {
  external_id: '501',
  customer_name: 'Corner Café',
  lines: [{sku: 'TEA-1', name: 'Tea', qty: 2, unit_price_cents: 250}],
};
const WOOCOMMERCE_ORDER = {id: 727, status: 'processing', line_items: []};

/** A member's access token is no substitute for an API key or a signature. */
const ALL_UNAUTHENTICATED = Object.fromEntries(CALLER_NAMES.map(name => [name, 'unauthenticated']));

async function createConnection(
  {business}: RowFixture,
  kind = 'api',
): Promise<{id: string; secret: string}> {
  const {body} = await business.admin.api
    .post('/channel-connections')
    .send({kind, name: 'Web shop'})
    .expect(201);
  return {id: body.connection.id, secret: body.secret};
}

function buildConnectionRow(subject: string, namesRecord: boolean): PermissionRow {
  return {
    subject,
    allowed: ADMIN,
    namesRecord,
    async arrange(fixture) {
      const {id} = await createConnection(fixture);
      return namesRecord ? {params: {id}} : {};
    },
  };
}

/** Arranges one order that waits for its product to be matched. */
function buildMatchingRow(
  subject: string,
  buildRequest: (fixture: RowFixture) => RouteRequest | Promise<RouteRequest>,
  overrides?: Partial<PermissionRow>,
): PermissionRow {
  return {
    subject,
    allowed: MANAGERS,
    ...overrides,
    async arrange(fixture) {
      const store = await connectStore(fixture.server, fixture.business, 'api');
      await store.sendOrder(CHANNEL_ORDER).expect(200);
      return buildRequest(fixture);
    },
  };
}

export const rows: PermissionRow[] = [
  {
    subject: 'createChannelConnection',
    allowed: ADMIN,
    arrange: () => ({body: {kind: 'api', name: 'Web shop'}}),
  },
  buildConnectionRow('listChannelConnections', false),
  buildConnectionRow('replaceChannelSecret', true),
  buildConnectionRow('revokeChannelConnection', true),
  {
    subject: 'sendChannelOrder',
    variant: 'API key',
    allowed: 'anyone',
    async arrange(fixture) {
      const {secret} = await createConnection(fixture);
      return {headers: {Authorization: `Bearer ${secret}`}, body: CHANNEL_ORDER};
    },
  },
  {
    subject: 'sendChannelOrder',
    variant: 'no API key',
    allowed: 'anyone',
    exceptions: ALL_UNAUTHENTICATED,
    arrange: () => ({body: CHANNEL_ORDER}),
  },
  {
    subject: 'receiveWooCommerceWebhook',
    variant: 'signed',
    allowed: 'anyone',
    async arrange(fixture) {
      const {id, secret} = await createConnection(fixture, 'woocommerce');
      const signature = createHmac('sha256', secret)
        .update(JSON.stringify(WOOCOMMERCE_ORDER))
        .digest('base64');
      return {
        params: {id},
        headers: {'X-WC-Webhook-Topic': 'order.created', 'X-WC-Webhook-Signature': signature},
        body: WOOCOMMERCE_ORDER,
      };
    },
  },
  {
    subject: 'receiveWooCommerceWebhook',
    variant: 'unsigned',
    recordsRefusal: true,
    allowed: 'anyone',
    exceptions: ALL_UNAUTHENTICATED,
    async arrange(fixture) {
      const {id} = await createConnection(fixture, 'woocommerce');
      return {
        params: {id},
        headers: {'X-WC-Webhook-Topic': 'order.created'},
        body: WOOCOMMERCE_ORDER,
      };
    },
  },
  buildMatchingRow('getOrdersToMatch', () => ({})),
  buildMatchingRow('getIntakeStatus', () => ({})),
  {
    subject: 'dismissRejectedOrder',
    allowed: MANAGERS,
    namesRecord: true,
    async arrange({server, business}) {
      const store = await connectStore(server, business, 'api');
      await store.sendOrder({currency: 'CHF'}).expect(400);
      return {params: {id: (await getIntakeStatus(business)).rejected_orders[0]!.id}};
    },
  },
  buildMatchingRow('createUnmatchedProducts', () => ({body: {}})),
  buildMatchingRow(
    'matchProduct',
    async ({business}) => ({
      body: {match_key: MATCH_KEY, product_id: (await createProduct(business)).id},
    }),
    {namesRecord: true},
  ),
  buildMatchingRow(
    'matchProduct',
    async ({server}) => ({
      body: {
        match_key: MATCH_KEY,
        product_id: (await createProduct(await createTestBusiness(server))).id,
      },
    }),
    {variant: 'foreign product', namesForeignRecord: true},
  ),
  buildMatchingRow(
    'discardWaitingOrder',
    async ({business}) => ({
      params: {id: (await business.admin.api.get('/orders-to-match')).body.orders[0].id},
    }),
    {namesRecord: true},
  ),
];
