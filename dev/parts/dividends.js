import { sydneyDate } from '#core/calendar/dates';
import { rescalePrice } from '#core/market/splitPrices';
import { planDividend } from '../../server/src/trading/corporateActions/planAction.js';
import { simulatedDividends } from '../starter/dividends.js';

const SCHEDULED_TO = `
  SELECT symbol, greatest(min(at)::date, (
    SELECT max(date) FROM corporate_actions WHERE only_account = $1 AND symbol = movements.symbol))::text AS date
  FROM movements WHERE account_id = $1 GROUP BY symbol HAVING sum(qty) > 0`;

/** Gives a symbol's simulated payments, each for the units of its own time. */
async function simulator({ db, clock }) {
  const splits = await db.models.UnitChange.findAll({ raw: true });
  return symbol =>
    simulatedDividends(symbol, sydneyDate(clock.now())).map(payment => {
      const earlier = splits.filter(split => split.symbol === symbol && split.date < payment.ex_date);
      return { ...payment, amount: earlier.map(split => split.ratio).reduce(rescalePrice, payment.amount) };
    });
}

/** An instrument has a simulated history until a real one is imported. It is never stored, so nobody can confirm it. */
function addSimulatedHistory(ctx) {
  const { records: readStored } = ctx.dividends;
  ctx.dividends.records = async symbols => {
    const [found, simulate] = [await readStored(symbols), await simulator(ctx)];
    for (const [symbol, records] of found) if (records.every(row => row.action_id)) records.push(...simulate(symbol));
    return found;
  };
}

/** Records the simulated payments that an account's holdings have announced, for that account alone. The server pays them. */
async function schedulePayments({ ctx, past }, accountId, now) {
  const simulate = await simulator(ctx);
  const actions = [];
  for (const { symbol, date } of await ctx.db.query(SCHEDULED_TO, [accountId])) {
    if (ctx.instruments.get(symbol).state === 'delisted') continue;
    for (const { ex_date, pay_date, amount, franked_pct } of simulate(symbol).filter(each => each.ex_date > date)) {
      const terms = { amount, franked_pct: franked_pct ?? undefined, label: 'simulated' };
      const action = await planDividend(ctx, { symbol, ex_date, pay_date, confirm: true, ...terms });
      // Announcements of what has long been paid would only fill the inbox.
      actions.push({ ...action, only_account: accountId, announced_at: action.due_at < past.end ? now : null });
    }
  }
  await ctx.db.insertRows('corporate_actions', actions);
  return actions.filter(action => action.due_at <= now || !action.announced_at).length;
}

export async function setup(sandbox) {
  const { ctx, logins, isNew } = sandbox;
  addSimulatedHistory(ctx);

  const paidBefore = await ctx.db.one(
    'SELECT only_account FROM corporate_actions WHERE only_account IS NOT NULL LIMIT 1',
  );
  let scheduledOn;
  ctx.jobs.add({
    name: 'simulated_dividends',
    everyMs: 60_000,
    run(now) {
      const accountId = isNew ? logins.main?.account_id : paidBefore?.only_account;
      if (!accountId || scheduledOn === sydneyDate(now)) return 0;
      scheduledOn = sydneyDate(now);
      return schedulePayments(sandbox, accountId, now);
    },
  });
}
