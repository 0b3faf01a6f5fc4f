import { DESKTOP, expect, test } from './support/fixtures.js';

/** A headless browser shows no notifications, so this stands in for the system's and keeps what it was given. */
const withNotifications = (page, permission) =>
  page.addInitScript(answer => {
    window.notified = [];
    window.Notification = class {
      static permission = answer;
      static requestPermission = async () => answer;
      constructor(title) {
        window.notified.push(Object.assign(this, { title }));
      }
      close() {}
    };
  }, permission);

test('Acceptance check 10: an alert armed at 100 above fires on a quote of 101, with a notification', async ({
  page,
  brolga,
  signIn,
}) => {
  await brolga.pin('AAPL', '99');
  await withNotifications(page, 'granted');
  await signIn('/instruments/AAPL');
  await page.getByRole('button', { name: 'Set a price alert' }).click();
  await page.getByLabel('Price level').fill('100');
  await page.getByRole('button', { name: 'Set alert' }).click();
  await expect(page.getByText('Alert set')).toBeVisible();

  await page.goto('/alerts');
  const row = page.getByRole('button', { name: /^AAPL.*Above USD 100\.00/ });
  await expect(row).toContainText('Armed');
  await brolga.pin('AAPL', '101');
  await expect(row).toContainText('Fired');
  await expect
    .poll(() => page.evaluate(() => window.notified.map(({ title }) => title)))
    .toEqual(['AAPL is at USD 101.00']);

  await page.evaluate(() => window.notified[0].onclick());
  await expect(page).toHaveURL(/instruments\/AAPL/);
});

test.describe('on desktop', () => {
  test.use({ viewport: DESKTOP });

  test('with notifications denied, alerts stay listed under a hint, and can be re-armed and deleted', async ({
    page,
    brolga,
    signIn,
  }) => {
    await brolga.pin('MSFT', '400');
    await withNotifications(page, 'denied');
    await signIn('/alerts');
    await page.getByRole('button', { name: 'New alert' }).click();
    await page.getByRole('dialog').getByRole('searchbox').fill('MSFT');
    await page.getByRole('button', { name: /^MSFT Microsoft/ }).click();
    await page.getByRole('button', { name: '−5%' }).click();
    await page.getByRole('button', { name: 'Set alert' }).click();

    const row = page.getByRole('button', { name: /^MSFT.*Below USD 380\.00/ });
    await expect(row).toContainText('5.00% away');
    await expect(page.getByText(/Notifications are off/)).toBeVisible();
    await brolga.pin('MSFT', '379');
    await expect(row).toContainText('Fired');

    await brolga.pin('MSFT', '400');
    await page.getByRole('button', { name: /^Re-arm MSFT/ }).click();
    await expect(row).toContainText('Armed');
    await page.getByRole('button', { name: /^Delete MSFT/ }).click();
    await expect(page.getByText('No price alerts')).toBeVisible();
  });
});
