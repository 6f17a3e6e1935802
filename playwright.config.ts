import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';
import { previewOutputDirectory } from './scripts/previewSettings';

const host = '127.0.0.1';
const port = process.env.PREVIEW_PORT ?? '8083';
const baseURL = `http://${host}:${port}`;

/** A phone-sized Chromium and the production preview. The other Playwright configs extend it. */
export const previewConfig = {
  // Runs on different ports do not delete each other's results.
  outputDir: `${__dirname}/test-results/${port}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run build:preview && npx sirv "${previewOutputDirectory}" --single --quiet`,
    cwd: __dirname,
    env: { HOST: host, PORT: port },
    url: baseURL,
    // Includes a build with an empty Metro cache.
    timeout: 600_000,
  },
} satisfies PlaywrightTestConfig;

export default defineConfig({
  ...previewConfig,
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  fullyParallel: true,
});
