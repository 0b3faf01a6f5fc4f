import assert from 'node:assert/strict';
import { MARKET_ZONES } from '#core/calendar/calendar';
import { addDays, instantAt } from '#core/calendar/dates';
import { dec } from '#core/money';
import { dayOf } from './outside/registry.js';

export const SECURITIES = ['AAPL', 'VOO', 'BHP.AX'];
const RATIOS = [
  { to: 2, from: 1 },
  { to: 3, from: 2 },
  { to: 4, from: 1 },
  { to: 1, from: 7 },
];

/** A security with no action half done, and the latest trading day that has begun for it. */
async function pickSecurity(world) {
  const symbol = world.random.pick(SECURITIES);
  const { db, controls } = world.ctx();
  const actions = await db.models.CorporateAction.findAll({ where: { symbol }, raw: true });
  if (world.backlog.has(symbol) || actions.some(action => !action.applied_at)) return null;
  const { market, currency } = world.instrument(symbol);
  const date = controls.calendar().tradingDayBefore(market, addDays(dayOf(symbol, world.clock.now()), 1));
  // US trades after the last trading day, as on a Friday night, belong to this one.
  const firstDay = market === 'US' ? addDays(controls.calendar().tradingDayBefore(market, date), 1) : date;
  const isSplitSince = actions.some(action => action.kind === 'split' && dayOf(symbol, action.applied_at) >= firstDay);
  return isSplitSince
    ? null
    : { symbol, market, currency, date, firstDay, isPaidFor: actions.some(action => action.date === date) };
}

/** Prices and the register change at once. A split that took effect in the last jump of the clock is entered rounds later. */
export async function splitSomething(world, lastRoundAt) {
  const { symbol, date, firstDay } = (await pickSecurity(world)) ?? {};
  if (!symbol) return;
  const terms = { symbol, ...world.random.pick(RATIOS) };
  const split = { ...terms, at: world.clock.now() };
  const enter = async more => void (split.id = (await world.operate('split', { ...terms, ...more })).id);

  const isLate = dayOf(symbol, lastRoundAt) < firstDay;
  if (isLate) world.backlog.set(symbol, () => enter({ date }));
  else await enter();
  world.count(isLate ? 'split entered late' : 'split');

  world.registry.splits.push(split);
  const quote = world.quotes.get(symbol);
  quote.bid = dec(quote.bid).times(terms.from).div(terms.to);
  for (const investor of world.investors) {
    const { venue } = investor;
    venue
      .openOrders()
      .filter(order => order.instrument.symbol === symbol)
      .forEach(venue.cancelUnasked);
    investor.mayOwe ||= isLate && terms.to < terms.from && world.registry.unitsOf(investor, symbol).gt(0);
  }
}

/** A dividend that has gone ex already, perhaps with capital. Operations sometimes take its cents for dollars, and put that right later. */
export async function payDividend(world) {
  const { symbol, market, currency, date, firstDay, isPaidFor } = (await pickSecurity(world)) ?? {};
  const paidAt = symbol && instantAt(date, '00:00', MARKET_ZONES[market]);
  if (!symbol || isPaidFor || paidAt > world.clock.now() || paidAt < world.fxRates[0].at) return;
  const amount = dec(world.quotes.get(symbol).bid).div(80).round(4);
  const terms = { symbol, ex_date: date, pay_date: date };

  async function enter(more, kind = 'dividend') {
    const { db } = world.ctx();
    world.registry.dividends.push({ symbol, currency, amount, firstDay });
    const { id } = await world.operate(kind, { ...terms, amount: amount.toFixed(), ...more });
    for (const { fx_rate: rate } of await db.models.Income.findAll({
      where: { action_id: id, currency: 'USD' },
      limit: 1,
    }))
      assert(world.fxRateAt(paidAt).eq(rate), `A dividend of ${date} took the rate ${rate}`);
    world.count(kind);
  }

  if (world.random.chance(0.6)) {
    await enter();
    if (world.random.chance(0.3)) await enter({ special: true });
    else await enter({}, 'capital-return');
    return;
  }
  const { id } = await world.operate('dividend', { ...terms, amount: amount.times(100).toFixed(), confirm: true });
  world.backlog.set(symbol, async () => {
    await world.operate('reverse-action', { id, reason: 'It was in cents' });
    for (const income of await world.ctx().db.models.Income.findAll({ where: { action_id: id }, raw: true }))
      world.investorOf(income).mayOwe = true;
    world.count('dividend reversed');
    await enter();
  });
}

export async function clearBacklog(world) {
  for (const enter of world.backlog.values()) await enter();
  world.backlog.clear();
}

/** Enters actions that never happened, over whatever has been traded. Gives a function that reverses them. */
export async function enterMistakes(world) {
  const ratio = () => world.random.pick(RATIOS);
  const mistakes = {
    demerge: { symbol: 'BHP.AX', new_symbol: 'S32.AX', ...ratio(), cost_pct: '7.1' },
    takeover: { symbol: 'AAPL', new_symbol: 'VOO', ...ratio(), cash: '3.33' },
    'chain-split': { symbol: 'BTC-USD', new_symbol: 'BCH-USD', ...ratio(), abandoned: world.random.chance(0.5) },
    airdrop: { symbol: 'ETH-USD', new_symbol: 'SHIB-USD', ...ratio() },
  };
  const ids = [];
  for (const [name, input] of Object.entries(mistakes)) ids.push((await world.operate(name, input)).id);
  return async () => {
    for (const id of ids) await world.operate('reverse-action', { id, reason: 'It never happened' });
    world.count('capital actions reversed');
  };
}
