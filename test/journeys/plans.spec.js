import { comingWednesday, inSydney, legsOf, planner } from '../server/plans/planner.js';
import { payer } from '../support/debits.js';
import { accepted } from '../support/sandbox.js';
import { approveWithPassword, expect, test, whenStored } from './support/fixtures.js';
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
  for (const [symbol, price] of Object.entries({
    AUDUSD: '0.65',
    'VAS.AX': '100',
    'NDQ.AX': '50',
    'GEAR.AX': '25',
    VOO: '500',
  })) {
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
  const links = (await investor.read('/notifications')).items.map(notice => notice.link);
  expect(links).toContain(`/plans/${plan.id}?account=${investor.account_id}`);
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

test('a leveraged plan is saved once, through a double tap and a lost reply', async ({ page, brolga, signIn }) => {
  const investor = await planner(brolga, { cash: { AUD: '5000' } });
  await signIn('/plans/new?symbol=GEAR.AX', investor);
  await expect(shownText(page, /^Leveraged (or inverse )?fund/)).toBeVisible();
  await page.getByLabel('Amount each run').fill('1000');
  await button(page, 'Review and save').click();
  await page.route('**/plans', route => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save plan').dblclick({ delay: 60 });
  await expect(page.getByRole('dialog')).toContainText('GEAR.AX: This fund is leveraged or inverse');
  await button(page, 'I understand, continue').click();
  await approveWithPassword(page, investor);

  await expect(button(page, 'Pause')).toBeVisible();
  expect((await investor.read(`${investor.base}/plans`)).items).toMatchObject([{ amount: '1000.00' }]);
});

test('an open plan follows a pause and a deletion made elsewhere', async ({ page, brolga, signIn }) => {
  const investor = await planner(brolga, { cash: { AUD: '5000' } });
  const path = `/plans/${(await investor.plan({ 'VAS.AX': 100 })).id}`;
  await signIn(path, investor);
  await expect(shownText(page, 'Active')).toBeVisible();
  await investor.patch(path, { state: 'paused' });
  await expect(shownText(page, 'Paused')).toBeVisible();

  await button(page, 'Edit plan').click();
  await button(page, 'Review and save').click();
  await expect(shownText(page, /The plan stays paused after you save/)).toBeVisible();
  await expect(shownText(page, 'Next run')).toHaveCount(0);
  await button(page, 'Save plan').dblclick({ delay: 60 });
  await approveWithPassword(page, investor);
  await expect(button(page, 'Resume')).toBeVisible();

  await investor.delete(path);
  await expect(shownText(page, 'This plan no longer exists')).toBeVisible();
  await button(page, 'See your plans').click();
  await expect(shownText(page, 'Invest on a schedule')).toBeVisible();
});

test('Hide balances covers plans, baskets and their runs', async ({ page, brolga, signIn }) => {
  const investor = await planner(brolga, { cash: { AUD: '1600' } });
  const post = async (path, body) => accepted(await investor.post(path, { ...body, approval: investor.approval })).id;
  const plan = `/plans/${(await investor.plan({ 'VAS.AX': 100 }, { amount: '730', name: 'Mine' })).id}`;
  const legs = legsOf({ 'VAS.AX': 100 }, 'weight');
  const basket = `/baskets/${await post(`${investor.base}/baskets`, { name: 'Mine', legs })}`;
  const run = `/runs/${await post(`${plan}/runs`)}`;
  await post(`${basket}/runs`, { amount: '730', currency: 'AUD' });
  await brolga.settle();

  await signIn('/', investor);
  await button(page, 'Hide balances').click();
  await whenStored(page, /hidesBalances\W+true/);
  for (const path of ['/invest', '/invest?tab=baskets', '/invest?tab=history', plan, basket, `${basket}/invest`, run]) {
    await page.goto(path);
    await expect(shownText(page, /••••••/).first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    // A unit's price is public, and so are percentages.
    expect((await page.locator('body').innerText()).match(/(?<!× AUD )\b[\d,]+\.\d\d(?!%)/g), path).toBeNull();
  }
});

test("a link to a plan opens it in the plan's own account", async ({ page, brolga, signIn }) => {
  const investor = await planner(brolga, { cash: { AUD: '5000' } });
  const plan = await investor.plan({ 'VAS.AX': 100 });
  const paper = accepted(await investor.post('/paper'));
  const whenChosen = id => whenStored(page, new RegExp(`accountId\\W+${id}\\W+preferences`));
  await signIn(`/portfolio?account=${paper.id}`, investor);
  await expect(shownText(page, 'PAPER').first()).toBeVisible();
  await whenChosen(paper.id);
  await page.goto(`/plans/${plan.id}`);
  await expect(shownText(page, 'Active')).toBeVisible();
  await whenChosen(investor.account_id);
  await page.goto('/portfolio');
  await expect(shownText(page, /5,000\.00/).first()).toBeVisible();
  await expect(shownText(page, 'PAPER')).toHaveCount(0);
});

test('a skipped run says where its direct debit went', async ({ page, brolga, signIn }) => {
  const today = comingWednesday(brolga);
  await brolga.setClock(inSydney(today, '09:00'));
  const { plan, approve, ...login } = await payer(brolga);
  accepted(await approve());
  await brolga.setClock(inSydney(plan.start_date, '08:00'));
  await signIn(`/plans/${plan.id}`, login);
  await button(page, 'Skip next run').click();
  await expect(shownText(page, 'Kept as cash')).toBeVisible();

  await brolga.setClock(inSydney(plan.start_date));
  await expect(page.getByRole('listitem').filter({ hasText: 'Run skipped' })).toContainText('left in your cash');
  await button(page, /You skipped this run/).click();
  await expect(shownText(page, 'None of your cash was spent.')).toBeVisible();
  await expect(figure(page, 'Returned to your cash')).toHaveCount(0);
});
