import { contentsOfInstrument } from '#core/catalogue/contents';
import { yearlyFees } from '#core/catalogue/fundFees';
import { lookThrough, overlapWithPositions } from '#core/catalogue/lookThrough';
import { listsBehind, relationOf, withTopShared } from '#core/catalogue/overlap';
import { found } from '#core/refusal';
import { openFunds } from './openFunds.js';

const COMPANIES_SHOWN = 12;
const COUNTRIES_SHOWN = 8;

/** What an account's holdings amount to, seen through its funds. */
export function createHeldFunds(ctx, snapshots) {
  async function positionsOf(account) {
    const { positions } = await ctx.accounts.value(account);
    const snapshot = await snapshots.current();
    const opened = await openFunds(
      ctx,
      snapshot,
      positions.map(({ symbol }) => symbol),
    );
    const funds = new Map(opened.map(entry => [entry.fund.symbol, entry]));
    return positions.map(({ symbol, market_value_aud }) => {
      const instrument = ctx.instruments.get(symbol);
      const sector = instrument.sector ?? snapshot.sectorsOfShares.get(symbol);
      const country = snapshot.countriesOfShares.get(symbol);
      const { fund, contents = contentsOfInstrument({ ...instrument, sector, country }) } = funds.get(symbol) ?? {};
      return { symbol, name: instrument.name, value: market_value_aud, contents, fund };
    });
  }

  return {
    async overlapWithAccount(account, symbol) {
      const { fund, contents } = found((await openFunds(ctx, await snapshots.current(), [symbol]))[0], 'Fund');
      const positions = await positionsOf(account);
      const others = positions.filter(position => position.symbol !== symbol);
      const overlap = withTopShared(overlapWithPositions(contents, others));
      return {
        ...overlap,
        positions: overlap.positions.map(position => ({
          ...position,
          is_same_index: Boolean(position.fund) && relationOf(fund, position.fund) === 'same_index',
        })),
        is_held: others.length < positions.length,
        other_positions: others.length,
        source: contents.sources.holdings,
        lists: listsBehind([contents, ...overlap.positions.map(position => position.contents)]),
      };
    },

    async lookThrough(account) {
      const positions = await positionsOf(account);
      const priced = positions.filter(({ value }) => value?.gt(0));
      const withFee = ({ symbol, value, fund }) => ({ symbol, value, expense_ratio_pct: fund.expense_ratio_pct });
      return {
        ...lookThrough(priced, { companyLimit: COMPANIES_SHOWN, countryLimit: COUNTRIES_SHOWN }),
        fees: yearlyFees(priced.filter(({ fund }) => fund).map(withFee)),
        unpriced: positions.filter(({ value }) => value === null).map(({ symbol }) => symbol),
        sources: positions
          .filter(({ fund }) => fund)
          .map(({ symbol, fund, contents }) => ({
            symbol,
            ...contents.sources,
            fee: fund.sources.expense_ratio_pct ?? null,
            inner: contents.lists.filter(list => list.symbol !== symbol),
          })),
      };
    },
  };
}
