import { openConsole } from '../support/reviewer.js';
import { expect, test } from './support/fixtures.js';

test.use({ sandboxOptions: { now: '2027-03-07T01:00:00Z' } });

test('On a Sunday, the control page opens the market, and the console shows a link that it takes down', async ({
  page,
  brolga,
}) => {
  const investor = await brolga.investor({ cash: { USD: '5000' } });
  const { id, status } = await investor.order({ symbol: 'AAPL', qty: '2' });
  expect(status).toBe('submitted');

  await page.goto('/sandbox');
  await page.getByRole('button', { name: 'Jump to next US open' }).click();
  await expect(page.getByText('The clock has moved')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Buy 2 AAPL' }).first()).toContainText('2 filled');
  expect((await investor.get(`/orders/${id}`)).body.status).toBe('filled');

  const down = page.getByRole('group', { name: 'Brokers' }).getByRole('button', { name: 'Down' });
  await down.click();
  await expect(down).toHaveAttribute('aria-pressed', 'true');
  await openConsole(page, brolga, '/links');
  const link = page.getByRole('group', { name: 'US broker' });
  await expect(link.getByText('Down', { exact: true })).toBeVisible();
  await brolga.setFaults({ broker: null });
  await expect(link.getByText('Up', { exact: true })).toBeVisible();
});
