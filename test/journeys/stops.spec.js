import { approveWithPassword, expect, PHONE, test } from './support/fixtures.js';
import { figure, shownText } from './support/ticket.js';

test.use({ viewport: PHONE });

test('a trailing stop is set from a holding, follows the high and sells', async ({ page, brolga, signIn }) => {
  await brolga.pin('NVDA', '170');
  const holder = await brolga.investor({ cash: { USD: '5000' } });
  await holder.order({ symbol: 'NVDA', qty: '10' });
  await signIn('/holdings/NVDA', holder);
  await shownText(page, 'Set a stop').click();
  await shownText(page, 'Trailing').click();
  await expect(figure(page, 'What will happen')).toContainText('to USD 161.50');
  const confirm = page.getByRole('button', { name: 'Set stop' });
  await expect(confirm).toBeInViewport();
  await confirm.click();
  await approveWithPassword(page, holder);
  const status = page.getByRole('status', { name: 'Stop status' });
  await expect(status).toContainText('Armed');

  await brolga.pin('NVDA', '180');
  await expect(shownText(page, 'to USD 171.00')).toBeVisible();
  await brolga.pin('NVDA', '171');
  await expect(status).toContainText('Sold 10 at USD 171.00');
});
