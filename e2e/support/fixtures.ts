import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

export { expect };

/** Every test also fails on a console error, an uncaught error or a request that leaves localhost. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page, context }, runTest) => {
    const problems: string[] = [];
    context.on('weberror', (error) => problems.push(`uncaught error: ${error.error().stack}`));
    context.on('console', (message) => {
      if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
    });
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') {
        problems.push(`external request: ${request.url()}`);
      }
    });
    await runTest(new PreviewApp(page));
    expect(problems).toEqual([]);
  },
});
