import {createApiClient} from '../dev/api/apiClient';
import type {ChannelCredentials, SendChannelOrderApiResponse} from '../src/services/generatedApi';
import {services, type Phone, type TestBusiness} from './support';

export async function chooseFile(
  phone: Phone,
  kind: 'Products' | 'Orders',
  content: string | Buffer,
): Promise<void> {
  await phone.openDrawerItem('Import');
  await phone.selectOption(kind);
  await phone.pickFile(phone.getButton('Choose a file'), {
    name: `${kind.toLowerCase()}_export.csv`,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

export function connectStore(
  {admin}: TestBusiness,
  kind = 'api',
  name = 'Online shop',
): Promise<ChannelCredentials> {
  return admin.api.post('/channel-connections', {kind, name});
}

export function sendStoreOrder(
  apiKey: string,
  fields: object = {},
): Promise<SendChannelOrderApiResponse> {
  return createApiClient(services.serverUrl, apiKey).post('/channel-orders', {
    external_id: '5012',
    customer_name: 'Maple Guesthouse',
    lines: [
      {sku: 'WEB-HONEY', name: 'Raw wildflower honey, 340 g', qty: 2, unit_price_cents: 1150},
    ],
    ...fields,
  });
}

/** Sends an order, confirms it, and has the store change its address. */
export async function createFlaggedOrder(business: TestBusiness, apiKey: string): Promise<void> {
  const {sku} = await business.createProduct({name: 'Earl Grey 250 g', stock: 10});
  const fields = {external_id: '5009', customer_name: 'Corner Café', lines: [{sku, qty: 1}]};
  const {order_id} = await sendStoreOrder(apiKey, fields);
  await business.admin.api.post(`/orders/${order_id}/transition`, {
    version: 1,
    to_status: 'confirmed',
  });
  await sendStoreOrder(apiKey, {...fields, address: '31 Market Square'});
}
