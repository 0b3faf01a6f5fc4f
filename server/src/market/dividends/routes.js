import { MARKET_ZONES } from '#core/calendar/calendar';
import { dateIn } from '#core/calendar/dates';
import { lastYearOf } from '#core/market/dividendHistory';
import { sumOf } from '#core/money';
import { found } from '#core/refusal';
import { currency, date, decimal, listOf, slicePage, wholeListQuery, z } from '#platform/http';

const dividendSchema = z
  .object({
    ex_date: date,
    pay_date: date.nullable(),
    amount: decimal.describe("For each of today's units"),
    declared_amount: decimal.describe('For each unit of the time, before any later split'),
    franked_pct: decimal.nullable(),
    franking_credit: decimal.nullable().describe("For each of today's units"),
    is_special: z.boolean(),
    is_confirmed: z.boolean().describe('Whether operations have confirmed it for payment'),
    source: z.string().nullable(),
  })
  .openapi('Dividend');

export function addDividendRoutes(ctx) {
  ctx.http.route(
    {
      path: '/instruments/:symbol/dividends',
      summary: "An instrument's dividends or distributions, newest first",
      query: wholeListQuery,
      response: listOf(dividendSchema, {
        currency,
        next_ex_date: date.nullable(),
        trailing_amount: decimal.describe("The last twelve months' ordinary payments for each unit"),
      }),
    },
    async ({ params: { symbol }, query }) => {
      const instrument = found(ctx.instruments.get(symbol), 'Instrument');
      const today = dateIn(ctx.clock.now(), MARKET_ZONES[instrument.market]);
      const history = (await ctx.dividends.history([symbol])).get(symbol);
      return {
        ...slicePage(history.toReversed(), query),
        currency: instrument.currency,
        next_ex_date: history.find(payment => payment.ex_date > today)?.ex_date ?? null,
        trailing_amount: sumOf(lastYearOf(history, today), 'amount'),
      };
    },
  );
}
