import { DESKTOP, expect, test } from './support/fixtures.js';
import { openScreen } from './support/screens.js';

test.use({ viewport: DESKTOP, serviceWorkers: 'block' });

const QUIET_MS = 2000;

/** Gives the list of scripts that the page has asked for, and a function that waits until it stops growing. */
function watchScripts(page) {
  const scripts = [];
  page.on('request', request => request.url().endsWith('.js') && scripts.push(request.url()));
  async function settled() {
    for (let seen = -1; seen < scripts.length; await page.waitForTimeout(QUIET_MS)) seen = scripts.length;
  }
  return { scripts, settled };
}

const isOfReports = url => url.includes('/ReportsScreen-');

test("a screen's code is fetched before it is opened", async ({ page, signIn }) => {
  const { scripts } = watchScripts(page);
  await signIn('/settings');
  await expect.poll(() => scripts.some(isOfReports), { timeout: 60_000 }).toBe(true);
  await expect(page).toHaveURL('/settings');
});

test('with Data Saver it is fetched only when the screen is opened', async ({ page, signIn }) => {
  await page.addInitScript(() => Object.defineProperty(navigator.connection, 'saveData', { value: true }));
  const { scripts, settled } = watchScripts(page);
  await signIn('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await settled();
  expect(scripts.filter(isOfReports)).toEqual([]);

  await openScreen(page, '/reports');
  expect(scripts.filter(isOfReports)).toHaveLength(1);
});
