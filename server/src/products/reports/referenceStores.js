import { inBatches } from '#platform/runtime';
import { recheckStatements } from './announceStatements.js';

/** A reference store, like those of the instruments area, whose fields are the dates in the column `day`. */
function createStore(ctx, Model, { day, figure, whereOf }) {
  const factOf = row => [row[day], { value: row[figure], source: row.source, saved_at: Number(row.saved_at) }];
  return {
    async read(symbols) {
      const found = new Map();
      for (const symbol of symbols)
        found.set(symbol, Object.fromEntries((await Model.findAll({ where: whereOf(symbol), raw: true })).map(factOf)));
      return found;
    },
    async write(changes) {
      const rows = changes.flatMap(({ symbol, facts, fields }) =>
        fields.map(field => ({ ...facts[field], ...whereOf(symbol), [day]: field, [figure]: facts[field].value })),
      );
      for await (const batch of inBatches(rows))
        await Model.bulkCreate(batch, { updateOnDuplicate: [figure, 'source', 'saved_at'] });
      await recheckStatements(ctx, whereOf(changes.map(({ symbol }) => symbol)));
    },
  };
}

/** Where imports keep funds' tax components and the CPI. */
export function createReferenceStores(ctx) {
  const { CpiQuarter, TaxComponents } = ctx.db.models;
  return {
    components: createStore(ctx, TaxComponents, {
      day: 'ex_date',
      figure: 'components',
      whereOf: symbol => ({ symbol }),
    }),
    cpi: createStore(ctx, CpiQuarter, { day: 'quarter_end', figure: 'cpi', whereOf: () => ({}) }),
  };
}

export async function followSymbolChange({ db }, { symbol, new_symbol }) {
  if (!new_symbol) return;
  const { FundStatement, TaxComponents } = db.models;
  // A file may already have given components under the new symbol, and then those stand.
  const given = await TaxComponents.findAll({ where: { symbol: new_symbol }, raw: true });
  await TaxComponents.destroy({ where: { symbol, ex_date: given.map(row => row.ex_date) } });
  for (const Model of [TaxComponents, FundStatement]) await Model.update({ symbol: new_symbol }, { where: { symbol } });
}
