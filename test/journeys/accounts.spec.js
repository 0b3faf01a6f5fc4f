import { acquireBelongings } from '../support/belongings.js';
import { button } from './support/applying.js';
import { approveWithPassword, DESKTOP, expect, test } from './support/fixtures.js';
import { openScreen } from './support/screens.js';
import { sizeField } from './support/ticket.js';

test.use({ viewport: DESKTOP });

const FUND = 'Wattle Super';
const TRUST = 'Banksia Trust';

const switcher = page => page.getByRole('banner').getByRole('button', { name: /Switch account/ });

async function switchTo(page, name) {
  await switcher(page).click();
  await page.getByRole('dialog').getByText(name).click();
}

async function fundAndTrust(brolga) {
  const cash = { AUD: '5000', USD: '5000' };
  const investor = await brolga.investor({ account_type: 'smsf', entity_name: FUND, cash });
  const trust = await brolga.ctx.accounts.open({
    user_id: investor.user_id,
    type: 'trust',
    state: 'active',
    entity_name: TRUST,
  });
  return { investor, trust };
}

test('what was made or typed for one account is not kept under another', async ({ page, brolga, signIn }) => {
  const { investor } = await fundAndTrust(brolga);
  await signIn('/reports/links', investor);
  await page.getByLabel('Who is it for?').fill('Kim');
  await button(page, 'Create link').click();
  await approveWithPassword(page, investor);
  await expect(page.getByText('/shared-reports/')).toBeVisible();
  await switchTo(page, TRUST);
  await expect(page.getByLabel('Who is it for?')).toHaveValue('');
  await expect(page.getByText('/shared-reports/')).toBeHidden();

  for (const [path, field] of [
    ['/trade/VOO', sizeField(page)],
    ['/baskets/new', page.getByRole('textbox', { name: /name/i })],
  ]) {
    await openScreen(page, `${path}?account=${investor.account_id}`);
    await expect(switcher(page)).toContainText(FUND);
    await field.fill('7');
    await switchTo(page, TRUST);
    await expect(field, path).toHaveValue('');
  }
});

test('a record or link opens in its own account, and choosing another closes the record', async ({
  page,
  brolga,
  signIn,
}) => {
  const { investor, trust } = await fundAndTrust(brolga);
  const ids = await acquireBelongings(brolga, investor);
  await signIn(`/invest?account=${trust.id}`, investor);
  await expect(switcher(page)).toContainText(TRUST);
  await expect(page).toHaveURL(/invest$/);

  const records = ['orders', 'transfers', 'plans', 'baskets', 'runs'].map(kind => `/${kind}/${ids[kind]}`);
  for (const path of [...records, `${records[0]}/confirmations/1`, `${records[0]}/change`]) {
    await openScreen(page, path);
    await expect(switcher(page), path).toContainText(FUND);
    await switchTo(page, TRUST);
    await expect(page, path).not.toHaveURL(path);
    await expect(switcher(page), path).toContainText(TRUST);
  }

  await test.step('unless it has unsaved changes, which are asked about', async () => {
    await openScreen(page, `/baskets/${ids.baskets}/edit`);
    await page.getByRole('textbox', { name: /name/i }).fill('Renamed');
    await switchTo(page, TRUST);
    await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(switcher(page)).toContainText(FUND);
  });
});

test("Data deletion follows the accounts' changes", async ({ page, signIn }) => {
  const investor = await signIn('/settings/deletion', { cash: { AUD: '500' } });
  await expect(page.getByRole('main').getByText('AUD 500.00').last()).toBeVisible();
  await investor.post(`/accounts/${investor.account_id}/conversions`, { currency: 'AUD', amount: '100' });
  await expect(page.getByRole('main').getByText('AUD 400.00')).toBeVisible();
});
