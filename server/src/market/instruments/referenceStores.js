import { inBatches } from '#platform/runtime';
import { replacing } from './sql.js';

// A store keeps facts by symbol and field. `read(symbols)` gives a Map from symbol to its facts, and
// `write(changes)` takes `[{ symbol, facts, fields }]`, where `fields` names the facts that are new.
// `remove(symbol)` forgets all of a symbol's.

const jsonStore = (db, Model) => ({
  async read(symbols) {
    const rows = await Model.findAll({ where: { symbol: symbols }, raw: true });
    return new Map(rows.map(row => [row.symbol, row.facts]));
  },
  write(changes) {
    const rows = changes.map(({ symbol, facts }) => ({ symbol, facts }));
    return db.insertRows(Model.tableName, rows, replacing('symbol', ['facts']));
  },
  remove: symbol => Model.destroy({ where: { symbol } }),
});

const PRICE_FIELDS = ['open', 'high', 'low', 'close', 'volume', 'source', 'as_of', 'saved_at'];

/** A symbol's price history as facts, with a field for each date. */
function priceStore(db) {
  return {
    async read(symbols) {
      const found = new Map();
      const days = await db.models.DailyPrice.findAll({ where: { symbol: symbols }, raw: true });
      for (const { symbol, date, source, as_of, saved_at, ...value } of days) {
        if (!found.has(symbol)) found.set(symbol, {});
        found.get(symbol)[date] = { value, source, as_of, saved_at: Number(saved_at) };
      }
      return found;
    },
    async write(changes) {
      const days = changes.flatMap(({ symbol, facts, fields }) =>
        fields.map(date => ({ symbol, date, ...facts[date], ...facts[date].value, value: undefined })),
      );
      for await (const batch of inBatches(days))
        await db.insertRows('daily_prices', batch, replacing('symbol, date', PRICE_FIELDS));
    },
    remove: symbol => db.models.DailyPrice.destroy({ where: { symbol } }),
  };
}

export const createStores = db => ({
  facts: jsonStore(db, db.models.ReferenceFacts),
  holdings: jsonStore(db, db.models.FundHoldings),
  prices: priceStore(db),
});
