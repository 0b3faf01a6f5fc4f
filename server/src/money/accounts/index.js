import { accountPages } from '#platform/db';
import { recordDebt } from './debts.js';
import { addHistoryRoute } from './history.js';
import { accountOperations } from './operations.js';
import { addAccountRoutes } from './routes.js';
import { symbolsHeldSince } from './sql.js';
import { readValuedAccount } from './valueAccount.js';

export { accountSchema, positionSchema } from './schemas.js';

const EXPORTED_MODELS = ['CashBalance', 'Position', 'Parcel', 'Disposal', 'LedgerEntry'];

function setup(ctx) {
  const { db } = ctx;
  const { Account } = db.models;
  addAccountRoutes(ctx);
  addHistoryRoute(ctx);

  const announce = book => book.emit('account_update', { account_id: book.accountId }, { latestOf: book.accountId });

  /** The symbols of the positions that match `where`, and that somebody holds. */
  const heldSymbols = async (where = {}) =>
    (await db.models.Position.scope('held').count({ where, group: ['symbol'] })).map(row => row.symbol);

  ctx.hooks.on({
    neededSymbols: heldSymbols,
    heldSymbols: since => (since ? symbolsHeldSince(db, since) : heldSymbols()),
    async exportUser(user) {
      const sections = {
        accounts: (await ctx.access.ofUser(user.id)).map(({ state_reason, members, ...account }) => account),
      };
      for (const Model of EXPORTED_MODELS.map(name => db.models[name]))
        sections[Model.tableName] = accountPages(db, Model, user);
      return sections;
    },
  });

  return {
    announce,
    heldSymbols,
    recordDebt: (book, debt) => recordDebt(ctx, book, debt),
    value: account => readValuedAccount(ctx, account),

    open: fields =>
      db.transaction(async () => {
        const account = (await Account.create({ created_at: ctx.clock.now(), ...fields })).get({ plain: true });
        await ctx.books.open(account);
        return account;
      }),

    change(book, changes) {
      const account = book.update('accounts', book.account, changes);
      announce(book);
      return account;
    },
  };
}

export const accountsArea = {
  name: 'accounts',
  needs: ['db', 'http', 'exceptions', 'access', 'notifications', 'instruments', 'controls', 'prices', 'books'],
  operations: accountOperations,
  setup,
};
