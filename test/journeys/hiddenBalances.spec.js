import { formatAmount, formatQty } from '#core/format';
import { dec } from '#core/money';
import { acquireBelongings } from '../support/belongings.js';
import { accepted } from '../support/sandbox.js';
import { DESKTOP, expect, PHONE, test } from './support/fixtures.js';
import { openScreen, screensOf } from './support/screens.js';

// Small or round amounts could as well be a fee, a limit or an example.
const isTelling = amount => amount.gt(150) && !amount.mod(1).eq(0);
const PRIVATE_FIELDS = /^(available|amount|balance|cost|(market|total|cash)_value|unrealised_pl|day_change)(_aud)?$/;

/** Each holding is bought in two orders, because an order's own terms stay readable. */
async function investorWithHoldings(brolga) {
  const investor = await brolga.investor({ cash: { AUD: '43210.98', USD: '56789.12' }, crypto: true, options: true });
  const ids = await acquireBelongings(brolga, investor);
  await investor.order({ symbol: 'VOO', qty: '7' });
  for (const notional of ['500', '700']) await investor.order({ symbol: 'BTC-USD', notional });
  return { investor, ids };
}

async function figuresOf(investor) {
  const read = async part => accepted(await investor.get(`/accounts/${investor.account_id}/${part}`));
  const { items, cash, totals } = await read('positions');
  const activity = await read('activity');
  // What one unit cost is also its price, which is no secret.
  const prices = (await read('orders?tab=filled')).items.map(order => order.avg_price);
  const amounts = [...items, ...cash, totals, ...activity.items]
    .flatMap(Object.entries)
    .filter(([field, value]) => value && PRIVATE_FIELDS.test(field))
    .map(([, value]) => dec(value).abs())
    .filter(amount => !prices.some(price => amount.eq(price)));
  return [...new Set([...amounts.filter(isTelling).map(formatAmount), ...items.map(({ qty }) => formatQty(qty))])];
}

/** Every number in the page, whether it is shown or only spoken. */
const numbersOn = page =>
  page.evaluate(() => {
    const spoken = [...document.querySelectorAll('[aria-label]')].map(each => each.ariaLabel);
    return [document.body.innerText, ...spoken].join(' ').match(/\d[\d,]*(\.\d+)?/g) ?? [];
  });

/** The prices streamed to a page so far. A moving price can pass through the very figure of a balance. */
function watchPrices(page) {
  const prices = new Set();
  function note({ payload }) {
    for (const [, price] of String(payload).matchAll(/"(?:bid|ask|last|high|low)":"([\d.]+)"/g))
      prices.add(formatAmount(price));
  }
  page.on('websocket', socket => socket.on('framereceived', note));
  return prices;
}

for (const [device, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`on a ${device}, no screen shows a hidden balance`, async ({ page, brolga, signIn }) => {
    test.slow();
    await page.setViewportSize(viewport);
    const { investor, ids } = await investorWithHoldings(brolga);
    const figures = await figuresOf(investor);
    const prices = watchPrices(page);
    const shown = async () => (await numbersOn(page)).filter(number => figures.includes(number) && !prices.has(number));
    await signIn('/portfolio?tab=positions', investor);
    await expect.poll(async () => (await shown()).length).toBeGreaterThan(3);
    await page.getByRole('button', { name: 'Hide balances' }).click();

    await openScreen(page, '/instruments/VOO');
    await page.getByText('My position').click();
    await expect(page.getByRole('group', { name: 'Average cost' })).toBeVisible();
    expect.soft(await shown(), 'My position').toEqual([]);

    const others = ['/invest?tab=history', '/orders?tab=filled', '/trade/BTC-USD?side=sell'];
    for (const path of [...others, ...screensOf(ids).map(screen => screen.path)]) {
      await openScreen(page, path);
      expect.soft(await shown(), path).toEqual([]);
    }
  });
}
