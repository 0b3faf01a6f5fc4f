import { accountName } from '#core/accounts';
import { ratesAt } from '#core/fees/rates';
import { dec, sum } from '#core/money';
import { dayChangeOf, inAud, valueAccount, valuePosition } from '#core/valuation';
import { readPositions } from './readPositions.js';

export async function readCash({ db, controls, clock }, accountId) {
  const rates = ratesAt(controls.fees(), clock.now());
  const rows = await db.models.CashBalance.findAll({
    where: { account_id: accountId },
    order: ['currency'],
    raw: true,
  });
  return rows.map(row => ({
    ...row,
    yield_rate_pct: row.currency === 'AUD' ? rates.yield_aud_pct : rates.yield_usd_pct,
  }));
}

/** The account with its cash, positions and totals at the latest prices, as an admin sees it unless it has a `role`. */
export async function readValuedAccount(ctx, account) {
  // One snapshot, or a fill between the two reads would be counted twice or not at all.
  const [cash, held] = await ctx.db.snapshot(async () => [
    await readCash(ctx, account.id),
    await readPositions(ctx, account),
  ]);
  const symbols = held.map(position => position.symbol);
  const quotes = new Map([...(await ctx.prices.quotes(symbols)), ...(await ctx.prices.estimates.quotes(symbols))]);
  const fxRate = ctx.prices.fxRate();
  const [open, closed] = [false, true].map(isClosed => held.filter(({ qty }) => dec(qty).eq(0) === isClosed));
  const positions = open.map(position => valuePosition(position, quotes.get(position.symbol), fxRate));
  const closedDayChange = sum(
    closed.map(position => inAud(dayChangeOf(position, quotes.get(position.symbol)), position.currency, fxRate) ?? 0),
  );
  const { role = 'admin' } = account;
  // An accountant's clients cannot all be called "Individual".
  const isAnothers = account.type === 'individual' && role !== 'admin';
  return {
    ...account,
    role,
    is_shared: Object.keys(account.members).length > 0,
    name: isAnothers
      ? ((await ctx.access.namesOf([account.user_id]))(account.user_id) ?? accountName(account))
      : accountName(account),
    fx_rate: fxRate,
    ...valueAccount({ cash, positions, fxRate, closedDayChange }),
  };
}
