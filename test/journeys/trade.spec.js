import fs from 'node:fs';
import { approveWithPassword, DESKTOP, expect, test } from './support/fixtures.js';
import { choose, confirmButton, figure, orderStatus, shownText, sizeField } from './support/ticket.js';

const SUBMIT = '**/v1/orders/*/submit';

const ordersOf = async investor => (await investor.get(`/accounts/${investor.account_id}/orders`)).body.items;

test.beforeEach(async ({ brolga }) => {
  await brolga.pin('VOO', '500');
  await brolga.pin('AUDUSD', '0.65');
});

test('find VOO, watch it move, buy it, and cash, Portfolio and Activity agree', async ({ page, brolga, signIn }) => {
  const investor = await signIn('/', { cash: { AUD: '5000' } });
  await page.getByRole('button', { name: 'Search shares' }).click();
  await page.getByRole('searchbox').fill('voo');
  await page.getByRole('button', { name: /^VOO / }).first().click();
  await expect(figure(page, 'Last price')).toContainText('500.00');
  await brolga.pin('VOO', '501');
  await expect(figure(page, 'Last price')).toContainText('501.00');
  await brolga.pin('VOO', '500');

  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await sizeField(page).fill('2');
  await confirmButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('Buy 2 VOO for at most AUD 1,592.85');
  await approveWithPassword(page, investor);

  await expect(orderStatus(page)).toContainText('Filled');
  await expect(figure(page, 'Held')).toContainText('AUD 0.00');
  await expect(figure(page, 'Spent')).toContainText('AUD 1,546.15');
  await expect(figure(page, 'Released')).toContainText('AUD 46.70');
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    /Approved.*Sent.*Bought 2 VOO at 500.00.*Filled/s,
  );

  await page.getByRole('button', { name: 'View portfolio' }).click();
  await expect(figure(page, 'AUD cash')).toContainText('3,453.85');
  await expect(page.getByRole('button', { name: /^VOO 2 held/ })).toContainText('1,000.00 USD');
  await expect(figure(page, 'Total value')).toContainText('4,992.31');

  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByRole('button', { name: /−1,546.15/ })).toContainText('AUD 3,453.85');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  expect(fs.readFileSync(await (await download).path(), 'utf8')).toContain('3453.85');
});

test('Acceptance check 3: an ETF has no brokerage, and FX and regulatory fees are listed separately', async ({
  page,
  signIn,
}) => {
  await signIn('/trade/VOO', { cash: { AUD: '5000' } });
  await expect(page.getByRole('radio', { name: 'AUD' })).toBeChecked();
  await sizeField(page).fill('2');
  await expect(figure(page, 'Brokerage')).toContainText('USD 0.00');
  await expect(figure(page, 'FX fee (0.50%)')).toContainText('USD 5.00');
  await expect(figure(page, /^Regulatory fees/)).toContainText('USD 0.00');
  await expect(figure(page, 'Estimated total')).toContainText('AUD 1,546.15');
});

test('the ticket reads typed numbers, says why Confirm is off, and Max and Sell all are accepted', async ({
  page,
  signIn,
}) => {
  const investor = await signIn('/trade/VOO', { cash: { USD: '1234.56' } });
  await sizeField(page).fill('1,5');
  await expect(shownText(page, 'Did you mean 1.5?')).toBeVisible();
  await sizeField(page).fill('3');
  await expect(shownText(page, 'Not enough cash')).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();
  await page.getByRole('radio', { name: 'Amount' }).click();
  await sizeField(page).fill(' $1,000.50 ');
  await expect(figure(page, 'The most it can cost')).toContainText('USD 1,000.50');

  await page.getByRole('radio', { name: 'Quantity' }).click();
  await expect(sizeField(page)).toHaveValue('');
  await page.getByRole('button', { name: 'Max' }).click();
  await confirmButton(page).click();
  await approveWithPassword(page, investor);
  await expect(orderStatus(page)).toContainText('Filled');

  await page.getByRole('button', { name: 'New order' }).click();
  await page.getByRole('radio', { name: 'Sell' }).click();
  await expect(figure(page, 'You hold')).toContainText('2.45');
  await page.getByRole('button', { name: 'Sell all' }).click();
  await confirmButton(page).click();
  await approveWithPassword(page, investor);
  await expect(figure(page, 'Total received')).toBeVisible();
  expect((await investor.get(`/accounts/${investor.account_id}/positions`)).body.items).toEqual([]);
});

