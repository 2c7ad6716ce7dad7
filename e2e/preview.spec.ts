import type {FrameLocator, Page} from '@playwright/test';
import {openDemoShop} from '../dev/demo/demoShop';
import {ORDER_CHANNELS, ORDER_STATUSES} from '../src/domain';
import {expect, services, test, TestBusiness} from './support';

// These tests share the demo shop, which must be created once.
test.describe.configure({mode: 'default'});

let demoShop: TestBusiness;

test.beforeAll(async () => {
  demoShop = new TestBusiness(services, await openDemoShop(services));
});

function getPhoneFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe');
}

async function signInFromPanel(page: Page, memberName: string): Promise<void> {
  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.getByRole('button', {name: memberName}).click(),
  ]);
  await expect(getPhoneFrame(page).getByText('Online')).toBeVisible();
}

test.describe('demo shop', () => {
  test('has an order in every status', async () => {
    const orders = await demoShop.listOrders();

    expect(new Set(orders.map(order => order.status))).toEqual(new Set(ORDER_STATUSES));
  });

  test('has an order from every channel', async () => {
    const orders = await demoShop.listOrders();

    expect(new Set(orders.map(order => order.channel))).toEqual(new Set(ORDER_CHANNELS));
  });
});

test.describe('dev panel', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test.beforeEach(async ({page, consoleMonitor}) => {
    consoleMonitor.watchPage(page);
    await page.goto('/');
    await signInFromPanel(page, 'Shop owner');
  });

  test('switches the phone to another member', async ({page}) => {
    await signInFromPanel(page, 'Van driver');

    await expect(getPhoneFrame(page).getByText('driver@example.com')).toBeAttached();
  });

  test('takes the phone offline', async ({page}) => {
    await page.getByRole('switch', {name: 'Network'}).uncheck();

    await expect(getPhoneFrame(page).getByText('Offline', {exact: true})).toBeVisible();
  });

  test('keeps the session and the network setting over a reload', async ({page}) => {
    await page.getByRole('switch', {name: 'Network'}).uncheck();

    await page.reload();

    await expect(getPhoneFrame(page).getByText('Offline', {exact: true})).toBeVisible();
  });

  test('opens a second phone that is signed out', async ({page, context}) => {
    const [secondPage] = await Promise.all([
      context.waitForEvent('page'),
      page.getByRole('link', {name: 'Open a second phone'}).click(),
    ]);

    await expect(
      getPhoneFrame(secondPage).getByRole('button', {name: 'Sign in', exact: true}),
    ).toBeVisible();
  });
});
