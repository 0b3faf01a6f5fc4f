import { actualWeights, stillHeld, valueHoldings } from '#core/plans/holdings';
import { checkInvestable, checkTotals100 } from '#core/plans/terms';
import { found, Refusal } from '#core/refusal';
import { accountOf } from '../orders/bookedOrder.js';

// A "source" of runs is a plan or a basket.

const MOST_PER_ACCOUNT = 100;

export const pctOf = leg => leg.pct ?? leg.weight;
export const symbolsOf = ({ legs, holdings }) => [
  ...new Set([...legs.map(leg => leg.symbol), ...Object.keys(holdings)]),
];

export function checkLegs(ctx, legs) {
  for (const { symbol } of legs) checkInvestable(symbol, ctx.instruments.get(symbol));
  checkTotals100(legs.map(pctOf));
}

/** Finds, lists, changes and erases the rows of `Model`, which is Plan or Basket. */
export function createSourceStore(ctx, Model) {
  const table = Model.tableName;
  const living = where => ({ where: { ...where, deleted_at: null }, order: [['seq', 'DESC']], raw: true });
  const rowsOf = id => [{ from: table, by: { id } }];

  function current(book, id) {
    const row = book.get(table, { id });
    return found(row?.account_id === book.accountId && !row.deleted_at && row, Model.name);
  }

  return {
    table,
    current,
    owned: async (user, id) => found(await Model.findOne(living({ id, user_id: user.id })), Model.name),
    ofAccount: accountId => Model.findAll(living({ account_id: accountId })),

    /** Saves what `build(book)` gives. Sending the same `id` again gives the row that it made. */
    async create(account, id, build) {
      if ((await Model.count({ where: { account_id: account.id, deleted_at: null } })) >= MOST_PER_ACCOUNT) {
        throw new Refusal('too_many', `An account can have ${MOST_PER_ACCOUNT} ${table}. Delete one first.`);
      }
      return ctx.books.run({
        account,
        key: `${table} ${id}`,
        load: rowsOf(id),
        onRepeat: book => current(book, id),
        decide(book) {
          ctx.accounts.announce(book);
          const owner = { account_id: account.id, user_id: account.user_id };
          return book.insert(table, { ...build(book), ...owner, id, created_at: book.now });
        },
      });
    },

    /** Saves what `changesTo(row, book)` gives, under the lock that runs take. */
    change: (source, changesTo) =>
      ctx.books.run({
        account: accountOf(source),
        load: rowsOf(source.id),
        decide(book) {
          ctx.accounts.announce(book);
          return book.update(table, source, changesTo(current(book, source.id), book));
        },
      }),

    exportUser: user => Model.findAll({ where: { user_id: user.id }, order: ['seq'], raw: true }),
    eraseUser: (user, more) =>
      Model.update({ name: null, deleted_at: ctx.clock.now(), ...more }, { where: { user_id: user.id } }),
  };
}

/** What it takes to value the holdings of one account's `sources`. */
export async function readValuation(ctx, accountId, sources) {
  const positions = await ctx.db.models.Position.findAll({ where: { account_id: accountId }, raw: true });
  const units = new Map(positions.map(position => [position.symbol, position.qty]));
  const market = await ctx.orders.marketFor([...new Set(sources.flatMap(symbolsOf))]);
  return { market, unitsOwned: symbol => units.get(symbol) ?? 0 };
}

/** A source with its value in `currency`, and its legs with their names and actual weights. */
export function valueSource(ctx, source, currency, { market, unitsOwned }) {
  const holdings = stillHeld(source.holdings, unitsOwned);
  const { values, ...totals } = valueHoldings(holdings, currency, market);
  const weights = actualWeights(
    source.legs.map(leg => leg.symbol),
    values,
  );
  const positions = source.legs.map((leg, index) => ({
    ...ctx.instruments.get(leg.symbol),
    target_pct: pctOf(leg),
    actual_pct: weights[index],
    qty: holdings[leg.symbol]?.qty ?? 0,
    value: values.get(leg.symbol) ?? 0,
  }));
  return { ...source, ...totals, positions };
}
