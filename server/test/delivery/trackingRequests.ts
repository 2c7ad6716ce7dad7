import type {Order} from '../../src/domain/index.ts';
import type {TestUser} from '../support/index.ts';

export async function createTrackingToken({api}: TestUser, order: Order): Promise<string> {
  const response = await api.post(`/orders/${order.id}/tracking-link`).expect(200);
  return new URL(response.body.url).searchParams.get('token')!;
}
