import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {openDemoShop} from '../../dev/demo/demoShop';
import {PHONE_SIZES, type LaunchOptions} from '../../dev/previewPlatform';
import type {Role} from '../../src/domain';
import {createTestBusiness, services, test, type Fixtures} from './fixtures';
import type {Phone} from './phone';
import {TestBusiness} from './testBusiness';

const FONT_SCALE = Number(process.env.FONT_SCALE) || undefined;
const OUTPUT_DIRECTORY = path.join(
  __dirname,
  '../../screenshots',
  FONT_SCALE ? `font-scale-${FONT_SCALE}` : '',
);
const TRANSITION_DURATION_MS = 500;

export interface SceneContext extends Pick<
  Fixtures,
  'business' | 'consoleMonitor' | 'launchPhone'
> {
  phone: Phone;
}

export interface Scene {
  /** In kebab case; it names the image files. */
  name: string;
  /** Signed out when absent. */
  role?: Role;
  /** Scenes share the `demo` shop, which is the default. Each `empty` business is new. */
  data?: 'demo' | 'empty';
  launchOptions?: LaunchOptions;
  /** Navigates from the first screen, and waits until the state to capture is visible. */
  steps(context: SceneContext): Promise<void>;
}

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  for (const size of Object.values(PHONE_SIZES)) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({path: `${pathPrefix}.${size.width}.${colorScheme}.png`});
    }
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function openBusiness({role, data = role ? 'demo' : 'empty'}: Scene): Promise<TestBusiness> {
  if (data === 'empty') {
    return createTestBusiness();
  }
  return new TestBusiness(services, await openDemoShop(services, test.info().parallelIndex));
}

/** Builds a scene for the Admin of a new business. */
export function buildAdminScene(name: string, steps: Scene['steps']): Scene {
  return {name, role: 'admin', data: 'empty', steps};
}

/** Declares a test for each scene, which checks its accessibility and writes four images. */
export function defineScenes(area: string, scenes: Scene[]): void {
  for (const scene of scenes) {
    test(`${area}/${scene.name}`, async ({consoleMonitor, launchPhone}) => {
      const business = await openBusiness(scene);
      const account = scene.role && (await business.getMember(scene.role));
      const phone = await launchPhone({fontScale: FONT_SCALE, ...scene.launchOptions, account});
      if (account) {
        await phone.waitUntilOnline();
      }

      await scene.steps({phone, business, consoleMonitor, launchPhone});
      await captureVariants(phone.page, path.join(OUTPUT_DIRECTORY, area, scene.name));

      expect(await listSeriousViolations(phone.page), 'accessibility violations').toEqual([]);
    });
  }
}
