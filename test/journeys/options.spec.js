import { approveWithPassword, expect, test } from './support/fixtures.js';
import { confirmButton, figure, orderStatus, sizeField } from './support/ticket.js';

const CALL = 'AAPL270319C00200000';
const CHAIN = '/options/AAPL?expiry=2027-03-19';

const contract = page => page.getByRole('button', { name: 'AAPL 19 Mar 2027 200 Call. Bid 2.00' });

test.beforeEach(async ({ brolga }) => {
  for (const [symbol, price] of Object.entries({ AAPL: '200', [CALL]: '2', AUDUSD: '0.65' }))
    await brolga.pin(symbol, price);
});

test('Acceptance check 2: three calls cost USD 1.50 in brokerage', async ({ page, signIn }) => {
  await signIn(CHAIN, { cash: { USD: '5000' }, options: true });
  await expect(contract(page)).toBeInViewport();
  await contract(page).click();
  await sizeField(page).fill('3');
  await expect(figure(page, 'Brokerage')).toContainText('USD 1.50');
  await expect(figure(page, 'Estimated total')).toContainText('USD 601.63');
  await expect(figure(page, 'Break-even')).toContainText('202.01');
  await expect(page.getByRole('slider', { name: /^Profit or loss at expiry/ })).toBeVisible();
});

test('Acceptance check 4: the options disclosure comes before the chain', async ({ page, signIn }) => {
  await signIn(CHAIN, { cash: { USD: '5000' } });
  const accept = page.getByRole('button', { name: 'I have read and accept' });
  await expect(accept).toBeDisabled();
  await expect(contract(page)).toHaveCount(0);
  await page.getByRole('document', { name: /options/i }).press('End');
  await accept.click();

  await contract(page).click();
  await page.getByRole('button', { name: 'Turn on options' }).click();
  await page.getByRole('switch', { name: 'Individual' }).click();
  await expect(page.getByRole('switch', { name: 'Individual' })).toBeChecked();
  await page.getByRole('button', { name: 'Done' }).click();
  await sizeField(page).fill('1');
  await expect(confirmButton(page)).toBeEnabled();
});

test('Acceptance check 7: a paper option lowers the paper balance and not the real total', async ({ page, signIn }) => {
  const investor = await signIn('/', { cash: { AUD: '1000' }, options: true });
  await expect(figure(page, 'Total value')).toContainText('1,000.00');
  await page.getByRole('button', { name: 'Paper', exact: true }).click();
  await expect(figure(page, 'Paper balance')).toContainText('USD 100,000.00');

  await page.getByRole('button', { name: 'Options', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^AAPL/ }).click();
  await page.getByRole('radio', { name: '19 Mar 2027' }).click();
  await contract(page).click();
  await sizeField(page).fill('1');
  await page.getByRole('button', { name: 'Confirm PAPER buy' }).click();
  await approveWithPassword(page, investor);
  await expect(orderStatus(page)).toContainText('Filled');

  await page.goto('/');
  await expect(figure(page, 'Total value')).toContainText('1,000.00');
  await page.getByRole('button', { name: 'Paper', exact: true }).click();
  await expect(figure(page, 'Paper balance')).toContainText('USD 99,799.45');
  await page.getByRole('button', { name: 'Reset' }).click();
  await page.getByRole('button', { name: 'Reset paper account' }).click();
  await expect(figure(page, 'Paper balance')).toContainText('USD 100,000.00');
});
