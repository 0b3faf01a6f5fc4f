import { fieldOfDividend } from '#core/market/dividendHistory';
import { inBatches } from '#platform/runtime';
import { saveImported } from './sql.js';

/** Imported payments as a reference store, like those of the instruments area. */
export function createImportStore(db) {
  const { Dividend } = db.models;
  return {
    async read(symbols) {
      const found = new Map();
      const rows = await Dividend.findAll({ where: { symbol: symbols, action_id: null }, raw: true });
      for (const { id, action_id, symbol, source, saved_at, ...value } of rows) {
        if (!found.has(symbol)) found.set(symbol, {});
        found.get(symbol)[fieldOfDividend(value)] = { value, source, saved_at: Number(saved_at) };
      }
      return found;
    },
    async write(changes) {
      const rows = changes.flatMap(({ symbol, facts, fields }) =>
        fields
          .map(field => facts[field])
          .map(({ value, source, saved_at }) => ({ symbol, ...value, source, saved_at })),
      );
      for await (const batch of inBatches(rows)) await saveImported(db, batch);
    },
    remove: symbol => Dividend.destroy({ where: { symbol, action_id: null } }),
  };
}
