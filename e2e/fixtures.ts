import { test as base, expect } from '@playwright/test';
import { AppPage } from './AppPage';

/** Provides `app`, and fails any test during which the page logs an error. */
export const test = base.extend<{ app: AppPage }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(new AppPage(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
