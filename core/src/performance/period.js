import { addDays } from '../calendar/dates.js';
import { FX_SYMBOL } from '../instruments/symbols.js';
import { dayNumber, ratesOfReturn, timeWeighted } from './rates.js';
import { addDay, copyTally, NEVER_HELD } from './tally.js';

const PARTS = ['price', 'income', 'fees'];

/** Adds the records of days to a period's, and to each holding's flows. */
function withRecords(period, records) {
  const added = {};
  for (const { number, flows } of records) {
    for (const [symbol, amount] of flows) (added[symbol] ??= [...(period.flows[symbol] ?? [])]).push([number, amount]);
  }
  return { ...period, days: [...period.days, ...records], flows: { ...period.flows, ...added } };
}

/** A period: the tallies before `from` and at its end, and the `records` of the days between. */
export function periodOf({ from, opening, closing, records }) {
  const date = addDays(from, -1);
  const eve = { date, number: dayNumber(date), value: opening.value, inflow: 0, outflow: 0 };
  return withRecords({ opening, closing, days: [eve], flows: {} }, records);
}

/** The period with one more day, as `addDay` takes it. The one given is left as it was. */
export function extendPeriod(period, day) {
  const closing = copyTally(period.closing);
  return withRecords({ ...period, closing }, [addDay(closing, day)]);
}

const between = (days, start, flows, end) => [[days[0].number, -start], ...flows, [days.at(-1).number, end]];

/** The values, gain and rates of whatever was worth each day's `value` after its flows. */
export function resultOf(days) {
  const [start, end] = [days[0].value, days.at(-1).value];
  const flows = [];
  for (const { number, inflow, outflow } of days) {
    if (inflow) flows.push([number, -inflow]);
    if (outflow) flows.push([number, outflow]);
  }
  const deposits = flows.reduce((sum, [, amount]) => sum - amount, 0);
  const values = { start_value: start, end_value: end, net_deposits: deposits };
  if (start === null || end === null) return { ...values, gain: null, ...ratesOfReturn() };
  const rates = { overTime: timeWeighted(days), days: days.length - 1, flows: between(days, start, flows, end) };
  return { ...values, gain: end - start - deposits, ...ratesOfReturn(rates) };
}

/** Currency is what the other parts leave of the gain. */
const partsOf = (gain, { price, income, fees }) =>
  gain === null
    ? { price: null, currency: null, income, fees }
    : { price, currency: gain - price - income - fees, income, fees };

function holdingResult(period, symbol, start, end) {
  const moved = field => Math.round(end[field] - start[field]);
  const isKnown = start.value !== null && end.value !== null;
  const gain = isKnown ? moved('value') - moved('invested') + moved('income') : null;
  const rates = {
    overTime: moved('total_losses') > 0 ? -1 : end.growth / start.growth - 1,
    days: moved('days'),
    flows: between(period.days, start.value, period.flows[symbol] ?? [], end.value),
  };
  return {
    symbol,
    qty: end.qty,
    days: rates.days,
    start_value: start.value,
    end_value: end.value,
    net_invested: moved('invested'),
    gain,
    parts: partsOf(gain, { price: moved('price'), income: moved('income'), fees: moved('fees') }),
    ...ratesOfReturn(isKnown ? rates : undefined),
  };
}

const biggestGainFirst = (a, b) =>
  (a.gain === null) - (b.gain === null) || b.gain - a.gain || (a.symbol < b.symbol ? -1 : 1);

function holdingResults(period) {
  return Object.entries(period.closing.holdings)
    .flatMap(([symbol, end]) => {
      const start = period.opening.holdings[symbol] ?? NEVER_HELD;
      return end.days > start.days || end.changes > start.changes ? [holdingResult(period, symbol, start, end)] : [];
    })
    .sort(biggestGainFirst);
}

/** A period's figures in cents: the account's, and those of its `holdings` and `cash`, which add up to them. */
export function summarise(period) {
  const { opening, closing } = period;
  const account = resultOf(period.days);
  const holdings = holdingResults(period);
  const ofHoldings = read => holdings.reduce((sum, holding) => sum + read(holding), 0);
  const ofCash = { price: 0, income: closing.income - opening.income, fees: closing.fees - opening.fees };
  const cashGain = account.gain === null ? null : account.gain - ofHoldings(holding => holding.gain);
  const parts = PARTS.map(part => [part, ofCash[part] + ofHoldings(holding => holding.parts[part])]);
  return {
    ...account,
    parts: partsOf(account.gain, Object.fromEntries(parts)),
    holdings,
    cash: { gain: cashGain, parts: partsOf(cashGain, ofCash) },
    missing: [
      ...(opening.lacks_rate || closing.lacks_rate ? [FX_SYMBOL] : []),
      ...holdings.filter(holding => holding.gain === null).map(holding => holding.symbol),
    ],
  };
}
