import { givenDate } from '#core/calendar/schemas';
import { CLASSES } from '#core/instruments/symbols';
import { writeCents } from '#core/performance/cents';
import { date, decimal, symbol, z } from '#platform/http';

const hundredths = z.preprocess(count => (Number.isInteger(count) ? writeCents(count) : count), z.string());
const aud = hundredths;
const knownAud = aud.nullable();
const percent = hundredths.nullable();

export const performanceQuery = z.object({
  from: givenDate().optional().describe("By default, and at the earliest, the account's first day"),
  to: givenDate().optional().describe('By default, and at the latest, today'),
  benchmark: symbol.optional().describe('An ETF into which the same flows are put'),
  max_points: z.coerce.number().int().min(2).optional().describe('Thins the daily points, keeping both ends and gaps'),
});

const parts = z
  .object({ price: knownAud, currency: knownAud, income: aud, fees: aud })
  .describe('They add up to the gain. Income is after tax withheld, and fees are negative.');

const result = {
  end_value: knownAud,
  gain: knownAud,
  time_weighted_pct: percent.describe('For the period'),
  time_weighted_yearly_pct: percent,
  money_weighted_pct: percent.describe('A year'),
  money_weighted_period_pct: percent,
};

const holding = z.object({
  symbol: z.string(),
  name: z.string(),
  class: z.enum(CLASSES),
  qty: decimal.describe('At the end of the period'),
  days: z.int().describe('On which it was held'),
  start_value: knownAud,
  net_invested: aud.describe('Purchases less sales'),
  ...result,
  parts,
});

const point = z.object({
  date,
  value: knownAud,
  net_deposits: aud.describe('The start value and the net deposits since'),
  benchmark: knownAud,
});

export const performanceSchema = z
  .object({
    from: date,
    to: date,
    days: z.int(),
    is_live: z.boolean().describe('Whether it ends today, at the latest prices'),
    start_value: knownAud,
    net_deposits: aud,
    ...result,
    parts,
    missing: z.array(z.string()).describe('Symbols without a price at the start or the end'),
    points: z.array(point).describe('Oldest first, from the day before `from`'),
    holdings: z.array(holding).describe('Sold ones too, with the biggest gain first'),
    cash: z.object({ gain: knownAud, parts }).describe('What the holdings leave of the gain'),
    benchmark: z.object({ symbol: z.string(), name: z.string(), ...result }).nullable(),
  })
  .openapi('Performance');
