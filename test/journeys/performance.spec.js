import { DAY_MS } from '#core/calendar/dates';
import { DESKTOP, expect, test } from './support/fixtures.js';
import { figure } from './support/ticket.js';

test.use({ sandboxOptions: { now: '2027-03-02T16:00:00Z' }, viewport: DESKTOP });

test('the Overview explains a gain, compares it with a fund and keeps a sold holding', async ({
  page,
  brolga,
  signIn,
}) => {
  await brolga.pin('AUDUSD', '0.8');
  await brolga.pin('VOO', '500');
  await brolga.pin('VAS.AX', '100');
  const investor = await brolga.investor({ cash: { USD: '5000' } });
  await investor.order({ symbol: 'VOO', qty: '10', limit_price: '500' });
  await brolga.setClock(brolga.ctx.clock.now().getTime() + DAY_MS);
  await brolga.pin('AUDUSD', '0.5');
  await brolga.pin('VOO', '550');

  await signIn('/portfolio', investor);
  await expect(figure(page, 'Price')).toContainText('+1,000.00');
  await expect(figure(page, 'Currency')).toContainText('+3,750.00');
  await expect(figure(page, 'Total gain')).toContainText('+4,750.00');
  await expect(figure(page, 'Time-weighted return')).toHaveText(/\+76\.00%$/);

  const chart = page.getByRole('slider', { name: 'Value against net deposits' });
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', '3 Mar 2027, Value AUD 6,250.00, Net deposits AUD 6,250.00');
  await chart.hover({ position: { x: (await chart.boundingBox()).width - 60, y: 50 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /^4 Mar 2027, Value AUD 11,000\.00/);

  await page.getByRole('button', { name: 'Choose a fund' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('VAS');
  await page.getByRole('dialog').getByRole('button', { name: /^VAS / }).click();
  await expect(figure(page, 'Benchmark')).toContainText('You are AUD 4,750.00 ahead of VAS.');

  await investor.order({ symbol: 'VOO', side: 'sell', qty: '10' });
  await page.reload();
  await expect(figure(page, 'Benchmark')).toContainText('ahead of VAS');
  await page.getByRole('button', { name: /^VOO Sold/ }).click();
  await expect(page).toHaveURL(/holdings\/VOO/);
  await expect(figure(page, 'Price')).toContainText('+1,000.00');
  await expect(figure(page, 'Value now')).toContainText('0.00');
});
