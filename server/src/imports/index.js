import { importFiles, saveParts } from './importFiles.js';
import { importOperation } from './importOperation.js';
import { addImportRoutes } from './routes.js';
import { createStores } from './stores.js';
import { createUploadReader } from './uploadReader.js';

export const importsArea = {
  name: 'imports',
  operations: [importOperation],
  setup(ctx) {
    const stores = createStores(ctx.db);
    const uploads = createUploadReader(ctx);
    addImportRoutes(ctx);
    return {
      run: (sources, options = {}) => importFiles(ctx, stores, sources, options),
      /** Stores facts that did not come from a file. Parts are as `readReferenceFile` gives them. */
      save: parts => saveParts(ctx, stores, parts),
      /** `readUpload(moduleUrl, name, ...args)` calls a file's reader in a worker, under limits of memory and time. */
      readUpload: uploads.read,
      stop: uploads.stop,
      factsOf: stores.facts.read,
      holdingsOf: stores.holdings.read,

      /** The old symbol keeps its copy, for valuations of days before the change, unless it is to be reused. */
      async onCorporateAction({ kind, symbol, new_symbol, is_retirement }) {
        if (kind !== 'symbol_change') return;
        for (const store of Object.values(stores)) {
          const facts = (await store.read([symbol])).get(symbol);
          if (facts) await store.write([{ symbol: new_symbol, facts, fields: Object.keys(facts) }]);
          if (is_retirement) await store.remove(symbol);
        }
      },
    };
  },
};
