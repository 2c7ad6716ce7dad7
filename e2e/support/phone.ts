import {expect, type FileChooser, type Locator, type Page} from '@playwright/test';
import {DOUBLE_TAP_INTERVAL_MS} from '../../src/components/buttons/doubleTap';
import type {DevicePermission, PermissionStatus} from '../../src/platform';
import {OUT_OF_VIEW_TIMEOUT_MS} from '../../src/scanning/readDeduplicator';

const RESCAN_DELAY_MS = OUT_OF_VIEW_TIMEOUT_MS + 100;

declare global {
  var lastClickTime: number | undefined;
}

/** Required by `Phone.pressButton`. Call it before the page loads. */
export async function recordClickTimes(page: Page): Promise<void> {
  await page.addInitScript(
    "document.addEventListener('click', event => (window.lastClickTime = event.timeStamp), true)",
  );
}

/** One browser context that runs the app. `page.evaluate` reaches the fakes as `previewPlatform`. */
export class Phone {
  readonly page: Page;
  private readonly scanTimesByCode = new Map<string, number>();

  constructor(page: Page) {
    this.page = page;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name: string | RegExp): Locator {
    const options = {name, exact: true};
    return this.page.getByRole('textbox', options).or(this.page.getByRole('searchbox', options));
  }

  /** Unlike `page.getByText`, ignores the screens that stay mounted behind the current one. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, {exact: true}).and(exposedElements).filter({visible: true});
  }

  /** Waits until the next press cannot be the second tap of a double tap, which controls ignore. */
  private async waitForDoubleTapInterval(): Promise<void> {
    await this.page.waitForFunction(
      intervalMs => performance.now() - (globalThis.lastClickTime ?? 0) > intervalMs,
      DOUBLE_TAP_INTERVAL_MS,
    );
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.waitForDoubleTapInterval();
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.waitForDoubleTapInterval();
    await this.page.getByRole('tab', {name}).click();
  }

  async openDrawerItem(name: string): Promise<void> {
    await this.pressButton('Open menu');
    await this.pressButton(name);
  }

  async selectOption(name: string | RegExp, {exact = false} = {}): Promise<void> {
    await this.page.getByRole('radio', {name, exact}).click();
  }

  /** Shows `code` to the camera once, so that it counts as one scan. */
  async scanCode(code: string): Promise<void> {
    await this.page.waitForFunction(() => previewPlatform.camera.getMountedCount() > 0);
    const rescanTime = (this.scanTimesByCode.get(code) ?? 0) + RESCAN_DELAY_MS;
    await this.page.waitForTimeout(Math.max(0, rescanTime - Date.now()));
    await this.page.evaluate(value => previewPlatform.camera.showOnce(value), code);
    this.scanTimesByCode.set(code, Date.now());
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(value => previewPlatform.network.setConnected(value), isOnline);
  }

  async setPermission(permission: DevicePermission, status: PermissionStatus): Promise<void> {
    const parameters = [permission, status] as const;
    await this.page.evaluate(
      values => previewPlatform.permissions.setStatus(...values),
      parameters,
    );
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(value => previewPlatform.links.receiveUrl(value), url);
  }

  /** Presses `trigger`, and answers the file or image picker that it opens. */
  async pickFile(trigger: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(file);
  }

  /** Presses `trigger`, and answers the date picker that it opens with a YYYY-MM-DD date. */
  async pickDate(trigger: Locator, date: string): Promise<void> {
    await trigger.click();
    await this.page.getByLabel('Calendar day').fill(date);
    await this.pressButton('OK');
  }

  /** Keeps the storage, the network setting and the permissions. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Waits until the sync badge reports a connection and an empty queue. */
  async waitUntilOnline(): Promise<void> {
    await this.waitForText('Online');
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text).first()).toBeVisible();
  }
}
