import { defineConfig } from '@playwright/test';

import { previewConfig } from '../../playwright.config';

const viewports = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig({
  ...previewConfig,
  testDir: '.',
  fullyParallel: true,
  projects: Object.entries(viewports).flatMap(([device, viewport]) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${device}-${colorScheme}`,
      use: { viewport, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
