import { found } from '#core/refusal';
import { models } from './models.js';

/** Which accounts a user may reach. */
function setup(ctx) {
  const { Account } = ctx.db.models;
  const ofUser = userId => Account.findAll({ where: { user_id: userId }, order: ['created_at', 'id'], raw: true });
  const owned = async (user, id) =>
    found(await Account.findOne({ where: { id, user_id: user.id }, raw: true }), 'Account');

  return {
    ofUser,
    owned,
    accountRoute: ctx.http.routesUnder('/accounts', owned),
    /** The `where` with which a hook finds its rows in all of a user's accounts. */
    inAccountsOf: async user => ({ account_id: (await ofUser(user.id)).map(account => account.id) }),
  };
}

export const accessArea = { name: 'access', needs: ['db', 'http'], models, setup };