test('an abandoned approval sends nothing, and a double tap with a lost reply is one order', async ({
  page,
  signIn,
}) => {
  const investor = await signIn('/trade/VOO');
  await sizeField(page).fill('1');
  await confirmButton(page).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(sizeField(page)).toHaveValue('1');
  expect(await ordersOf(investor)).toEqual([]);

  await page.route(SUBMIT, async route => {
    await route.fetch();
    await route.abort();
  });
  await expect(confirmButton(page)).toBeEnabled();
  await confirmButton(page).evaluate(button => [1, 2].forEach(() => button.click()));
  await approveWithPassword(page, investor);
  await expect(orderStatus(page)).toContainText('Filled');
  expect(await ordersOf(investor)).toHaveLength(1);
});

test('an app killed after Confirm finds its order by itself', async ({ page, context, signIn }) => {
  const investor = await signIn('/trade/VOO');
  const arrived = new Promise(resolve => page.route(SUBMIT, route => route.fetch().then(resolve)));
  await sizeField(page).fill('1');
  await confirmButton(page).click();
  await approveWithPassword(page, investor);
  await arrived;
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(orderStatus(reopened)).toContainText('Filled');
  expect(await ordersOf(investor)).toHaveLength(1);
});

test('an order that never arrived can be sent again, and is placed once', async ({ page, signIn }) => {
  const investor = await signIn('/trade/VOO');
  await page.route(SUBMIT, route => route.abort(), { times: 1 });
  await sizeField(page).fill('1');
  await confirmButton(page).click();
  await approveWithPassword(page, investor);
  await page.getByRole('button', { name: 'Send it again' }).click();
  await approveWithPassword(page, investor);
  await expect(orderStatus(page)).toContainText('Filled');
  expect(await ordersOf(investor)).toHaveLength(1);
});

test('a cancel that a fill beats says so, and the costs show what was covered', async ({ page, brolga, signIn }) => {
  const investor = await brolga.investor({ cash: { AUD: '5000' } });
  const order = await investor.order({ symbol: 'VOO', qty: '2', limit_price: '490', pay_currency: 'AUD' });
  await signIn(`/orders/${order.id}`, investor);
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await brolga.pin('AUDUSD', '0.60');
  await brolga.pin('VOO', '490');
  await expect(figure(page, /^Covered by us/)).toContainText('111.11');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(shownText(page, 'Too late to cancel')).toBeVisible();
});

test.describe('on desktop', () => {
  test.use({ viewport: DESKTOP });

  test('a large limit order warns, is changed with one approval, and is cancelled', async ({ page, signIn }) => {
    const investor = await signIn('/trade/VOO', { cash: { USD: '60000' } });
    const limit = page.getByRole('textbox', { name: 'Limit price' });
    await choose(page, 'Order type', 'Limit');
    await limit.fill('450');
    await sizeField(page).fill('120');
    await sizeField(page).press('Enter');
    await expect(page.getByRole('dialog')).toContainText('This is a large order');
    await page.getByRole('button', { name: 'I understand' }).click();
    await approveWithPassword(page, investor);
    await expect(orderStatus(page)).toContainText('Waiting for a seller at or below 450.00');

    await page.getByRole('button', { name: 'Change order' }).click();
    await expect(page.getByRole('button', { name: 'Confirm change' })).toBeVisible();
    await limit.fill('460');
    await sizeField(page).fill('100');
    await confirmButton(page).click();
    await approveWithPassword(page, investor);
    await expect(orderStatus(page)).toContainText('at or below 460.00');
    await expect(figure(page, 'Held')).toContainText('USD 46,000.00');

    await page.getByRole('button', { name: 'Cancel order' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
    await expect(orderStatus(page)).toContainText('You cancelled it');
    await expect(figure(page, 'Released')).toContainText('USD 46,000.00');
    expect(await ordersOf(investor)).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
  });
});
