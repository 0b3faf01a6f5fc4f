import { givenDate } from '#core/calendar/schemas';
import { PRICE_PLACES } from '#core/money';
import { positiveDecimal, symbol, z } from '#platform/http';
import { previewAction } from './previewAction.js';
import { recordAction } from './recordAction.js';

const day = givenDate();
export const price = positiveDecimal(PRICE_PLACES);
export const units = z.coerce
  .number()
  .int('must be a whole number: give 0.6275 for 1 as 6275 for 10000')
  .min(1)
  .max(1_000_000);
export const percent = z.coerce.string().regex(/^(100|\d{1,2}(\.\d{1,6})?)$/, 'must be a percentage from 0 to 100');
export const newSymbol = symbol.regex(/^[A-Z0-9.]+(-USD)?$/, 'must be letters, digits and dots');
export const target = { symbol: symbol.describe('The share or ETF') };
export const effective = {
  date: day.optional().describe("The day it takes effect, in the market's zone (default: at once). It may be past."),
};
export const payment = {
  amount: price.describe("Cash for each unit, in the instrument's currency"),
  ex_date: day.describe('Units held before this day are entitled'),
  pay_date: day.optional().describe('The day it is paid (default: today)'),
};

/** The `preview` and `run` of an operation that records what `plan` makes of its input. */
export const recording = (plan, checkIsNew = () => {}) => ({
  async preview(ctx, input) {
    await checkIsNew(ctx, input);
    return previewAction(ctx, await plan(ctx, input));
  },
  run: async (ctx, input) => recordAction(ctx, await plan(ctx, input), () => checkIsNew(ctx, input)),
});
