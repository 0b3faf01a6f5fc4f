import { defineInstrumentModels } from './models.js';
import { createRegistry } from './registry.js';
import { addInstrumentRoutes } from './routes.js';
import { createInstrumentSearch } from './searchInstruments.js';

export const instrumentsArea = {
  name: 'instruments',
  setup(ctx) {
    defineInstrumentModels(ctx.db);
    const registry = createRegistry(ctx);

    async function onCorporateAction({ kind, symbol, new_symbol, is_retirement }) {
      if (kind === 'split') return;
      if (kind === 'symbol_change') {
        await registry.upsert([
          { ...registry.get(symbol), symbol: new_symbol, state: is_retirement ? 'delisted' : 'active' },
        ]);
      }
      await registry.upsert([{ symbol, state: 'delisted' }]);
    }

    const instruments = { ...registry, search: createInstrumentSearch(registry), onCorporateAction };
    addInstrumentRoutes(ctx, instruments);
    return instruments;
  },
};
