import { Op } from 'sequelize';
import { historyOf } from '#core/market/dividendHistory';
import { createImportStore } from './importStore.js';
import { models } from './models.js';
import { addDividendRoutes } from './routes.js';

async function rowsBySymbol(Model, symbols, filter) {
  const found = new Map(symbols.map(symbol => [symbol, []]));
  const where = { symbol: symbols, ...filter };
  for (const row of await Model.findAll({ where, raw: true })) found.get(row.symbol).push(row);
  return found;
}

function setup(ctx) {
  const { Dividend, UnitChange } = ctx.db.models;
  addDividendRoutes(ctx);

  ctx.hooks.on({
    async onCorporateAction({ kind, symbol, new_symbol, date, ratio }) {
      if (kind === 'split') await UnitChange.create({ symbol, date, ratio });
      if (!new_symbol) return;
      // A file may already have given a payment under the new symbol, and then that one stands.
      for (const { ex_date, is_special } of await Dividend.findAll({ where: { symbol: new_symbol, action_id: null } }))
        await Dividend.destroy({ where: { symbol, ex_date, is_special, action_id: null } });
      for (const Model of [Dividend, UnitChange]) await Model.update({ symbol: new_symbol }, { where: { symbol } });
    },
  });

  return {
    store: createImportStore(ctx.db),
    /** A Map from each symbol to its imported and confirmed records, as they were declared, from the ex-date `since` on. */
    records: (symbols, since) => rowsBySymbol(Dividend, symbols, since && { ex_date: { [Op.gte]: since } }),
    /** A Map from each symbol to its payments, as `historyOf` gives them. */
    async history(symbols, since) {
      const [records, splits] = await Promise.all([
        ctx.dividends.records(symbols, since),
        rowsBySymbol(UnitChange, symbols),
      ]);
      return new Map(symbols.map(symbol => [symbol, historyOf(records.get(symbol), splits.get(symbol))]));
    },
    addConfirmed: record => Dividend.create(record),
    removeConfirmed: actionId => Dividend.destroy({ where: { action_id: actionId } }),
  };
}

export const dividendsArea = { name: 'dividends', needs: ['db', 'http', 'instruments'], models, setup };
