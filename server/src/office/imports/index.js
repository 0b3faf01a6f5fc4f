import { importFiles, saveParts } from './importFiles.js';
import { importOperation } from './importOperation.js';
import { addImportRoutes } from './routes.js';

export const importsArea = {
  name: 'imports',
  needs: [
    'db',
    'bus',
    'operations',
    'http',
    'uploads',
    'instruments',
    'dividends',
    'books',
    'corporateActions',
    'reports',
  ],
  operations: [importOperation],
  setup(ctx) {
    addImportRoutes(ctx);
    ctx.hooks.on({
      /** The old symbol keeps its copy, for valuations of days before the change, unless it is to be reused. */
      async onCorporateAction({ kind, symbol, new_symbol, is_retirement }) {
        if (kind !== 'symbol_change') return;
        for (const store of Object.values(ctx.instruments.stores)) {
          const facts = (await store.read([symbol])).get(symbol);
          if (facts) await store.write([{ symbol: new_symbol, facts, fields: Object.keys(facts) }]);
          if (is_retirement) await store.remove(symbol);
        }
      },
    });

    return {
      run: (sources, options) => importFiles(ctx, sources, options),
      /** Stores facts that did not come from a file. Parts are as `readReferenceFile` gives them. */
      save: parts => saveParts(ctx, parts),
    };
  },
};
