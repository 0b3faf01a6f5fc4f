import { importingInto } from '../server/imports/importing.js';
import { openConsole } from '../support/reviewer.js';
import { DESKTOP, expect, test } from './support/fixtures.js';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('a newcomer finds a fund, reads it, and sees that they already own much of it', async ({
  page,
  brolga,
  signIn,
}) => {
  const investor = await brolga.investor({ cash: { USD: '9000' } });
  await investor.order({ symbol: 'QQQ', qty: '1' });
  await signIn('/markets?tab=etfs', investor);

  await page.getByPlaceholder('Fund, issuer, index or holding').fill('vangard s&p500');
  await expect(shown(page, /^1 fund/)).toBeVisible();
  await page.getByRole('button', { name: /Vanguard S&P 500 ETF/ }).click();
  await expect(figure(page, 'Expense ratio')).toContainText('0.03% ¹USD 3.00 a year per 10,000 At 31 Dec 2025');
  await expect(shown(page, '¹ SEC prospectus filing, 31 Dec 2025')).toBeVisible();
  await expect(shown(page, 'Not available: index')).toBeVisible();
  await expect(figure(page, 'Overlap with QQQ')).toContainText('At least 34.9%');

  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await expect(page.getByRole('button', { name: /At least 34.9% of this fund/ })).toBeVisible();

  await page.goto('/portfolio?tab=positions');
  await page.getByRole('radio', { name: 'Companies' }).click();
  await expect(figure(page, 'NVIDIA Corp.')).toContainText('8.68%');
  await expect(figure(page, 'Companies not known')).toContainText('53.15%');
});

test('an Australian fund has its research, with dates on old figures and links to its documents', async ({
  page,
  brolga,
  signIn,
}) => {
  await importingInto(brolga).load({ 'documents.csv': 'symbol,pds_url\nVAS.AX,https://example.com/pds' });
  await page.context().route('https://example.com/**', route => route.fulfill({ body: 'The statement' }));
  await signIn('/instruments/VAS.AX');
  await expect(shown(page, /^VAS holds 308 Australian shares.* Its fee of 0.07% .* Watch its/)).toBeVisible();
  await expect(figure(page, 'Yield')).toHaveText('Yield3.12% ¹Quarterly');
  await expect(figure(page, 'Franking')).toHaveText('Franking75% ³At 30 Apr 2026');
  await expect(figure(page, 'Domicile')).toContainText('Australia');
  await expect(page.getByText(/Not available/)).toHaveText(['Not available: target market determination']);

  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: /Product disclosure statement/ }).click();
  await expect(await opened).toHaveURL('https://example.com/pds');
});

test('filters count their funds, and an inverse fund warns on its page and its ticket', async ({ page, signIn }) => {
  await signIn('/markets?tab=etfs');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'ASX (71)' }).click();
  await page.getByRole('checkbox', { name: 'Inverse (1)' }).click();
  await page.getByRole('button', { name: 'Show 1 fund' }).click();
  // The row shows a live price once it is in view.
  await page.getByRole('button', { name: /Strong Bear.* \d+\.\d+ AUD/ }).click();
  await expect(shown(page, 'It loses when its market rises')).toBeVisible();
  await page.getByRole('button', { name: 'Buy', exact: true }).click();
  await expect(figure(page, 'Estimated total')).toBeVisible();
  await expect(shown(page, 'It loses when its market rises')).toBeVisible();
});

test('the rows that a sort brings into view have prices', async ({ page, signIn }) => {
  await signIn('/markets?tab=etfs');
  await expect(shown(page, /^\d+ funds/)).toBeVisible();
  await page.getByRole('button', { name: /^Sort/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /Largest/ })
    .click();
  // Sorting puts the tiles away, which makes room for the eighth row.
  const lastRow = page.getByRole('button', { name: /IEFA/ });
  await expect(lastRow).toBeInViewport();
  await expect(lastRow).toHaveAccessibleName(/\d+\.\d+ USD/);
});

test.describe('on desktop', () => {
  test.use({ viewport: DESKTOP });

  test('the table keeps its filters in the URL, and funds from both markets compare', async ({ page, signIn }) => {
    await signIn('/markets?tab=etfs&region=mars');
    await page.getByRole('radio', { name: 'S&P 500' }).click();
    await figure(page, 'ETFs')
      .getByRole('button', { name: /Expense ratio/ })
      .click();
    await expect(page).toHaveURL(/topic=S%26P.*sort=expense_ratio_pct/);
    await page.reload();
    await expect(page.getByRole('radio', { name: 'S&P 500' })).toBeChecked();

    for (const symbol of ['VOO', 'IVV', 'IVV.AX'])
      await page.getByRole('checkbox', { name: `Compare ${symbol}`, exact: true }).click();
    // The button comes before the rows, which have no end to tab past.
    await page.getByRole('button', { name: 'Sort by Fund' }).press('Shift+Tab');
    await expect(page.getByRole('button', { name: 'Compare 3 funds' })).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(figure(page, 'IVV.AX')).toContainText('AUD 39.93');
    await expect(figure(page, 'Domicile')).toContainText('United StatesUnited StatesAustralia');
    await expect(figure(page, '1-year return').getByText(/^At /)).toHaveText(['At 28 Sep 2025', 'At 28 Sep 2025']);
    await expect(page.getByRole('slider', { name: 'Growth of 10,000 in VOO, IVV, IVV.AX' })).toBeVisible();
    await page.getByRole('button', { name: /^VOO and IVV Nearly all.*same index/ }).click();
    await expect(page.getByRole('dialog')).toContainText('NVIDIA Corp');
  });

  test('a reviewer checks a file, says what it leaves out, and imports it once', async ({ page, brolga }) => {
    const fee = async () => (await brolga.ctx.catalogue.get('YMAX.AX')).expense_ratio_pct;
    await openConsole(page, brolga, '/imports');
    const buffer = Buffer.from('ASX code,MER,Date,Flyer\nYMAX,1.23%,01/02/2026,\nNOPE,1%,01/02/2026,');
    await page.locator('input[type=file]').setInputFiles({ name: 'fees.csv', mimeType: 'text/csv', buffer });
    await expect(page.getByRole('alert')).toContainText('could have the day or the month first');

    await page.getByText('As the file shows').click();
    await page.getByRole('radio', { name: '1 February' }).click();
    await page.getByRole('button', { name: 'Check again' }).click();
    await expect(page.getByText('not in any listing', { exact: true })).toBeVisible();
    await expect(page.getByText('Flyer')).toBeVisible();
    expect(await fee()).not.toBe('1.23');
    const uploads = [];
    page.on('request', request => request.url().endsWith('/console/imports') && uploads.push(request));
    await page.getByRole('button', { name: 'Import this file' }).evaluate(button => {
      button.click();
      button.click();
    });
    await expect(page.getByText('Imported', { exact: true })).toBeVisible();
    expect(await fee()).toBe('1.23');
    expect(uploads).toHaveLength(1);
  });
});
