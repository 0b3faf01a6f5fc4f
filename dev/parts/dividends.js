import { z } from 'zod';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { rescalePrice } from '#core/market/splitPrices';
import { windowAt } from '#core/plans/schedule';
import { positiveDecimal, symbol as givenSymbol } from '../../server/src/platform/http/schemas.js';
import { planDividend } from '../../server/src/trading/corporateActions/planAction.js';
import { recordAction } from '../../server/src/trading/corporateActions/recordAction.js';
import { simulatedDividends } from '../starter/dividends.js';

const SCHEDULED_TO = `
  SELECT symbol, greatest(min(at)::date, (SELECT max(date) FROM corporate_actions WHERE symbol = movements.symbol))::text AS date
  FROM movements GROUP BY symbol HAVING sum(qty) > 0`;

/** Gives a symbol's simulated payments from an ex-date on, each for the units of its own time. */
async function simulator({ db, clock }) {
  const splits = await db.models.UnitChange.findAll({ raw: true });
  const today = sydneyDate(clock.now());
  return (symbol, since = '') =>
    simulatedDividends(symbol, today)
      .filter(payment => payment.ex_date >= since)
      .map(payment => {
        const earlier = splits.filter(split => split.symbol === symbol && split.date < payment.ex_date);
        return { ...payment, amount: earlier.map(split => split.ratio).reduce(rescalePrice, payment.amount) };
      });
}

/** An instrument has a simulated history until a real one is imported. It is never stored, so nobody can confirm it. */
function addSimulatedHistory(ctx) {
  const { records: readStored } = ctx.dividends;
  ctx.dividends.records = async (symbols, since = '') => {
    const [found, simulate] = await Promise.all([readStored(symbols), simulator(ctx)]);
    for (const [symbol, records] of found) {
      const simulated = records.every(row => row.action_id) ? simulate(symbol, since) : [];
      found.set(symbol, [...records.filter(row => row.ex_date >= since), ...simulated]);
    }
    return found;
  };
}

/** Records the simulated payments of what is held, up to the sandbox's first day. They reach only the test logins, who alone held it. */
export async function afterStoryStep({ ctx, past }) {
  const simulate = await simulator(ctx);
  const lastExDate = addDays(sydneyDate(past.end), -2);
  const actions = [];
  for (const { symbol, date } of await ctx.db.query(SCHEDULED_TO)) {
    for (const { ex_date, pay_date, amount, franked_pct } of simulate(symbol)) {
      if (ex_date <= date || ex_date > lastExDate) continue;
      const terms = { amount, franked_pct: franked_pct ?? undefined, label: 'simulated' };
      const action = await planDividend(ctx, { symbol, ex_date, pay_date, confirm: true, ...terms });
      // Announcements of what is long past would only fill the inbox.
      actions.push({ ...action, announced_at: ctx.clock.now() });
    }
  }
  await ctx.db.insertRows('corporate_actions', actions);
}

/** Records a payment on the market's next trading day, and goes to the time on that day at which it is reinvested. */
async function payNextTradingDay({ ctx, jumpTo }, terms) {
  const markets = [marketOf(terms.symbol)];
  const calendar = ctx.controls.calendar();
  const date = calendar.tradingDayFrom(markets, addDays(calendar.tradeDate(markets[0], ctx.clock.now()), 1));
  await recordAction(ctx, await planDividend(ctx, { ...terms, ex_date: date, pay_date: date, label: 'simulated' }));
  await jumpTo(windowAt(markets, calendar.regularSession(markets[0], date).opensAt, calendar).startsAt);
  return { pay_date: date };
}

export function setup(sandbox) {
  addSimulatedHistory(sandbox.ctx);
  const body = z.object({ symbol: givenSymbol, amount: positiveDecimal(4) });
  sandbox.control({ method: 'post', path: '/dividends', body }, request => payNextTradingDay(sandbox, request.body));
  sandbox.panels.push({
    title: 'Dividend',
    about:
      'Pays everyone who holds a share or ETF, and moves the clock to the pay date. To see it reinvested, first choose that under Portfolio, Income.',
    forms: [
      {
        method: 'POST',
        path: '/dividends',
        submit: 'Pay dividend',
        done: 'Paid. See Portfolio, Income in the app.',
        fields: [
          { name: 'symbol', label: 'Paid by', placeholder: 'A200.AX' },
          { name: 'amount', label: 'For each unit', placeholder: '5.00', inputmode: 'decimal' },
        ],
      },
    ],
  });
}
