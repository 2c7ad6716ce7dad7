import {defineScenes} from '../support';
import type {SceneContext} from '../support/scenes';
import {enterOrder, openSyncScreen, prepareAddressConflict} from '../syncSteps';

const LONG_NAME = 'The Harbourside Guesthouse, Restaurant and Conference Centre';
const ADMIN_SCENE = {role: 'admin', data: 'empty'} as const;

async function showConflict({phone, business}: SceneContext): Promise<void> {
  await prepareAddressConflict(phone, business);
  await phone.pressButton('Confirm');
  await phone.setOnline(true);
  await phone.waitForText('Order changed on another device');
}

async function restartWithoutCache({phone}: SceneContext): Promise<void> {
  await phone.page.evaluate(async () => {
    const {storage} = previewPlatform;
    await storage.removeMany(await storage.getAllKeys());
  });
  await phone.restartApp();
}

defineScenes('sync', [
  {
    ...ADMIN_SCENE,
    name: 'empty',
    async steps({phone}) {
      await openSyncScreen(phone);
      await phone.waitForText('Nothing waiting to send');
    },
  },
  {...ADMIN_SCENE, name: 'conflict-notice', steps: showConflict},
  {
    ...ADMIN_SCENE,
    name: 'offline',
    async steps({phone, business}) {
      const product = await business.createProduct();
      await phone.restartApp();
      await enterOrder(phone, 'Corner Café', product.name);
      await phone.waitUntilOnline();
      await phone.setOnline(false);
      await phone.pressButton('Confirm');
      await phone.pressButton('Back');
      await enterOrder(phone, LONG_NAME, product.name);
      await openSyncScreen(phone);
      await phone.waitForText('Waiting to send');
    },
  },
  {
    ...ADMIN_SCENE,
    name: 'needs-attention',
    async steps(context) {
      await showConflict(context);
      await context.phone.restartApp();
      await openSyncScreen(context.phone);
      await context.phone.waitForText('Now: 31 Market Square');
    },
  },
  {
    ...ADMIN_SCENE,
    name: 'discard',
    async steps(context) {
      await showConflict(context);
      await context.phone.pressButton('Review');
      await context.phone.pressButton('Discard');
      await context.phone.waitForText('Discard for good');
    },
  },
  {
    name: 'not-allowed',
    role: 'sales',
    data: 'empty',
    async steps({phone, business}) {
      const product = await business.createProduct({price_cents: 123_456_789});
      const {memberId} = await business.getMember('sales');
      await phone.openTab('Catalogue');
      await phone.waitForText(product.name);
      await phone.setOnline(false);
      await phone.openTab('Home');
      await enterOrder(phone, LONG_NAME, product.name);
      await openSyncScreen(phone);
      await business.admin.api.sendRequest({
        url: `/members/${memberId}`,
        method: 'PATCH',
        body: {role: 'warehouse'},
      });
      await phone.setOnline(true);
      await phone.pressButton('Review');
      await phone.waitForText('Dismiss');
    },
  },
  {
    ...ADMIN_SCENE,
    name: 'storage-full',
    async steps({phone}) {
      await openSyncScreen(phone);
      await phone.page.evaluate(() => {
        previewPlatform.storage.setMany = () => Promise.reject(new Error('Storage is full'));
      });
      await phone.pressButton('Sync now');
      await phone.waitForText("This phone can't save");
    },
  },
  {
    ...ADMIN_SCENE,
    name: 'storage-unreadable',
    async steps({phone}) {
      await phone.page.addInitScript('delete IDBObjectStore.prototype.getAllKeys');
      await phone.restartApp();
      await phone.waitForText("Can't read this phone's storage");
    },
  },
  {
    ...ADMIN_SCENE,
    name: 'first-sync',
    async steps(context) {
      await context.business.createOrder();
      await context.phone.page.route(/\/sync\?/, () => undefined);
      await context.phone.page.route(/\/sync$/, async route => {
        const page = await (await route.fetch()).json();
        await route.fulfill({json: {...page, has_more: true}});
      });
      await restartWithoutCache(context);
      await context.phone.waitForText('1 product · 1 order');
    },
  },
  {
    ...ADMIN_SCENE,
    name: 'first-sync-offline',
    async steps(context) {
      await context.phone.setOnline(false);
      await restartWithoutCache(context);
      await context.phone.waitForText("Can't reach server");
    },
  },
  {
    ...ADMIN_SCENE,
    name: 'crash',
    async steps({phone, consoleMonitor}) {
      consoleMonitor.allowMessage(/TypeError/);
      await openSyncScreen(phone);
      await phone.page.route(/\/sync\?/, async route => {
        const page = await (await route.fetch()).json();
        await route.fulfill({json: {...page, business: {...page.business, utc_offsets: null}}});
      });
      await phone.pressButton('Sync now');
      await phone.waitForText('Restart Packrun');
    },
  },
]);
