import { ASSET_CLASSES, REGIONS } from '#core/catalogue/classify';
import { FACETS, MAX_COMPARED, readChoices, SORTS } from '#core/catalogue/filters';
import { cash, date, decimal, listOf, pageQuery, symbol, z } from '#platform/http';
import { factSourceSchema as source, instrumentSchema, searchText } from '#market/instruments';

const MAX_TOPICS = 8;

const text = z.string().nullable();
const figure = decimal.nullable();
const weighted = z.object({ name: z.string(), weight_pct: decimal });
const holding = weighted.extend({ symbol: text.default(null) });
const eachFacet = describe =>
  Object.fromEntries(Object.entries(FACETS).map(([name, facet]) => [name, describe(facet)]));

const fundFields = {
  ...instrumentSchema.pick({
    symbol: true,
    name: true,
    market: true,
    class: true,
    currency: true,
    state: true,
    leveraged: true,
    sample: true,
  }).shape,
  summary: z.string(),
  issuer: text,
  benchmark: text,
  category: text.describe("The publisher's own"),
  domicile: text.describe('The two-letter country in which the fund is set up'),
  asset_class: z.enum(ASSET_CLASSES).nullable(),
  region: z.enum(REGIONS).nullable(),
  sector: text.describe('The sector that the fund concentrates on'),
  hedged: z.boolean().nullable(),
  gearing: z.enum(FACETS.gearing.values).nullable(),
  expense_ratio_pct: figure,
  net_assets: figure.describe("In the fund's currency"),
  yield_pct: figure,
  franked_pct: figure.describe('The part of its distributions that was franked'),
  return_1y_pct: figure,
  return_3y_pct: figure.describe('A year, on average'),
  return_5y_pct: figure.describe('A year, on average'),
  holdings_count: z.int().nullable(),
  top_sectors: z.array(weighted).nullable(),
  countries: z.array(weighted).nullable(),
  inception: date.nullable(),
  distributions: text,
  pds_url: text.describe('The address of its product disclosure statement'),
  tmd_url: text.describe('The address of its target market determination'),
  sources: z.record(z.string(), source).describe('Where each known field came from'),
};

const fundDetailFields = {
  ...fundFields,
  top_holdings: z.array(holding).nullable(),
  has_derivative_weights: z.boolean().describe('The weights add up to well over 100%'),
};

export const fundSchema = z
  .object({
    ...fundDetailFields,
    similar: z.array(
      z
        .object(fundFields)
        .pick({ symbol: true, name: true, market: true, sample: true, expense_ratio_pct: true, sources: true }),
    ),
  })
  .openapi('Fund');

export const fundListSchema = listOf(
  z.object({ ...fundFields, matched_holding: weighted.nullable().default(null) }).openapi('ListedFund'),
  {
    total: z.int(),
    facets: z
      .object(eachFacet(() => z.array(z.object({ value: z.string(), count: z.int() }))))
      .nullable()
      .describe('On the first page'),
  },
);

function filterSchema({ values }) {
  const choices = z.string().max(2000);
  if (!values) return choices.optional().describe('Values from `facets`, joined by |');
  const allowed = `${values.join(', ')}, or several joined by |`;
  return choices
    .refine(given => readChoices(given).every(value => values.includes(value)), `use ${allowed}`)
    .optional()
    .describe(allowed);
}

export const fundQuery = pageQuery.extend({
  q: searchText,
  topic: searchText
    .refine(given => readChoices(given).length <= MAX_TOPICS, `give at most ${MAX_TOPICS} alternatives`)
    .describe("Words in the fund's own name or index, with alternatives joined by |"),
  sort: z.enum(SORTS).optional(),
  ...eachFacet(filterSchema),
});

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

const isPartial = z.boolean().describe('Some holdings are not known, so the figure is a floor');

export const comparisonSchema = z.object({
  funds: z.array(z.object(fundDetailFields)),
  overlaps: z.array(
    z.object({
      symbols: z.array(z.string()),
      sources: z.array(source.nullable()),
      known_pcts: z.array(decimal).describe('How much of each fund could be compared'),
      overlap_pct: figure,
      is_partial: isPartial,
      shared_count: z.int(),
      shared: z.array(holding.extend({ weights_pct: z.array(decimal) })),
    }),
  ),
});

export const accountOverlapSchema = z.object({
  owned_pct: figure.describe("The part of the fund that is in what the account's other holdings also hold"),
  is_partial: isPartial,
  is_held: z.boolean(),
  other_positions: z.int(),
  source: source.nullable(),
  shared_count: z.int(),
  shared: z.array(holding),
  positions: z.array(z.object({ symbol: z.string(), name: z.string(), overlap_pct: decimal, is_partial: isPartial })),
});

const share = z.object({ value: cash, weight_pct: decimal });

export const lookThroughSchema = z.object({
  total_value: cash.describe('Holdings without cash. Every value is in AUD.'),
  sectors: z.array(share.extend({ name: z.string() })),
  unknown_sectors: share,
  companies: z.array(
    share.extend({
      name: z.string(),
      symbol: text,
      held_through: z.array(z.string()),
    }),
  ),
  company_count: z.int(),
  other_companies: share,
  not_companies: share,
  unknown_companies: share,
  unpriced: z.array(z.string()).describe('Holdings left out for want of a price'),
  sources: z.array(z.object({ symbol: z.string(), sectors: source.nullable(), holdings: source.nullable() })),
});
