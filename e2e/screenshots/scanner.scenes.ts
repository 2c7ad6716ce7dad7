import {buildAdminScene, defineScenes, expect} from '../support';
import type {Phone} from '../support/phone';
import type {Scene} from '../support/scenes';

async function openScanner(phone: Phone): Promise<void> {
  await phone.pressButton('New order');
  await phone.pressButton('Scan products');
  await phone.getButton('Turn torch on').waitFor();
}

function buildScannerScene(name: string, steps: Scene['steps']): Scene {
  return buildAdminScene(name, async context => {
    await openScanner(context.phone);
    await steps(context);
  });
}

defineScenes('scanner', [
  buildScannerScene('accepted', async ({phone, business}) => {
    const product = await business.createProduct({name: 'Wildflower honey 340 g'});
    await phone.pressButton('Turn torch on');
    await expect(async () => {
      await phone.scanCode(product.barcode);
      await expect(phone.getText(/^Added 1/)).toBeVisible({timeout: 500});
    }).toPass();
  }),
  buildScannerScene('unknown-code', async ({phone}) => {
    await phone.page.evaluate(() => previewPlatform.camera.holdInView('2000000000015'));
    await phone.waitForText('Unknown code');
  }),
  buildScannerScene('manual-entry', async ({phone}) => {
    await phone.pressButton('Type a code');
    await phone.getField('Barcode or SKU').fill('5012345678900');
  }),
  buildScannerScene('permission-denied', async ({phone}) => {
    await phone.setPermission('camera', 'blocked');
    await phone.waitForText('Camera access is off');
  }),
  buildScannerScene('camera-failed', async ({phone}) => {
    await phone.page.evaluate(() => previewPlatform.camera.failToStart());
    await phone.waitForText("The camera didn't start");
  }),
  {
    name: 'full-screen-manual-entry',
    role: 'admin',
    data: 'empty',
    async steps({phone}) {
      await phone.openTab('Scan');
      await phone.pressButton('Type a code');
      await phone.pressButton('Look up');
    },
  },
]);
