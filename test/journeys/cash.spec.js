import fs from 'node:fs';
import { DAY_MS } from '#core/calendar/dates';
import { openConsole } from '../support/reviewer.js';
import { approveWithPassword, DESKTOP, expect, test, whenStored } from './support/fixtures.js';
import { confirmButton, figure, orderStatus, shownText, sizeField } from './support/ticket.js';

// Tuesday 9 March 2027, 10:00 in New York.
test.use({ sandboxOptions: { now: '2027-03-09T15:00:00Z' } });

const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Presses a console button, then the same one in the dialog that it opens. */
async function decide(desk, name) {
  await button(desk, name).click();
  await button(desk.getByRole('dialog'), name).click();
  await expect(desk.getByRole('dialog')).toBeHidden();
}

test('deposit, convert, trade, withdraw everything and delete', async ({ page, context, brolga, signIn }) => {
  test.slow();
  await brolga.pin('AUDUSD', '0.65');
  await brolga.pin('VOO', '500');
  const investor = await signIn('/', {});
  const desk = await context.newPage();
  await desk.setViewportSize(DESKTOP);
  const reviewer = await openConsole(desk, brolga, '/cash');

  await test.step('deposit by bank', async () => {
    await button(page, 'Deposit').click();
    const [reference] = (await figure(page, 'Reference').innerText()).match(/BRG\d+/);
    const buffer = Buffer.from(
      `09/03/2027,"+900.00","Fast Transfer ${reference}","+900.00"\r\n09/03/2027,"+100.00","S SAMPLE","+1,000.00"`,
    );
    await desk
      .locator('input[type=file]')
      .last()
      .setInputFiles({ name: 'statement.csv', mimeType: 'text/csv', buffer });
    await button(desk, 'Credit deposits').click();
    await expect(desk.getByText('1 deposit credited, AUD 900.00')).toBeVisible();
    await button(desk, 'Credit').click();
    await desk.getByLabel('Deposit reference or account id').fill(reference);
    await button(desk, 'Find account').click();
    await expect(desk.getByText('To the Individual account of Sam Sample')).toBeVisible();
    await button(desk, 'Credit AUD 100.00').click();
    await expect(desk.getByText('No deposits need a decision')).toBeVisible();
  });

  await test.step('convert and trade', async () => {
    await page.goto('/cash/convert');
    await page.getByLabel('Amount').fill('800');
    await expect(figure(page, 'You receive')).toContainText('USD 517.40');
    await button(page, 'Convert').click();
    await button(page, 'Confirm').click();
    await expect(figure(page, 'You received')).toContainText('USD 517.40');

    await page.goto('/trade/VOO');
    // The stored copy may be from before the conversion, and the first touch settles which currency pays.
    await expect(shownText(page, 'USD 517.40')).toBeVisible();
    await sizeField(page).fill('1');
    await confirmButton(page).click();
    await approveWithPassword(page, investor);
    await expect(orderStatus(page)).toContainText('Filled');
    await investor.order({ symbol: 'VOO', side: 'sell', qty: '1' });
    await brolga.setClock(brolga.ctx.clock.now().getTime() + DAY_MS);

    await page.goto('/cash/convert');
    await page.getByRole('radio', { name: 'USD to AUD' }).click();
    await button(page, 'Everything').click();
    await expect(figure(page, 'You receive')).toContainText('AUD 791.96');
    await button(page, 'Convert').click();
    await button(page, 'Confirm').click();
    await button(page, 'View cash').click();
    await expect(figure(page, 'AUD available')).toContainText('991.96');
  });

  await test.step('withdraw to a verified bank account', async () => {
    await button(page, 'Withdraw').click();
    await button(page, 'Add a bank account').click();
    await page.getByLabel('BSB').fill('062-692');
    await page.getByLabel('Account number').fill('4321 4321');
    await button(page, 'Add bank account').click();
    await approveWithPassword(page, investor);
    await expect(shownText(page, 'We are verifying your bank account')).toBeVisible();
    await desk.getByRole('tab', { name: 'Bank accounts' }).click();
    await decide(desk, 'Verify');

    await button(page, 'Everything').click();
    await button(page, 'Withdraw').click();
    await approveWithPassword(page, investor);
    await expect(button(page, 'Cancel transfer')).toBeVisible();
    await desk.getByRole('tab', { name: 'Withdrawals' }).click();
    await decide(desk, 'Make AUD batch');
    const [download] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Download ABA file').click()]);
    expect(fs.readFileSync(await download.path(), 'ascii')).toContain('1062-692 43214321 500000099196Sam Sample');
    await decide(desk, 'Mark all done');
    await expect(figure(page, 'Completed')).toBeVisible();
  });

  await test.step('delete', async () => {
    await page.goto('/settings/deletion');
    await button(page, 'Request data deletion').click();
    await approveWithPassword(page, investor);
    await expect(shownText(page, 'You have asked us to delete your data')).toBeVisible();
    expect((await reviewer.run('complete-deletion', { user_id: investor.user_id })).status).toBe(200);
    const kept = await brolga.ctx.db.query(
      'SELECT DISTINCT number, narrative FROM bank_accounts JOIN bank_credits USING (account_id)',
    );
    expect(kept).toEqual([{ number: null, narrative: null }]);
  });
});

test('a card deposit is paid on the card page, and shows as done without a refresh', async ({
  page,
  context,
  signIn,
}) => {
  await signIn('/cash/deposit', {});
  await page.getByRole('tab', { name: 'Card' }).click();
  await page.getByLabel('Amount').fill('1,250.50');
  await button(page, 'Continue').click();
  const [cardPage] = await Promise.all([context.waitForEvent('page'), button(page, 'Pay by card').click()]);
  await expect(cardPage.getByRole('heading')).toHaveText('Pay AUD 1,250.50');
  await button(cardPage, 'Approve payment').click();
  await expect(cardPage).toHaveURL(page.url());
  await button(page, 'View cash').click();
  await expect(figure(page, 'AUD available')).toContainText('1,250.50');
});

test('Hide balances covers Convert, Withdraw, a transfer and the yield days', async ({ page, brolga, signIn }) => {
  const investor = await signIn('/', { cash: { AUD: '8000' } });
  const account = `/accounts/${investor.account_id}`;
  const make = async (path, body) =>
    (await investor.post(account + path, { ...body, approval: investor.approval })).body.id;
  const id = await make('/bank-accounts', {
    currency: 'AUD',
    holder_name: 'Sam',
    bank_code: '062692',
    number: '43214321',
  });
  await brolga.ctx.operations.run('verify-bank-account', { id }, { actor: 'test' });
  const transferId = await make('/conversions', { currency: 'AUD', amount: '3000' });
  await investor.patch(account, { yield_enabled: true });
  await brolga.setClock(brolga.ctx.clock.now().getTime() + DAY_MS);
  await button(page, 'Hide balances').click();
  await expect(button(page, 'Show balances')).toBeVisible();
  await whenStored(page, /hidesBalances\W+true/);

  for (const path of ['/cash/convert', '/cash/withdraw', `/transfers/${transferId}`, '/cash/yield']) {
    await page.goto(path);
    await expect(shownText(page, '••••••').first()).toBeVisible();
    await expect(shownText(page, /\d,\d{3}/)).toHaveCount(0);
    if (!/convert|withdraw/.test(path)) continue;
    await button(page, 'Everything').click();
    await expect(page.getByLabel('Amount')).toHaveValue('');
    await expect(shownText(page, /\d,\d{3}/)).toHaveCount(0);
  }
});
