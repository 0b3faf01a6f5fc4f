import { ASSET_CLASSES, REGIONS } from '#core/catalogue/classify';
import { FACETS, FIGURE_SORTS, readChoices, SORTS } from '#core/catalogue/filters';
import { date, decimal, listOf, pageQuery, z } from '#platform/http';
import { factSourceSchema as source, instrumentSchema, searchText } from '#market/instruments';

const MAX_TOPICS = 8;

const text = z.string().nullable();
const figure = decimal.nullable();
const weighted = z.object({ name: z.string(), weight_pct: decimal });
export const holding = weighted.extend({ symbol: text.default(null) });
const eachFacet = describe =>
  Object.fromEntries(Object.entries(FACETS).map(([name, facet]) => [name, describe(facet)]));

const only = (schema, fields) => schema.pick(Object.fromEntries(fields.map(field => [field, true])));

const LISTING = ['symbol', 'name', 'market', 'class', 'currency', 'state', 'leveraged', 'sample'];
const IN_A_ROW = [...LISTING, 'gearing', ...FIGURE_SORTS];

const fundFields = {
  ...only(instrumentSchema, LISTING).shape,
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

export const fundDetailFields = {
  ...fundFields,
  top_holdings: z.array(holding).nullable(),
  has_derivative_weights: z.boolean().describe('The weights add up to well over 100%'),
};

const otherFund = z
  .object(fundFields)
  .pick({ symbol: true, name: true, market: true, sample: true, expense_ratio_pct: true, sources: true });

export const fundSchema = z
  .object({
    ...fundDetailFields,
    stand_in: z
      .object(fundDetailFields)
      .pick({ symbol: true, top_holdings: true, top_sectors: true, sources: true })
      .nullable()
      .describe('A fund on the same index whose holdings are better known'),
    similar: z.array(otherFund),
    cheaper: z
      .array(
        otherFund.extend({
          same: z.enum(['index', 'market', 'holdings']),
          overlap_pct: figure.default(null).describe('Null unless it matched by its holdings'),
        }),
      )
      .describe('Funds with the same exposure and a lower fee'),
  })
  .openapi('Fund');

// A list leaves these to the fund's own route. Sources alone would be half of a page.
export const listedFundSchema = z.object(fundFields).omit({
  sources: true,
  category: true,
  domicile: true,
  franked_pct: true,
  countries: true,
  pds_url: true,
  tmd_url: true,
});
export const fundRowSchema = only(listedFundSchema, IN_A_ROW);

export const fundListSchema = listOf(
  listedFundSchema.extend({ matched_holding: weighted.nullable().default(null) }).openapi('ListedFund'),
  {
    total: z.int(),
    facets: z
      .object(eachFacet(() => z.array(z.object({ value: z.string(), count: z.int() }))))
      .nullable()
      .describe('On the first page, unless `detail` is `row`'),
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
  detail: z
    .enum(['full', 'row'])
    .default('full')
    .describe(`With \`row\`, each fund has only ${IN_A_ROW.join(', ')} and matched_holding`),
  ...eachFacet(filterSchema),
});
