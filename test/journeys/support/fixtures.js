import { test as base, expect } from '@playwright/test';
import { startTestSandbox } from '../../support/sandbox.js';
import { signInAs } from './signIn.js';

export { expect };
export { DESKTOP, PHONE } from './chromium.js';

export const test = base.extend({
  /** For `startTestSandbox`, for a whole file. */
  sandboxOptions: [{}, { option: true }],

  /** Each file has a sandbox to itself, since chance decides which files a worker takes. */
  sandboxOf: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      let current;
      await provide(async (file, options) => {
        if (current?.file === file) return current.brolga;
        await current?.brolga.close();
        current = { file, brolga: await startTestSandbox(options) };
        return current.brolga;
      });
      await current?.brolga.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  brolga: [
    async ({ sandboxOf, sandboxOptions }, provide, { file }) => provide(await sandboxOf(file, sandboxOptions)),
    { timeout: 120_000 },
  ],

  baseURL: ({ brolga }, provide) => provide(brolga.url),

  /** A journey fails if a page throws, a screen crashes or the content security policy blocks something. */
  async context({ context }, provide) {
    const errors = [];
    context.on('weberror', failure => errors.push(failure.error().stack));
    context.on('console', message => {
      const isFault = message.type() === 'error' && /^\w*Error\b|Content Security Policy/.test(message.text());
      if (isFault) errors.push(message.text());
    });
    await provide(context);
    expect(errors, 'errors in the page').toEqual([]);
  },

  /** `signIn(path, request)` opens the app as a fresh investor, or as one made earlier, and gives that investor. */
  signIn: ({ brolga, page }, provide) =>
    provide(async (path = '/', request = { cash: { AUD: '50000', USD: '50000' } }) => {
      const investor = request.password ? request : await brolga.investor(request);
      await signInAs(page, brolga.url, investor);
      await page.goto(path);
      return investor;
    }),
});

/** Answers the approval dialog of a browser that has no passkey. */
export async function approveWithPassword(page, { password }) {
  const field = page.getByRole('dialog').getByLabel('Password', { exact: true });
  await field.fill(password);
  await field.press('Enter');
}

/** Waits for the browser to store something. A page that is left sooner loses what it was still writing. */
export const whenStored = (page, pattern) =>
  expect.poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true }))).toMatch(pattern);
