import { MARKET_ZONES } from '#core/calendar/calendar';
import { dateIn, formatSydneyTime, instantAt } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';
import { PRICE_PLACES } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { id, positiveDecimal, symbol, z } from '../http/schemas.js';
import { applyAction, haltWhenDue, liftHalt } from './applyAction.js';

const day = z.iso.date('must be a date as YYYY-MM-DD');
const price = positiveDecimal(PRICE_PLACES);
const units = z.coerce.number().int().min(1).max(1_000_000);
const percent = z.coerce.string().regex(/^(100|\d{1,2}(\.\d{1,6})?)$/, 'must be a percentage from 0 to 100');
const target = { symbol: symbol.describe('The share or ETF') };
const effective = { date: day.optional().describe("The day it takes effect, in the market's zone (default: at once)") };
const invalid = message => new Refusal('invalid_request', message);

function listedSecurity(ctx, wanted) {
  const instrument = found(ctx.instruments.get(wanted), wanted);
  if (!['share', 'etf'].includes(instrument.class)) throw invalid('Corporate actions apply to shares and ETFs');
  const zone = MARKET_ZONES[instrument.market];
  return { ...instrument, today: dateIn(ctx.clock.now(), zone), startOf: date => instantAt(date, '00:00', zone) };
}

async function schedule(ctx, fields) {
  const name = `The ${fields.kind.replace('_', ' ')} of ${fields.symbol} on ${fields.date}`;
  const action = await ctx.db.transaction(async () => {
    const [added] = await ctx.db.insertRows('corporate_actions', [fields], 'ON CONFLICT DO NOTHING RETURNING *');
    if (!added) throw new Refusal('already_recorded', `${name} is already recorded, so nothing was changed.`);
    await haltWhenDue(ctx, added);
    return added;
  });
  await ctx.controls.load();
  const result = { subject: action.symbol, id: action.id };
  if (action.due_at > ctx.clock.now())
    return { ...result, message: `${name} applies at ${formatSydneyTime(action.due_at)}. Its id is ${action.id}.` };
  if (await applyAction(ctx, action)) return { ...result, message: `${name} is applied.` };
  return {
    ...result,
    message: `${name} applies once the venue has cancelled its open orders. It is halted until then.`,
  };
}

const hasTraded = (ctx, wanted, since = new Date(0)) =>
  ctx.db.one('SELECT FROM positions JOIN movements USING (account_id, symbol) WHERE symbol = $1 AND at >= $2 LIMIT 1', [
    wanted,
    since,
  ]);

async function scheduleChange(ctx, kind, input, terms) {
  const { today, startOf, state, market } = listedSecurity(ctx, input.symbol);
  if (state === 'delisted' && kind !== 'delisting') throw invalid(`${input.symbol} is no longer listed`);
  if (kind === 'split' && input.date && (await hasTraded(ctx, input.symbol, startOf(input.date)))) {
    throw invalid(
      `Holdings of ${input.symbol} have changed since ${input.date} began. Leave out the date to split all that is held now.`,
    );
  }
  if (kind === 'split' && !terms.price && !(await ctx.market.quote(input.symbol))) {
    throw invalid(`There is no quote for ${input.symbol}, so give the price at which fractions are paid`);
  }
  return schedule(ctx, {
    kind,
    symbol: input.symbol,
    date: input.date ?? today,
    terms: {
      ...terms,
      trades_from: input.date && ctx.controls.calendar().sessionFor({ market }, startOf(input.date)).opensAt,
    },
    due_at: input.date ? startOf(input.date) : ctx.clock.now(),
  });
}

export const corporateActionOperations = [
  {
    name: 'split',
    summary: 'Split or consolidate: "split AAPL 4 1" gives 4 units for every 1',
    positional: ['symbol', 'to', 'from'],
    input: z.object({
      ...target,
      to: units.describe('Units after'),
      from: units.describe('Units before'),
      ...effective,
      price: price
        .optional()
        .describe('The price after the split at which fractions are paid (default: the last price, rescaled)'),
    }),
    run(ctx, input) {
      if (input.to === input.from) throw invalid('That ratio changes nothing');
      return scheduleChange(ctx, 'split', input, { ratio: { from: input.from, to: input.to }, price: input.price });
    },
  },
  {
    name: 'change-symbol',
    summary: 'Carry holdings, plans and alerts over to a new symbol',
    positional: ['symbol', 'new_symbol'],
    input: z.object({
      ...target,
      new_symbol: symbol.regex(/^[A-Z0-9.]+$/, 'must be letters, digits and dots').describe('Its new symbol'),
      ...effective,
    }),
    async run(ctx, input) {
      const { new_symbol } = input;
      if (new_symbol === input.symbol || marketOf(new_symbol) !== marketOf(input.symbol))
        throw invalid('The new symbol must be another one in the same market');
      if ((await hasTraded(ctx, new_symbol)) || (await ctx.orders.openIn([new_symbol])).length > 0)
        throw invalid(`Customers have already traded ${new_symbol}`);
      return scheduleChange(ctx, 'symbol_change', input, { new_symbol });
    },
  },
  {
    name: 'delist',
    summary: 'End trading in an instrument, and pay its holders out if a price is given',
    positional: ['symbol'],
    input: z.object({
      ...target,
      ...effective,
      price: price.optional().describe('Cash paid for each unit, as in a takeover'),
    }),
    run: (ctx, input) => scheduleChange(ctx, 'delisting', input, { price: input.price }),
  },
  {
    name: 'dividend',
    summary: "Pay a share's cash dividend or a fund's distribution",
    positional: ['symbol', 'amount'],
    input: z.object({
      ...target,
      amount: price.describe("Cash for each unit, in the instrument's currency"),
      ex_date: day.describe('Units held before this day are entitled'),
      pay_date: day.optional().describe('The day it is paid (default: today)'),
      franked_pct: percent.optional().describe('The part that is franked (ASX only)'),
      company_tax_pct: z
        .enum(['25', '30'])
        .optional()
        .describe('The tax rate behind the franking credits (default: 30)'),
      withholding_pct: percent
        .optional()
        .describe('Withheld from the unfranked part (default: 15 in the US; 47 on the ASX without a TFN or ABN)'),
    }),
    run(ctx, { symbol: wanted, ex_date: date, pay_date: payDate, ...terms }) {
      const security = listedSecurity(ctx, wanted);
      if ((payDate ?? security.today) < date) throw invalid('Give a pay date that is on or after the ex-date');
      if (Number(terms.franked_pct) > 0 && security.market !== 'ASX')
        throw invalid('Only Australian dividends are franked');
      return schedule(ctx, {
        kind: security.class === 'etf' ? 'distribution' : 'dividend',
        symbol: wanted,
        date,
        terms: { ...terms, entitled_before: security.startOf(date) },
        due_at: payDate ? security.startOf(payDate) : ctx.clock.now(),
      });
    },
  },
  {
    name: 'withdraw-action',
    summary: 'Withdraw a corporate action that is not yet due',
    positional: ['id'],
    input: z.object({ id: id.describe("The action's id") }),
    run: (ctx, input) =>
      ctx.db.transaction(async () => {
        const withdrawn = await ctx.db.one('DELETE FROM corporate_actions WHERE id = $1 AND due_at > $2 RETURNING *', [
          input.id,
          ctx.clock.now(),
        ]);
        await liftHalt(ctx, found(withdrawn, 'Future corporate action'));
        return { subject: withdrawn.symbol, message: 'Withdrawn.' };
      }),
  },
];
