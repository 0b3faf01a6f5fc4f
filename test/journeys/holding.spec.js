import { approveWithPassword, expect, test } from './support/fixtures.js';
import { confirmButton, figure, orderStatus, shownText, sizeField } from './support/ticket.js';

test.use({ sandboxOptions: { now: '2026-02-02T01:00:00Z' } });

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

test("a share's income and parcels show before its sale, and its history after", async ({ page, brolga, signIn }) => {
  const investor = await brolga.investor({ cash: { AUD: '10000' } });
  await brolga.pin('BHP.AX', '40');
  await investor.order({ symbol: 'BHP.AX', qty: '100' });
  await brolga.setClock('2027-01-14T01:00:00Z');
  await brolga.pin('BHP.AX', '50');
  const dividend = {
    symbol: 'BHP.AX',
    amount: '0.70',
    ex_date: '2027-01-14',
    pay_date: '2027-01-28',
    franked_pct: '100',
  };
  await brolga.ctx.operations.run('dividend', dividend, { actor: 'test' });
  await brolga.settle();

  await signIn('/portfolio?tab=income', investor);
  await expect(figure(page, 'Next 12 months')).toContainText('Estimate');
  await button(page, /^BHP.*Entitled/).click();
  const sheet = page.getByRole('dialog', { name: 'BHP dividend' });
  await expect(figure(sheet, 'Pay date')).toContainText('28 Jan 2027');
  await expect(figure(sheet, 'Before tax')).toContainText('AUD 70.00');
  await expect(figure(sheet, 'Franking credit')).toContainText('AUD 30.00');
  await button(sheet, 'Open this holding').click();

  await tab(page, 'Parcels').click();
  await expect(shownText(page, 'Discount in 20 days, on 3 Feb 2027')).toBeVisible();
  await expect(figure(page, 'Unrealised (AUD)')).toContainText('+998.80');
  await button(page, 'Sell').click();
  await sizeField(page).fill('100');
  await expect(figure(page, 'Estimated capital gain')).toContainText('AUD 997.30');
  await expect(figure(page, '100 bought 2 Feb 2026')).toContainText('Cost AUD 4,001.20 · Discount in 20 days');
  await confirmButton(page).click();
  await approveWithPassword(page, investor);
  await expect(orderStatus(page)).toContainText('Filled');

  await page.goto('/instruments/BHP.AX');
  await expect(figure(page, 'Ex 14 Jan 2027')).toContainText(/AUD 0.70.*100% franked/);
  await tab(page, 'My position').click();
  await button(page, 'Holding details and history').click();
  await expect(button(page, /^Sell 14 Jan 2027/)).toContainText('AUD 4,998.50');
  await tab(page, 'Parcels').click();
  await expect(figure(page, 'Realised (AUD)')).toContainText('+997.30');
});
