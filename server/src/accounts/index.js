import { CURRENCIES } from '#core/money';
import { found } from '#core/refusal';
import { addHistoryRoute } from './history.js';
import { jsonPages, OF_USER } from '../db/jsonPages.js';
import { accountOperations } from './operations.js';
import { addAccountRoutes } from './routes.js';
import { readValuedAccount } from './valueAccount.js';

const EXPORTED_MODELS = ['CashBalance', 'Position', 'Parcel', 'Disposal', 'LedgerEntry', 'Income'];

function setup(ctx) {
  const { db } = ctx;
  const { Account } = db.models;
  addAccountRoutes(ctx);
  addHistoryRoute(ctx);

  const announce = book => book.emit('account_update', { account_id: book.accountId });
  const ofUser = userId => Account.findAll({ where: { user_id: userId }, order: ['created_at', 'id'], raw: true });

  return {
    announce,
    ofUser,
    value: account => readValuedAccount(ctx, account),
    owned: async (user, id) => found(await Account.findOne({ where: { id, user_id: user.id }, raw: true }), 'Account'),

    open: fields =>
      db.transaction(async () => {
        const account = (await Account.create({ created_at: ctx.clock.now(), ...fields })).get({ plain: true });
        await db.insertRows(
          'cash_balances',
          CURRENCIES.map(currency => ({ account_id: account.id, currency })),
        );
        return account;
      }),

    change(book, changes) {
      const before = book.account;
      const account = book.update('accounts', before, changes);
      ctx.tell('onAccountChange', book, before);
      announce(book);
      return account;
    },

    async exportUser(user) {
      const sections = { accounts: (await ofUser(user.id)).map(({ state_reason, ...account }) => account) };
      for (const Model of EXPORTED_MODELS.map(name => db.models[name])) {
        const { tableName, primaryKeyAttribute: key } = Model;
        sections[tableName] = jsonPages(
          db,
          Model,
          key,
          `SELECT DISTINCT ${key} FROM ${tableName} WHERE ${OF_USER} ORDER BY 1`,
          [user.id],
        );
      }
      return sections;
    },
  };
}

export const accountsArea = { name: 'accounts', operations: accountOperations, setup };
