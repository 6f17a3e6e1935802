import { test as baseTest, expect } from '@playwright/test';

/** Fails any test during which the page logs an error or makes a request beyond the preview. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, provideFixture) => {
    const violations = [];
    page.on('pageerror', (error) => violations.push(`Uncaught: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console: ${message.text()}`);
    });
    page.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL) && !url.startsWith('data:')) violations.push(`Request: ${url}`);
    });
    await provideFixture(page);
    expect(violations).toEqual([]);
  },
});

export { expect };
