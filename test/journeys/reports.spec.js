import { DESKTOP, expect, test } from './support/fixtures.js';

// Half an hour into 1 July in Sydney, while it is still 30 June in Perth and New York.
test.use({ sandboxOptions: { now: '2027-06-30T14:30:00Z' } });

test('a refused valuation date shows no figures and downloads nothing', async ({ page, signIn }) => {
  await signIn('/reports?tab=valuation', { cash: { AUD: '1234' } });
  const date = page.getByLabel('At the end of this day in Sydney');
  const download = page.getByRole('button', { name: /PDF/ });
  for (const refused of ['2027-07-02', '']) {
    await date.fill('2027-07-01');
    await expect(page.getByText('1,234.00').filter({ visible: true }).first()).toBeVisible();
    await expect(download).toBeEnabled();
    await date.fill(refused);
    await expect(page.getByText('No valuation for this date')).toBeVisible();
    await expect(page.getByText('1,234.00').filter({ visible: true })).toHaveCount(0);
    await expect(download).toBeDisabled();
  }
});

for (const timezoneId of ['Australia/Perth', 'America/New_York']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId, viewport: DESKTOP });

    test("a trade shows Sydney's date, and says so", async ({ page, signIn }) => {
      const investor = await signIn('/', { crypto: true, cash: { USD: '1000' } });
      const order = await investor.order({ symbol: 'BTC-USD', notional: '100' });
      for (const path of [`/orders/${order.id}`, '/orders?tab=filled', '/portfolio?tab=activity', '/notifications']) {
        await page.goto(path);
        const time = page
          .getByText(/1 Jul.*00:3\d AEST/)
          .filter({ visible: true })
          .first();
        await expect(time).toBeVisible();
        expect((await time.boundingBox()).height, 'one line').toBeLessThan(24);
        await expect(page.getByText('30 Jun')).toHaveCount(0);
      }
    });
  });
}
