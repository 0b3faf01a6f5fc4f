import { accepted } from '../support/sandbox.js';
import { approveWithPassword, expect, test } from './support/fixtures.js';
import { choose, confirmButton, orderStatus, shownText, sizeField } from './support/ticket.js';

const CALL = 'AAPL270319C00200000';

test('"Pay in AUD" outlasts the chart and GTC, and a choice that gives way is named', async ({ page, signIn }) => {
  const inAud = page.getByRole('radio', { name: 'AUD' });
  await signIn('/trade/VOO');
  await inAud.click();
  await page.getByRole('radio', { name: 'Amount' }).click();
  await sizeField(page).fill('500');
  await page.getByRole('button', { name: 'Chart and details' }).click();
  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await expect(sizeField(page)).toHaveValue('500');
  await expect(inAud).toBeChecked();

  await choose(page, 'Order type', 'Limit');
  await expect(shownText(page, 'This order cannot be by amount')).toBeVisible();
  await sizeField(page).fill('1');
  await choose(page, 'Time in force', 'GTC');
  await expect(inAud).toBeChecked();
  await expect(shownText(page, 'A GTC order cannot be paid in AUD')).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();

  await choose(page, 'Order type', 'Market');
  await expect(shownText(page, 'the time in force has changed to Day')).toBeVisible();
  await expect(confirmButton(page)).toBeEnabled();
});

test('a paper ticket has its disclosure accepted, and Trade forgets a contract that has gone', async ({
  page,
  brolga,
  signIn,
}) => {
  await brolga.pin(CALL, '2');
  const investor = await brolga.investor({ cash: { AUD: '100' } });
  const paper = accepted(await investor.post('/paper'));
  await signIn(`/trade/${CALL}?account=${paper.id}`, investor);
  await sizeField(page).fill('1');
  await confirmButton(page).click();
  await page.getByRole('button', { name: 'Read the disclosure' }).click();
  await page.getByRole('document', { name: /options/i }).press('End');
  await page.getByRole('button', { name: 'I have read and accept' }).click();
  await expect(shownText(page, 'Confirm again to place the order')).toBeVisible();
  await confirmButton(page).click();
  await approveWithPassword(page, investor);
  await expect(orderStatus(page)).toContainText('Filled');

  await page.goto('/trade');
  await expect(sizeField(page)).toHaveAccessibleName('Contracts');
  const rules = accepted(await investor.get('/trading-rules'));
  await page.route('**/v1/trading-rules', route => route.fulfill({ json: { ...rules, now: '2027-03-19T20:00:00Z' } }));
  await page.goto('/trade');
  await expect(sizeField(page)).toHaveAccessibleName('Quantity (units)');
});
