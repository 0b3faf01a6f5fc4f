import fs from 'node:fs';
import { openPack } from '../support/documents.js';
import { openConsole } from '../support/reviewer.js';
import { approveWithPassword, DESKTOP, expect, test } from './support/fixtures.js';
import { choose, confirmButton, figure, orderStatus, shownText, sizeField } from './support/ticket.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function downloadBy(page, name) {
  const download = page.waitForEvent('download');
  await button(page, name).first().click();
  return fs.readFileSync(await (await download).path());
}

test.beforeEach(async ({ brolga }) => {
  await brolga.pin('BTC-USD', '100000');
  await brolga.pin('AUDUSD', '0.65');
});

test('Acceptance check 1: a BTC buy of USD 1.50 cannot be confirmed', async ({ page, signIn }) => {
  await signIn('/trade/BTC-USD', { crypto: true, cash: { USD: '10' } });
  await sizeField(page).fill('1.50');
  await expect(shownText(page, 'Minimum USD 2').first()).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();
  await sizeField(page).fill('2');
  await expect(confirmButton(page)).toBeEnabled();
});

for (const [type, declared] of [
  ['smsf', 'solely to provide retirement benefits'],
  ['trust', 'The trust deed allows'],
  ['company', 'directors have authorised'],
]) {
  test(`${type}: from the declaration to the year-end pack`, async ({ page, signIn }) => {
    const investor = await signIn('/crypto', { account_type: type, cash: { USD: '1000' } });
    await button(page, 'Turn on crypto').click();
    await expect(button(page, 'I have read and accept')).toBeDisabled();
    await page.getByRole('document', { name: 'Crypto risk warning' }).press('End');
    await button(page, 'I have read and accept').click();

    await button(page, 'Declare and turn on crypto').click();
    await expect(shownText(page, 'only if this is true').first()).toBeVisible();
    for (const statement of await page.getByRole('checkbox').all()) await statement.click();
    await button(page, 'Declare and turn on crypto').click();

    await button(page, 'Buy').click();
    await button(page.getByRole('dialog'), /^BTC /).click();
    await sizeField(page).fill('100');
    await expect(figure(page, /^Spread \(0.30%\)/)).toContainText('USD 0.30');
    await confirmButton(page).click();
    await approveWithPassword(page, investor);
    await expect(orderStatus(page)).toContainText('Filled');

    await page.goto('/crypto');
    await expect(figure(page, 'Crypto value')).toContainText(/99.70 USD.*AUD 153.38/s);
    await button(page, /^Tax reports/).click();
    const pack = openPack(await downloadBy(page, 'Download pack (ZIP)'));
    expect(pack['transactions.csv']).toMatchObject([{ Type: 'Buy', Quantity: '0.000997', 'Total (AUD)': '153.85' }]);
    expect(JSON.stringify(pack['summary.csv'])).toContain(declared);
  });
}

test('a sale shows its gain and parcel first, and its confirmation afterwards', async ({ page, brolga, signIn }) => {
  const investor = await brolga.investor({ crypto: true, cash: { USD: '1000' } });
  await investor.order({ symbol: 'BTC-USD', notional: '100' });
  await brolga.pin('BTC-USD', '200000');
  await signIn('/trade/BTC-USD?side=sell', investor);
  await shownText(page, 'Sell all').click();
  await expect(figure(page, 'Estimated capital gain')).toContainText('AUD 152.00');
  await expect(figure(page, /^0.000997 bought/)).toContainText('Cost AUD 153.85');
  await confirmButton(page).click();
  await approveWithPassword(page, investor);

  await button(page, /^Trade confirmation/).click();
  await expect(figure(page, 'Confirmed by')).toContainText(brolga.ctx.settings.BROLGA_CRYPTO_PROVIDER_NAME);
  expect(String(await downloadBy(page, 'Download PDF'))).toMatch(/^%PDF/);
});

test("an accountant's link works until the holder revokes it", async ({ page, context, signIn }) => {
  const investor = await signIn('/reports/links', { account_type: 'smsf' });
  await page.getByLabel('Who is it for?').fill('Kim');
  await button(page, 'Create link').click();
  await approveWithPassword(page, investor);
  const url = await page.getByText('/shared-reports/').innerText();

  const accountant = await context.newPage();
  await accountant.goto(url);
  expect(openPack(await downloadBy(accountant, 'Year-end pack (ZIP)'))).toHaveProperty(['year-end-report.pdf']);

  await page.bringToFront();
  await button(page, 'Revoke').click();
  await button(page, 'Revoke link').click();
  await expect(page.getByText('/shared-reports/')).toBeHidden();
  await button(page, /^Kim Revoked/).click();
  await expect(page.getByRole('dialog', { name: 'Uses by Kim' })).toContainText('Year-end pack 2026–27 (ZIP)');
  expect((await accountant.reload()).status()).toBe(404);
});

test("a reviewer imports the provider's statement and sees what differs", async ({ page, brolga }) => {
  await page.setViewportSize(DESKTOP);
  await openConsole(page, brolga, '/reconciliations');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Upload statement').click();
  await (
    await chooser
  ).setFiles({ name: 'holdings.csv', mimeType: 'text/csv', buffer: Buffer.from('Coin,Quantity\nXTZ,4.5\n') });
  await choose(page, 'The statement lists', 'Holdings');
  await choose(page, 'From', 'Crypto provider');
  await button(page.getByRole('dialog'), 'Reconcile').click();
  await expect(page.getByRole('list', { name: 'Differences' })).toContainText('XTZ-USD: the provider holds 4.5');
  await expect(page.getByText('+4.5', { exact: true })).toBeVisible();
});
