import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver, type AppDriver } from './appDriver';

interface Fixtures {
  app: AppDriver;
  /** Fails the test on an uncaught page error, or on a request to any host but the preview's. */
  pageGuard: void;
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provide, testInfo) => {
    await provide(await createAppDriver(page, testInfo.project.outputDir));
  },
  pageGuard: [
    async ({ context, baseURL }, provide) => {
      const violations: string[] = [];
      context.on('weberror', webError => {
        const { stack, message } = webError.error();
        violations.push(`Page error: ${stack || message}`);
      });
      await context.route(
        url => url.origin !== baseURL,
        route => {
          violations.push(`Request to another host: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
