import { newestFact, sourceOf } from '#core/catalogue/facts';
import { isOverweight, TOP_HOLDINGS } from '#core/catalogue/holdings';
import { countriesOf } from '#core/catalogue/lookThrough';
import { overlapsAmong } from '#core/catalogue/overlap';
import { summarise } from '#core/catalogue/summary';
import { found } from '#core/refusal';
import { cheaperFunds } from './cheaperFunds.js';
import { openFunds } from './openFunds.js';
import { readFunds } from './readFunds.js';
import { similarFunds } from './similarFunds.js';

export const withSummary = fund => ({ summary: summarise(fund), ...fund });

function inDetail({ fund, lists }) {
  const newest = newestFact(lists.complete, lists.largest);
  return {
    ...withSummary(fund),
    top_holdings: newest?.value.slice(0, TOP_HOLDINGS) ?? null,
    has_derivative_weights: Boolean(newest) && isOverweight(newest.value),
    sources: { ...fund.sources, ...(newest && { top_holdings: sourceOf(newest) }) },
  };
}

/** What the catalogue can say about a fund, and about several side by side. */
export function createResearch(ctx, snapshots) {
  const open = async symbols => openFunds(ctx, await snapshots.current(), symbols);

  return {
    async page(symbol) {
      const entry = found((await open([symbol]))[0], 'Fund');
      const twin = entry.contents.sources.holdings?.stand_in;
      const snapshot = await snapshots.current();
      return {
        ...inDetail(entry),
        stand_in: twin ? inDetail((await readFunds(ctx, [twin]))[0]) : null,
        similar: similarFunds(entry.fund, snapshot.funds),
        cheaper: await cheaperFunds(ctx, snapshot, entry.fund),
      };
    },

    async compare(symbols) {
      const opened = await open(symbols);
      const entries = symbols.map(symbol =>
        found(
          opened.find(({ fund }) => fund.symbol === symbol),
          `Fund ${symbol}`,
        ),
      );
      return {
        funds: entries.map(inDetail),
        countries: entries.map(({ fund: { symbol }, contents }) => ({
          symbol,
          parts: countriesOf(contents),
          source: contents.sources.countries,
        })),
        overlaps: overlapsAmong(entries),
      };
    },

    overlaps: async symbols =>
      overlapsAmong(await open(symbols)).map(pair => ({ ...pair, overlap_pct: pair.overlap_pct?.toFixed() ?? null })),
  };
}
