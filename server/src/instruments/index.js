import { defineInstrumentModels } from './models.js';
import { createRegistry } from './registry.js';
import { addInstrumentRoutes } from './routes.js';
import { createInstrumentSearch } from './searchInstruments.js';

export const instrumentsArea = {
  name: 'instruments',
  setup(ctx) {
    defineInstrumentModels(ctx.db);
    const registry = createRegistry(ctx);

    async function onCorporateAction({ kind, symbol, new_symbol }) {
      if (kind === 'split') return;
      if (kind === 'symbol_change') {
        await registry.upsert([{ ...registry.get(symbol), symbol: new_symbol, state: 'active' }]);
        // The old symbol keeps its prices too, for valuations of days before the change.
        await ctx.db.query(
          `INSERT INTO daily_prices SELECT $2, date, open, high, low, close, volume, source, as_of
           FROM daily_prices WHERE symbol = $1 ON CONFLICT DO NOTHING`,
          [symbol, new_symbol],
        );
      }
      await registry.upsert([{ symbol, state: 'delisted' }]);
    }

    const instruments = { ...registry, search: createInstrumentSearch(registry), onCorporateAction };
    addInstrumentRoutes(ctx, instruments);
    return instruments;
  },
};
