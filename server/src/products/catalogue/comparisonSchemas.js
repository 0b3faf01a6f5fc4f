import { MAX_COMPARED } from '#core/catalogue/filters';
import { GROWTH_YEARS } from '#core/catalogue/growth';
import { cash, date, decimal, symbol, z } from '#platform/http';
import { factSourceSchema as source } from '#market/instruments';
import { fundDetailFields, holding } from './schemas.js';

const figure = decimal.nullable();

export const comparisonQuery = z.object({
  symbols: z
    .string()
    .transform(given => [
      ...new Set(
        given
          .toUpperCase()
          .split(',')
          .map(part => part.trim()),
      ),
    ])
    .pipe(z.array(symbol).max(MAX_COMPARED, `compare at most ${MAX_COMPARED} funds`)),
});

export const growthQuery = comparisonQuery.extend({
  years: z.enum(GROWTH_YEARS.map(String)).default('1').transform(Number),
});

const isPartial = z.boolean().describe('Some holdings are not known, so the figure is a floor');
const usedSource = z.object({
  ...source.shape,
  stand_in: z.string().nullable().default(null).describe('The fund on the same index whose figures were used'),
});
const lists = z
  .array(usedSource.extend({ symbol: z.string() }))
  .describe('The lists of holdings that were used, with those of funds inside funds');
const sharedHolding = holding.extend({
  is_rest: z.boolean().describe('The part of the named fund whose holdings are not known'),
});

export const pairOverlapSchema = z.object({
  symbols: z.array(z.string()),
  sources: z.array(usedSource.nullable()),
  lists,
  known_pcts: z.array(decimal).describe('How much of each fund could be compared'),
  overlap_pct: figure,
  is_partial: isPartial,
  relation: z
    .enum(['same_index', 'different_markets', 'different_assets'])
    .nullable()
    .describe('What the two funds set out to hold'),
  shared_count: z.int(),
  shared: z.array(sharedHolding.extend({ weights_pct: z.array(decimal) })),
});

export const comparisonSchema = z.object({
  funds: z.array(z.object(fundDetailFields)),
  countries: z.array(
    z.object({
      symbol: z.string(),
      parts: z.array(z.object({ name: z.string(), weight_pct: decimal })),
      source: usedSource.nullable(),
    }),
  ),
  overlaps: z.array(pairOverlapSchema),
});

export const growthSchema = z.object({
  from: date.nullable(),
  to: date.nullable(),
  funds: z.array(
    z.object({
      symbol: z.string(),
      points: z.array(z.object({ date, value: cash })).describe('What AUD 10,000 became, week by week'),
      return_pct: figure.describe('Over the whole period'),
      lacks_rates: z.boolean().describe('Some days are left out for want of an exchange rate'),
      distributions: z.object({
        cover: z.enum(['whole', 'part', 'none']).describe('How much of the period the known payments cover'),
        count: z.int(),
        sources: z.array(z.string()),
      }),
    }),
  ),
});

export const accountOverlapSchema = z.object({
  owned_pct: figure.describe("The part of the fund that is in what the account's other holdings also hold"),
  is_partial: isPartial,
  is_held: z.boolean(),
  other_positions: z.int(),
  source: usedSource.nullable(),
  lists,
  shared_count: z.int(),
  shared: z.array(sharedHolding),
  positions: z.array(
    z.object({
      symbol: z.string(),
      name: z.string(),
      overlap_pct: decimal,
      is_partial: isPartial,
      is_same_index: z.boolean(),
    }),
  ),
});

const share = z.object({ value: cash, weight_pct: decimal });
const namedShare = share.extend({ name: z.string() });

export const lookThroughSchema = z.object({
  total_value: cash.describe('Holdings without cash. Every value is in AUD.'),
  sectors: z.array(namedShare),
  unknown_sectors: share,
  countries: z.array(namedShare),
  other_countries: share,
  unknown_countries: share,
  companies: z.array(namedShare.extend({ symbol: z.string().nullable(), held_through: z.array(z.string()) })),
  company_count: z.int(),
  other_companies: share,
  not_companies: share,
  unknown_companies: share,
  fees: z.object({
    yearly_fee: cash.nullable().describe('Of the funds whose fee is known, at their value today'),
    expense_ratio_pct: figure,
    funds: z.array(
      z.object({ symbol: z.string(), value: cash, expense_ratio_pct: figure, yearly_fee: cash.nullable() }),
    ),
  }),
  unpriced: z.array(z.string()).describe('Holdings left out for want of a price'),
  sources: z.array(
    z.object({
      symbol: z.string(),
      sectors: usedSource.nullable(),
      countries: usedSource.nullable(),
      holdings: usedSource.nullable(),
      fee: source.nullable(),
      inner: lists,
    }),
  ),
});
