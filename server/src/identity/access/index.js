import { found } from '#core/refusal';
import { models } from './models.js';

const ACTIONS = [
  'view',
  'trade', // Orders, plans and baskets
  'move', // Money and holdings, and where they can be sent
  'manage', // Settings, declarations, applications, and who else can see it
];

function checkAction(action, asker) {
  if (!ACTIONS.includes(action)) throw new Error(`${asker} must name one of these actions: ${ACTIONS.join(', ')}`);
}

/** The one door to an account. Its owner may do everything, and to anyone else `what` they asked for does not exist. */
async function authorize(user, account, action, what = 'Account') {
  checkAction(action, 'A check of access');
  return found(account?.user_id === user.id && account, what);
}

function setup(ctx) {
  const { Account } = ctx.db.models;
  const ofUser = userId => Account.findAll({ where: { user_id: userId }, order: ['created_at', 'id'], raw: true });
  const inAccountsOf = async user => ({ account_id: (await ofUser(user.id)).map(account => account.id) });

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
    authorize,
    ofUser,
    inAccountsOf,
    addPersonalRows,
    routesUnder,
    accountRoute: routesUnder('/accounts', Account, {
      find: id => Account.findByPk(id, { raw: true }),
      accountOf: account => account,
    }),
  };
}

export const accessArea = { name: 'access', needs: ['db', 'http'], models, setup };
