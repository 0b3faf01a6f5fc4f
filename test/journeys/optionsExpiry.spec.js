import { approveWithPassword, expect, test } from './support/fixtures.js';
import { confirmButton, orderStatus, sizeField } from './support/ticket.js';

const CALL = 'AAPL270305C00200000';

test.use({ sandboxOptions: { now: '2027-03-05T20:00:00Z' } });

test('a covered contract is sold in its last 30 minutes, and the exercise of another is declined', async ({
  brolga,
  page,
  signIn,
}) => {
  await brolga.pin('AAPL', '210');
  await brolga.pin(CALL, '10');
  const investor = await brolga.investor({ cash: { USD: '45000' }, options: true });
  await investor.order({ symbol: CALL, qty: '2' });
  await brolga.setClock('2027-03-05T20:35:00Z');
  const panel = page.getByRole('group', { name: 'AAPL 5 Mar 2027 200 Call' });

  await signIn('/portfolio?tab=positions', investor);
  await expect(panel).toContainText(/Set aside for it\s*USD 40,000.00/);
  await panel.getByRole('button', { name: 'Sell' }).click();
  await sizeField(page).fill('1');
  await confirmButton(page).click();
  await approveWithPassword(page, investor);
  await expect(orderStatus(page)).toContainText('Filled');

  await brolga.settle();
  await page.goto('/portfolio?tab=positions');
  await expect(panel).toContainText(/Set aside for it\s*USD 20,000.00/);
  await panel.getByRole('button', { name: 'Don’t exercise' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Don’t exercise' }).click();
  await approveWithPassword(page, investor);
  await expect(panel).toHaveCount(0);
});
