import { models } from './models.js';
import { createStores } from './referenceStores.js';
import { createRegistry } from './registry.js';
import { addInstrumentRoutes } from './routes.js';
import { createInstrumentSearch } from './searchInstruments.js';

export { pageOfRanked } from './pageOfRanked.js';
export { layEndToEnd } from './postings.js';
export { factSourceSchema, instrumentSchema, searchText } from './schemas.js';
export { relevance } from './searchInstruments.js';
export { createTickerIndex, createWordIndex, scoreQuery, TICKER_AND_NAME, wordsOf } from './textIndex.js';
export { classWordsOf } from './vocabulary.js';

export const instrumentsArea = {
  name: 'instruments',
  needs: ['db', 'bus', 'http'],
  models,
  setup(ctx) {
    const { load, ...registry } = createRegistry(ctx);

    async function onCorporateAction({ kind, symbol, new_symbol, is_retirement, ends_listing }) {
      if (kind === 'symbol_change') {
        await registry.upsert([
          { ...registry.get(symbol), symbol: new_symbol, state: is_retirement ? 'delisted' : 'active' },
        ]);
      }
      if (new_symbol || ends_listing) await registry.upsert([{ symbol, state: 'delisted' }]);
    }

    const instruments = { ...registry, search: createInstrumentSearch(registry), stores: createStores(ctx.db) };
    ctx.hooks.on({ load, onCorporateAction });
    addInstrumentRoutes(ctx, instruments);
    return instruments;
  },
};
