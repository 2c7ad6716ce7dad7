import type {OrderStatus} from '../../src/domain';
import {defineScenes, type SceneContext} from '../support';

async function openTrackingPage(
  {phone, business}: SceneContext,
  status: OrderStatus,
): Promise<void> {
  const order = await business.createOrder({status});
  const {url} = await business.admin.api.post<{url: string}>(
    `/orders/${order.id}/tracking-link`,
    {},
  );
  await phone.page.goto(url);
}

defineScenes('tracking', [
  {name: 'on-its-way', steps: context => openTrackingPage(context, 'out_for_delivery')},
  {name: 'failed', steps: context => openTrackingPage(context, 'failed')},
  {
    name: 'expired',
    async steps({phone}) {
      await phone.page.goto(new URL('/track?token=unknown', phone.page.url()).href);
    },
  },
]);
