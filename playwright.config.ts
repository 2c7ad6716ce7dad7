import {defineConfig} from '@playwright/test';
import {buildLocalUrl, E2E_PORTS} from './dev/node/addresses';
import {buildPhonePath, PHONE_SIZES} from './dev/previewPlatform';
import {findChromiumPath} from './e2e/support/chromium';

const previewUrl = buildLocalUrl(E2E_PORTS.preview);

export default defineConfig({
  testDir: 'e2e',
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.scenes.ts'},
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: previewUrl,
    viewport: PHONE_SIZES.regular,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromiumPath(), args: ['--disable-gpu']},
  },
  webServer: {
    command: 'node --import tsx e2e/support/startServices.mts',
    url: previewUrl + buildPhonePath(),
    stdout: 'pipe',
    timeout: 180_000,
  },
});
