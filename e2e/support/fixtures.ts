import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

export { expect };

/** Returns a list that grows with each console error, uncaught error and external request. */
function recordProblems(context: BrowserContext): string[] {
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
  return problems;
}

/** A test that uses an app also fails on a console error, an uncaught error or an external request. */
export const test = baseTest.extend<{ app: PreviewApp; secondApp: PreviewApp }>({
  app: async ({ page, context }, runTest) => {
    const problems = recordProblems(context);

    await runTest(new PreviewApp(page));

    expect(problems).toEqual([]);
  },

  /** Another phone, with storage of its own. */
  secondApp: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const problems = recordProblems(context);

    await runTest(new PreviewApp(await context.newPage()));

    await context.close();
    expect(problems).toEqual([]);
  },
});
