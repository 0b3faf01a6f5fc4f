import { distributionCover, GROWTH_YEARS } from '#core/catalogue/growth';
import { isCoin } from '#core/crypto/strategyLimit';
import { ratesAt } from '#core/fees/rates';
import { exampleMixes, MIX_KEYS } from '#core/plans/exampleMixes';
import { pastGrowth } from '#core/plans/pastGrowth';
import { checkAmount, planTermsSchema } from '#core/plans/terms';
import { cash, currency, date, listOf, z } from '#platform/http';
import { checkHasRate } from './runs/allocateRun.js';
import { growthSchema, planSchema } from './schemas.js';
import { checkLegs, symbolsOf } from './sources.js';

const pastRequest = planTermsSchema
  .pick({ legs: true, amount: true, currency: true, frequency: true })
  .extend({ years: z.int().min(1).max(GROWTH_YEARS.at(-1)).default(GROWTH_YEARS.at(-1)) });

const pastSchema = z.object({
  currency,
  growth: z
    .object({
      from: date,
      to: date,
      payments: z.int(),
      money_in: cash,
      value: cash,
      fees: cash.describe("Brokerage, FX fees and coins' spread, at today's rates"),
      points: z.array(growthSchema),
    })
    .nullable()
    .describe('Null unless every leg has about a year of prices'),
  without_prices: z.array(z.string()).describe('Legs with no past prices, or no exchange rates for them'),
  missing_income: z.array(z.string()).describe('Legs whose dividends or distributions are not all known'),
});

async function readPastGrowth(ctx, account, terms) {
  checkLegs(ctx, account, terms.legs);
  checkAmount(terms);
  const { quotes, fxRate } = await ctx.orders.marketFor(symbolsOf(terms));
  checkHasRate(terms, terms.currency, fxRate);
  const instruments = symbolsOf(terms).map(symbol => ctx.instruments.get(symbol));
  const returns = await ctx.catalogue.returns(instruments, terms);
  const legs = terms.legs.map((leg, at) => ({
    ...leg,
    ...returns[at],
    instrument: instruments[at],
    quote: quotes.get(leg.symbol),
  }));

  const growth = pastGrowth({ ...terms, legs }, { rates: ratesAt(ctx.controls.fees(), ctx.clock.now()), fxRate });
  function missesIncome({ instrument, distributions }) {
    const exDates = distributions.map(payment => payment.ex_date);
    return growth && !isCoin(instrument) && distributionCover(exDates, growth.from, growth.to) !== 'whole';
  }
  return {
    currency: terms.currency,
    growth,
    without_prices: symbolsOf({ legs: legs.filter(leg => !leg.history.some(step => step.value > 0)) }),
    missing_income: symbolsOf({ legs: legs.filter(missesIncome) }),
  };
}

/** What helps someone choose a mix. Neither looks at their circumstances, so both are general information. */
export function addChoosingRoutes(ctx) {
  ctx.http.route(
    {
      path: '/example-mixes',
      summary: 'Mixes that a plan can start from, of funds that are listed here. General information only.',
      response: listOf(z.object({ key: z.enum(MIX_KEYS), legs: planSchema.shape.legs })),
    },
    () => ({ items: exampleMixes(symbol => ctx.instruments.get(symbol)?.state === 'active') }),
  );
  ctx.access.accountRoute(
    {
      method: 'post',
      path: '/plans/past-growth',
      action: 'trade',
      summary: "What a plan's payments would have grown to over past years, after fees and before tax",
      body: pastRequest,
      response: pastSchema,
    },
    (account, { body }) => readPastGrowth(ctx, account, body),
  );
}
