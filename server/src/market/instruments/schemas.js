import { CLASSES, MARKETS, SEARCH_CLASSES } from '#core/instruments/symbols';
import { currency, date, decimal, pageQuery, z } from '#platform/http';

export const instrumentSchema = z
  .object({
    symbol: z.string(),
    market: z.enum(MARKETS),
    class: z.enum(CLASSES),
    name: z.string(),
    currency,
    underlying: z.string().nullable(),
    expiry: date.nullable(),
    strike: decimal.nullable(),
    right: z.enum(['call', 'put']).nullable(),
    multiplier: z.int(),
    state: z.enum(['active', 'delisted']),
    leveraged: z.boolean().describe('A leveraged or inverse fund'),
    sample: z.boolean().describe('A fictional fund'),
    sector: z.string().nullable(),
    domicile: z.string().nullish().describe("The issuer's two-letter country, if research gives it"),
    price_step: decimal.nullish().describe("A coin's tick, if it is not 0.0000000001"),
    qty_step: decimal.nullish().describe("What a coin's quantity is a multiple of, if not 0.00000001"),
    min_qty: decimal.nullish().describe("The provider's smallest order of a coin"),
    min_amount: decimal.nullish().describe("The provider's smallest order of a coin in USD, before the spread"),
    fractional: z.boolean().nullish().describe('False for a US share or ETF that trades only in whole units'),
    overnight: z.boolean().nullish().describe('False for a US ETF that trades only in regular hours'),
  })
  .openapi('Instrument');

export const factSourceSchema = z
  .object({
    source: z.string().nullable(),
    as_of: date.nullable(),
    inferred: z.boolean().describe("Worked out from the fund's name or index"),
  })
  .openapi('FactSource');

export const searchText = z.string().trim().max(200).optional();

export const instrumentQuery = pageQuery.extend({
  q: searchText,
  class: z.enum([...new Set([...CLASSES, ...Object.keys(SEARCH_CLASSES)])]).optional(),
  market: z.enum(MARKETS).optional(),
  samples: z.stringbool().optional().describe('False leaves out fictional funds'),
});
