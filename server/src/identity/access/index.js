import { Op } from 'sequelize';
import { ACTIONS, membersWho, roleAllows, roleOf, ROLES } from '#core/members';
import { found, Refusal } from '#core/refusal';
import { batchedById } from '#platform/db';
import { models } from './models.js';

const ROLE_NEEDED = {
  trade: 'You can view this account, but not trade in it',
  move: "Only an admin can move this account's money or holdings",
  manage: 'Only an admin of this account can do that',
};

function checkAction(action, asker) {
  if (!ACTIONS.includes(action)) throw new Error(`${asker} must name one of these actions: ${ACTIONS.join(', ')}`);
}

/** The one door to an account. Each member may do what their role allows, and to anyone else `what` does not exist. */
function check(user, account, action, what = 'Account') {
  checkAction(action, 'A check of access');
  const role = found(account && roleOf(account, user.id), what);
  if (!roleAllows(role, action)) throw new Refusal('not_permitted', ROLE_NEEDED[action]);
  return account;
}

function setup(ctx) {
  const { Account } = ctx.db.models;
  const accountsWhere = where => Account.findAll({ where, order: ['created_at', 'id'], raw: true });
  /** The accounts that a user owns, which their export and deletion cover. */
  const ofUser = userId => accountsWhere({ user_id: userId });
  const inAccountsOf = async user => ({ account_id: (await ofUser(user.id)).map(account => account.id) });

  /** Every account that a user is a member of, each with their `role`. */
  async function reachedBy(userId) {
    const asMember = ROLES.map(role => ({ members: { [Op.contains]: { [userId]: role } } }));
    const accounts = await accountsWhere({ [Op.or]: [{ user_id: userId }, ...asMember] });
    return accounts.map(account => ({ ...account, role: roleOf(account, userId) }));
  }

  /** Sends a socket event to every member of one or more accounts. Its payload names the account. */
  async function emit(accountIds, event, payload) {
    for (const account of await accountsWhere({ id: accountIds })) {
      for (const userId of membersWho(account, 'view'))
        ctx.bus.publish('user_event', { user_id: userId, event, payload: { account_id: account.id, ...payload } });
    }
  }

  /** Gives a function from each of these user ids to that person's legal name, or null. */
  async function namesOf(userIds) {
    const names = new Map();
    for (const id of new Set(userIds.filter(Boolean))) names.set(id, (await ctx.hooks.legalNameOf(id))[0]);
    return id => names.get(id) ?? null;
  }

  /**
   * Makes routes under `base`/:id. Their handlers first receive that row of `Model`, with its `account`, once the user
   * is allowed the route's `action` there. Only a GET may leave its action out.
   */
  function routesUnder(base, Model, options = {}) {
    const {
      what = Model.name,
      find = id => Model.findByPk(id, { include: 'account', raw: true, nest: true }),
      accountOf = row => row.account,
    } = options;
    return ({ method = 'get', path: rest = '', action = method === 'get' && 'view', ...route }, handle) => {
      const path = `${base}/:id${rest}`;
      checkAction(action, `${method.toUpperCase()} ${path}`);
      ctx.http.route({ method, path, ...route }, async request => {
        const row = await find(request.params.id);
        await ctx.access.authorize(request.user, row && accountOf(row), action, what);
        return handle(row, request);
      });
    };
  }

  /**
   * Says what becomes of a model's rows that belong to a user or their accounts: whether they are `exported`, are
   * `retained` for the law, and on deletion are `erased` or are `blanked` with the given values.
   */
  function addPersonalRows(Model, { exported, retained, erased, blanked, section = Model.tableName, only, order }) {
    const whereFor = user => (Model.associations.user ? { user_id: user.id } : inAccountsOf(user));
    const read = async user => ({
      [section]: await Model.findAll({ where: { ...only, ...(await whereFor(user)) }, order, raw: true }),
    });
    if (exported) ctx.hooks.on({ exportUser: read });
    if (retained) ctx.hooks.on({ retainUser: read });
    if (erased) ctx.hooks.on({ eraseUser: async user => Model.destroy({ where: await whereFor(user) }) });
    if (blanked) ctx.hooks.on({ eraseUser: async user => Model.update(blanked, { where: await whereFor(user) }) });
  }

  return {
    authorize: async (...asked) => check(...asked),
    /** For use inside the books, where a removal cannot come between the check and the change. */
    check,
    emit,
    namesOf,
    reachedBy,
    ofUser,
    inAccountsOf,
    addPersonalRows,
    routesUnder,
    accountRoute: routesUnder('/accounts', Account, {
      find: batchedById(ids => Account.findAll({ where: { id: ids }, raw: true })),
      accountOf: account => account,
    }),
  };
}

export const accessArea = { name: 'access', needs: ['db', 'bus', 'http'], models, setup };
