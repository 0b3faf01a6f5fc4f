import { MINUTE_MS } from '#core/calendar/dates';
import { planner } from '../server/plans/planner.js';
import { accepted } from '../support/sandbox.js';
import { approveWithPassword, expect, test } from './support/fixtures.js';
import { confirmButton, figure, sizeField } from './support/ticket.js';

// Tuesday 16 March 2027, 11:00 in New York.
test.use({ sandboxOptions: { now: '2027-03-16T15:00:00Z' } });

const CONVERSIONS = '**/v1/accounts/*/conversions';
const button = (page, name) => page.getByRole('button', { name, exact: true });
const amountsMoved = async investor =>
  accepted(await investor.get(`/accounts/${investor.account_id}/transfers`))
    .items.filter(({ kind }) => kind === 'fx')
    .map(({ amount }) => amount);

test('everything is converted once, as it was shown, through a double tap, a lost reply and a restart', async ({
  page,
  brolga,
  signIn,
}) => {
  const investor = await signIn('/cash/convert', { cash: { AUD: '400' } });
  await page.route(CONVERSIONS, route => route.fetch().then(() => route.abort()));
  await page.route('**/v1/transfers/*', route => route.abort());
  await button(page, 'Everything').click();
  await button(page, 'Convert').dblclick({ delay: 50 });
  await expect(page.getByRole('dialog')).toContainText('Convert AUD 400.00?');
  await brolga.anonymous.post('/sandbox/bank/deposits', { account_id: investor.account_id, amount: '20000' });
  await expect(page.getByText('AUD 20,400.00 available')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('dialog')).toContainText('Checking on your transfer');

  await page.goto('/healthz');
  await page.unrouteAll();
  await page.goto('/cash/convert');
  await expect(figure(page, 'You received')).toBeVisible();
  expect(await amountsMoved(investor)).toEqual(['400.00']);
});

test('a conversion that is called off is refused when it arrives late', async ({ page, signIn }) => {
  const investor = await signIn('/cash/convert');
  await page.route(CONVERSIONS, route => route.abort(), { times: 1 });
  async function convert(amount) {
    await page.getByLabel('Amount').fill(amount);
    await button(page, 'Convert').click();
    const [request] = await Promise.all([page.waitForRequest(CONVERSIONS), button(page, 'Confirm').click()]);
    return request.postDataJSON();
  }
  const late = await convert('1000');
  await button(page, 'Don’t send it').click();
  await convert('100');
  await expect(figure(page, 'You received')).toBeVisible();
  expect((await investor.post(`/accounts/${investor.account_id}/conversions`, late)).body.code).toBe('id_in_use');
  expect(await amountsMoved(investor)).toEqual(['100.00']);
});

test('a conversion in doubt outlasts a sign-out, and only its own user hears of it', async ({ page, signIn }) => {
  const investor = await signIn('/cash/convert');
  await page.route(CONVERSIONS, route => route.fetch().then(() => route.abort()));
  await page.route('**/v1/transfers/*', route => route.abort());
  await page.getByLabel('Amount').fill('700');
  await button(page, 'Convert').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('dialog')).toContainText('Checking on your transfer');
  await page.context().clearCookies();
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.unrouteAll();

  await signIn('/cash/convert');
  await page.getByLabel('Amount').fill('5');
  await expect(button(page, 'Convert')).toBeEnabled();

  await signIn('/cash/convert', investor);
  await expect(figure(page, 'You received')).toBeVisible();
  expect(await amountsMoved(investor)).toEqual(['700.00']);
});

test("a plan's edit whose answer is lost is found to be saved", async ({ page, brolga, signIn }) => {
  const investor = await planner(brolga, { cash: { AUD: '5000' } });
  const path = `/plans/${(await investor.plan({ VOO: 100 })).id}`;
  await signIn(path, investor);
  await button(page, 'Edit plan').click();
  await page.getByLabel('Amount each run').fill('250');
  await button(page, 'Review and save').click();
  await page.route(`**/v1${path}`, route =>
    route.request().method() === 'PATCH' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await button(page, 'Save plan').click();
  await approveWithPassword(page, investor);
  await expect(button(page, 'Pause')).toBeVisible();
  expect((await investor.read(path)).amount).toBe('250.00');
});

test('an order that never arrived is not offered again once its draft has expired', async ({
  page,
  brolga,
  signIn,
}) => {
  const investor = await signIn('/trade/VOO');
  await page.route('**/v1/orders/*/submit', route => route.abort());
  await sizeField(page).fill('1');
  await confirmButton(page).click();
  await approveWithPassword(page, investor);
  await expect(button(page, 'Send it again')).toBeVisible();
  await brolga.setClock(brolga.ctx.clock.now().getTime() + 3 * MINUTE_MS);
  await expect(page.getByRole('dialog')).toContainText('out of date');
  await expect(button(page, 'Send it again')).toBeHidden();
  await button(page, 'OK').click();
  await expect(confirmButton(page)).toBeEnabled();
});
