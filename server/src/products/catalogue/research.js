import { sourceOf } from '#core/catalogue/describeFund';
import { newestFact } from '#core/catalogue/facts';
import { isOverweight, TOP_HOLDINGS, totalWeight } from '#core/catalogue/holdings';
import { contentsOfFund, contentsOfInstrument, lookThrough, overlapWithPositions } from '#core/catalogue/lookThrough';
import { asShare, overlapOf } from '#core/catalogue/overlap';
import { summarise } from '#core/catalogue/summary';
import { found } from '#core/refusal';
import { readFunds } from './readFunds.js';
import { similarFunds } from './similarFunds.js';

const COMPANIES_SHOWN = 12;

export const withSummary = fund => ({ ...fund, summary: summarise(fund) });

const bySymbol = entries => new Map(entries.map(entry => [entry.fund.symbol, entry]));
const holdingsSource = ({ complete, largest }) => ((complete ?? largest) ? sourceOf(complete ?? largest) : null);
const withTopShared = overlap => ({
  ...overlap,
  shared_count: overlap.shared.length,
  shared: overlap.shared.slice(0, TOP_HOLDINGS),
});

function inDetail({ fund, lists }) {
  const newest = newestFact(lists.complete, lists.largest);
  return {
    ...withSummary(fund),
    top_holdings: newest?.value.slice(0, TOP_HOLDINGS) ?? null,
    has_derivative_weights: Boolean(newest) && isOverweight(newest.value),
    sources: { ...fund.sources, ...(newest && { top_holdings: sourceOf(newest) }) },
  };
}

function overlapsAmong(entries) {
  const contents = entries.map(({ fund, lists }) => contentsOfFund(fund, lists));
  return entries.flatMap((first, a) =>
    entries.slice(a + 1).map((second, after) => ({
      symbols: [first.fund.symbol, second.fund.symbol],
      sources: [holdingsSource(first.lists), holdingsSource(second.lists)],
      known_pcts: [a, a + 1 + after].map(at => asShare(totalWeight(contents[at].holdings), true)),
      ...withTopShared(overlapOf(contents[a], contents[a + 1 + after])),
    })),
  );
}

/** What the catalogue can say about a fund, several funds side by side, and an account's holdings. */
export function createResearch(ctx, snapshots) {
  const readFund = async symbol => found((await readFunds(ctx, [symbol]))[0], 'Fund');

  async function positionsOf(account) {
    const { positions } = await ctx.accounts.value(account);
    const { sectorsOfShares } = await snapshots.current();
    const symbols = positions.map(({ symbol }) => symbol);
    const funds = bySymbol(await readFunds(ctx, symbols));
    return positions.map(({ symbol, market_value_aud }) => {
      const instrument = ctx.instruments.get(symbol);
      const { fund, lists } = funds.get(symbol) ?? {};
      const contents = fund
        ? contentsOfFund(fund, lists)
        : contentsOfInstrument({ ...instrument, sector: instrument.sector ?? sectorsOfShares.get(symbol) });
      return { symbol, name: instrument.name, value: market_value_aud, contents, fund, lists };
    });
  }

  return {
    async page(symbol) {
      const entry = await readFund(symbol);
      return { ...inDetail(entry), similar: similarFunds(entry.fund, (await snapshots.current()).funds) };
    },

    async compare(symbols) {
      const funds = bySymbol(await readFunds(ctx, symbols));
      const entries = symbols.map(symbol => found(funds.get(symbol), `Fund ${symbol}`));
      return { funds: entries.map(inDetail), overlaps: overlapsAmong(entries) };
    },

    async overlaps(symbols) {
      const overlaps = overlapsAmong(await readFunds(ctx, symbols));
      return overlaps.map(overlap => ({ ...overlap, overlap_pct: overlap.overlap_pct?.toFixed() ?? null }));
    },

    async overlapWithAccount(account, symbol) {
      const { fund, lists } = await readFund(symbol);
      const positions = await positionsOf(account);
      const others = positions.filter(position => position.symbol !== symbol);
      return {
        ...withTopShared(overlapWithPositions(contentsOfFund(fund, lists), others)),
        is_held: others.length < positions.length,
        other_positions: others.length,
        source: holdingsSource(lists),
      };
    },

    async lookThrough(account) {
      const positions = await positionsOf(account);
      return {
        ...lookThrough(
          positions.filter(({ value }) => value?.gt(0)),
          { companyLimit: COMPANIES_SHOWN },
        ),
        unpriced: positions.filter(({ value }) => value === null).map(({ symbol }) => symbol),
        sources: positions
          .filter(({ fund }) => fund)
          .map(({ symbol, fund, lists }) => ({
            symbol,
            sectors: fund.sources.top_sectors ?? null,
            holdings: holdingsSource(lists),
          })),
      };
    },
  };
}
