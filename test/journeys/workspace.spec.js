import { accepted } from '../support/sandbox.js';
import { approveWithPassword, DESKTOP, expect, test } from './support/fixtures.js';
import { choose, confirmButton, figure, orderStatus, shownText, sizeField } from './support/ticket.js';

test.use({ viewport: DESKTOP });

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
const tab = (page, name) => page.getByRole('tab', { name });
const limitField = page => page.getByRole('textbox', { name: 'Limit price' });
const line = (page, title) => button(page, new RegExp(`^${title} .*on the chart`));
const own = async (investor, part) => accepted(await investor.get(`/accounts/${investor.account_id}/${part}`)).items;

async function dragBy(page, target, dy) {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + dy, { steps: 6 });
  await page.mouse.up();
}

let holder;
test.beforeEach(async ({ brolga }) => {
  await brolga.pin('VOO', '500');
  await brolga.pin('AUDUSD', '0.65');
  holder = await brolga.investor({ cash: { USD: '20000' } });
  await holder.order({ symbol: 'VOO', qty: '10' });
});

test('a limit under the bid says that it sells at once, and its result shows under Positions', async ({
  page,
  brolga,
  signIn,
}) => {
  await brolga.pin('VOO', '513');
  await signIn('/trade/AAPL', holder);
  await tab(page, 'Positions').click();
  const positions = figure(page, 'Positions');
  await expect(positions).toContainText('+130.00');
  await button(page, 'Sell VOO').click();
  await expect(sizeField(page)).toHaveValue('10');

  await choose(page, 'Order type', 'Limit');
  await sizeField(page).fill('4');
  await limitField(page).fill('495');
  await expect(shownText(page, 'This will sell at once, at about USD 513.00')).toBeVisible();
  await expect(figure(page, /^Estimated proceeds/)).toContainText('USD 2,052.00');
  await confirmButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('Sell 4 VOO at once at about USD 513.00');
  await approveWithPassword(page, holder);
  await expect(orderStatus(page)).toContainText('Filled');
  await expect(page.getByTestId('chart-area')).toBeVisible();
  await expect(positions).toContainText(/\+78\.00.*\+79\.9\dAUD/);
});

test('dragging an order proposes its change, and Cancel all ends the rest', async ({ page, signIn }) => {
  await holder.order({ symbol: 'VOO', qty: '2', limit_price: '499' });
  await holder.order({ symbol: 'AAPL', qty: '1', limit_price: '50' });
  await signIn('/trade/VOO', holder);
  await expect(page.getByTestId('chart-levels')).toContainText('Avg cost500.00');
  await dragBy(page, line(page, 'Buy 2'), 30);
  await expect(button(page, 'Confirm change')).toBeVisible();
  const proposed = await limitField(page).inputValue();
  expect(Number(proposed)).toBeLessThan(499);
  expect(await own(holder, 'orders?tab=open&symbol=VOO')).toMatchObject([{ limit_price: '499' }]);
  await confirmButton(page).click();
  await approveWithPassword(page, holder);
  await expect(orderStatus(page)).toContainText(`at or below ${proposed}`);
  await expect(line(page, 'Buy 2')).toContainText(proposed);

  await button(page, 'Cancel all').click();
  await button(page.getByRole('dialog'), 'Cancel all').click();
  await expect(shownText(page, 'No open orders')).toBeVisible();
  await tab(page, 'Cancelled').click();
  const totals = figure(page, 'Totals');
  await expect(totals).toHaveText('Orders3');
  await page.getByRole('searchbox').fill('apple');
  await expect(totals).toHaveText('Orders1');
  await button(page, 'All dates').click();
  await page.getByRole('radio', { name: 'Last financial year' }).click();
  await expect(shownText(page, 'No orders match')).toBeVisible();
});

test('a sale offers a stop in its place, which is then dragged on the chart, and Back closes its form', async ({
  page,
  signIn,
}) => {
  await signIn('/trade/VOO?side=sell', holder);
  await choose(page, 'Order type', 'Limit');
  await sizeField(page).fill('4');
  await limitField(page).fill('498');
  await button(page, 'Set a stop instead').click();
  await expect(page.getByRole('textbox', { name: /^Stop price/ })).toHaveValue(/^498/);
  await button(page, 'Set stop').click();
  await approveWithPassword(page, holder);
  await expect(line(page, 'Stop 4')).toContainText('498.00');

  await dragBy(page, line(page, 'Stop 4'), 20);
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await own(holder, 'stops')).toMatchObject([{ stop_price: '498' }]);
  await approveWithPassword(page, holder);
  await expect(line(page, 'Stop 4')).not.toContainText('498.00');
  expect(Number((await own(holder, 'stops'))[0].stop_price)).toBeLessThan(498);

  await tab(page, 'Positions').click();
  await button(page, 'Protect VOO').click();
  await expect(sizeField(page)).toHaveValue('6');

  await sizeField(page).fill('5');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/panel=/);
  await expect(sizeField(page)).toHaveValue('5');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(confirmButton(page)).toBeVisible();
  await expect(sizeField(page)).toHaveValue('');
  await expect(page.getByTestId('chart-area')).toBeVisible();
});

test('Home says each thing once, and a link marks its own section', async ({ page, signIn }) => {
  await signIn('/', holder);
  await expect(shownText(page, '30,769.23')).toHaveCount(1);
  await expect(button(page, 'Deposit')).toHaveCount(1);
  await expect(button(page, 'Crypto')).toHaveCount(1);
  const marked = page.getByRole('navigation').locator('[aria-current]');
  for (const [path, section] of Object.entries({
    '/holdings/VOO': 'Portfolio',
    '/orders': 'Trade',
    '/instruments/VOO': 'Markets',
  })) {
    await page.goto(path);
    await expect(marked).toContainText(section);
  }
});
