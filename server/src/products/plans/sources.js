import { checkInvestable, checkTotals100 } from '#core/plans/terms';
import { found, Refusal } from '#core/refusal';
import { accountOf, requested } from '#money/books';
import { cancelUnsentOrders, unsentOrderRows } from './runs/unsentOrders.js';

// A "source" of runs is a plan, a basket or a holding's reinvestment.

/** The column by which a run names a source in each table. */
export const SOURCE_KEYS = { plans: 'plan_id', baskets: 'basket_id', reinvestments: 'reinvestment_id' };

export function sourceOf(run) {
  const table = Object.keys(SOURCE_KEYS).find(name => run[SOURCE_KEYS[name]]);
  return { table, id: run[SOURCE_KEYS[table]] };
}

const MOST_PER_ACCOUNT = 100;

export const carries = source => Boolean(source.carry);
export const pctOf = leg => leg.pct ?? leg.weight;
export const symbolsOf = ({ legs }) => legs.map(leg => leg.symbol);

export function checkLegs(ctx, account, legs) {
  for (const { symbol } of legs) checkInvestable(symbol, ctx.instruments.get(symbol), account);
  checkTotals100(legs.map(pctOf));
}

/** Finds, lists, changes and erases the rows of `Model`, which is Plan or Basket. */
export function createSourceStore(ctx, Model) {
  const table = Model.tableName;
  const Living = Model.scope('living');
  const rowsOf = id => [{ from: table, by: { id } }];

  function current(book, id) {
    const row = book.get(table, { id });
    return found(row?.account_id === book.accountId && !row.deleted_at && row, Model.name);
  }

  /**
   * Saves what `changesTo(row, book)` gives, under the lock that runs take. One that `stops` it cancels unsent orders,
   * and one with a `request`, from `requested`, is made only once.
   */
  const change = (source, changesTo, { stops, request } = {}) =>
    ctx.books.run({
      account: accountOf(source),
      ...request,
      onRepeat: book => current(book, source.id),
      load: [...rowsOf(source.id), ...(stops ? unsentOrderRows(source) : [])],
      decide(book) {
        const changed = book.update(table, source, changesTo(current(book, source.id), book));
        if (stops) cancelUnsentOrders(ctx, book, changed);
        ctx.accounts.announce(book);
        return changed;
      },
    });

  return {
    table,
    current,
    route: ctx.access.routesUnder(`/${table}`, Living),
    ofAccount: accountId => Living.findAll({ where: { account_id: accountId }, order: [['seq', 'DESC']], raw: true }),

    /** Saves what `build(book)` gives. Sending the same `id` and `terms` again gives the row that it made. */
    async create(user, account, id, terms, build = () => terms) {
      const made = await Model.findByPk(id, { include: 'account' });
      if (made) await ctx.access.authorize(user, made.account, 'view', Model.name);
      if (!made && (await Living.count({ where: { account_id: account.id } })) >= MOST_PER_ACCOUNT) {
        throw new Refusal('too_many', `An account can have ${MOST_PER_ACCOUNT} ${table}. Delete one first.`);
      }
      return ctx.books.run({
        account,
        ...requested(table, id, terms),
        load: rowsOf(id),
        onRepeat: book => current(book, id),
        decide(book) {
          ctx.access.check(user, book.account, 'trade');
          ctx.accounts.announce(book);
          const owner = { account_id: account.id, user_id: account.user_id };
          return book.insert(table, { ...build(book), ...owner, id, created_at: book.now });
        },
      });
    },

    change,
    remove: (source, more) => change(source, (saved, book) => ({ ...more, deleted_at: book.now }), { stops: true }),

    exportUser: user => Model.findAll({ where: { user_id: user.id }, order: ['seq'], raw: true }),
    eraseUser: (user, more) =>
      Model.update({ name: null, deleted_at: ctx.clock.now(), ...more }, { where: { user_id: user.id } }),
  };
}
