import { comingWednesday, inSydney, planner } from '../server/plans/planner.js';
import { approveWithPassword, expect, test } from './support/fixtures.js';
import { addAuthenticator } from './support/passkey.js';
import { figure, shownText } from './support/ticket.js';

// Monday 8 March 2027, 11:00 in Sydney.
test.use({ sandboxOptions: { now: '2027-03-08T00:00:00Z' } });

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

async function addLeg(page, symbol) {
  await button(page, 'Add ETF or share').click();
  await page.getByRole('dialog').getByRole('searchbox').fill(symbol);
  await button(page.getByRole('dialog'), new RegExp(`^${symbol.replace('.AX', '')}\\b`))
    .first()
    .click();
}

test.beforeAll(async ({ brolga }) => {
  for (const [symbol, price] of Object.entries({ AUDUSD: '0.65', 'VAS.AX': '100', 'NDQ.AX': '50', VOO: '500' })) {
    await brolga.pin(symbol, price);
  }
});

test('Acceptance check 5: a plan of 60% and 30% cannot be saved until it totals 100', async ({ page, signIn }) => {
  const investor = await signIn('/invest');
  await button(page, 'Create a plan').click();
  await addLeg(page, 'VAS.AX');
  await addLeg(page, 'VOO');
  await page.getByLabel('Amount each run').fill('$250');
  await page.getByLabel('VAS.AX percentage').fill('60');
  await page.getByLabel('VOO percentage').fill('30');
  await expect(button(page, 'Review and save')).toBeDisabled();
  await expect(shownText(page, 'Percentages must total 100. Add 10%.')).toBeVisible();

  await page.getByLabel('VOO percentage').fill('40');
  await page.getByLabel('Your next payday').fill('2027-03-11');
  await button(page, 'Start on Mon 15 Mar').click();
  await button(page, 'Review and save').click();
  await expect(figure(page, 'Spent on units')).toContainText('AUD 199.51');
  await expect(figure(page, 'Fees')).toContainText('FX AUD 0.49');
  await expect(figure(page, 'Carried to the next run')).toContainText('AUD 50.00');
  await expect(shownText(page, 'Moved from Mon 29 Mar: the ASX is closed')).toBeVisible();
  await button(page, 'Save plan').click();
  await approveWithPassword(page, investor);

  await expect(figure(page, 'Next run')).toContainText('Mon 15 Mar');
  await button(page, 'Edit plan').click();
  await page.getByLabel('End date (optional)').fill('2027-12-31');
  await button(page, 'Review and save').click();
  await button(page, 'Save plan').click();
  await approveWithPassword(page, investor);
  await expect(figure(page, 'End date')).toContainText('31 Dec 2027');
  await button(page, 'Skip next run').click();
  await expect(figure(page, 'Next run')).toContainText('Tue 30 Mar');
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await button(page, 'Delete plan').click();
  await button(page, 'Delete').click();
  await expect(shownText(page, 'Invest on a schedule')).toBeVisible();
});

test('Acceptance check 6: a run without the cash places nothing and says it was skipped', async ({
  page,
  brolga,
  signIn,
}) => {
  const today = comingWednesday(brolga);
  await brolga.setClock(inSydney(today, '09:00'));
  const investor = await planner(brolga, { cash: { AUD: '99.99' } });
  const plan = await investor.plan({ 'VAS.AX': 100 }, { start_date: today });
  await signIn('/notifications', investor);

  await brolga.setClock(inSydney(today));
  await button(page, /Your weekly plan was skipped/).click();
  await expect(page).toHaveURL(`/plans/${plan.id}`);
  await expect(button(page, /Not enough cash, so no orders placed/)).toContainText('Skipped');
  expect((await investor.read(`${investor.base}/orders`)).items).toEqual([]);

  await investor.deposit('0.01');
  await expect(shownText(page, /^Weekly plan can catch up/)).toBeVisible();
  await button(page, 'Invest now').first().click();
  await button(page, 'Confirm and invest').click();
  await approveWithPassword(page, investor);
  await expect(shownText(page, 'Filled')).toBeVisible();
  await expect(figure(page, 'Spent on units')).toContainText('AUD 100.00');
});

test('a basket previews its orders and what is left over, and buys them with one approval', async ({
  page,
  signIn,
}) => {
  // A passkey, unlike a password, fails unless the app and the server agree on what is being approved.
  await addAuthenticator(page);
  const investor = await signIn('/baskets/new');
  await page.getByLabel('Basket name').fill('Home and away');
  await addLeg(page, 'VAS.AX');
  await addLeg(page, 'NDQ.AX');
  await button(page, 'Save basket').click();
  await button(page, 'Invest').click();
  await page.getByLabel('Amount').fill('430');
  await expect(figure(page, 'Left over, in your cash')).toContainText('AUD 30.00');
  await button(page, 'Confirm and invest').click();
  await approveWithPassword(page, investor);
  await expect(button(page, /^NDQ.AX/)).toContainText('4 × AUD 50.00');
  await button(page, 'Open the basket').click();
  await expect(button(page, /^VAS.AX/)).toContainText(/AUD 200.00.*50.0% now/);
});
