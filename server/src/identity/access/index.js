import { found } from '#core/refusal';
import { idParams } from '#platform/http';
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
      ctx.http.route({ method, path, params: idParams, ...route }, async request => {
        const row = await find(request.params.id);
        await ctx.access.authorize(request.user, row && accountOf(row), action, what);
        return handle(row, request);
      });
    };
  }

  return {
    authorize,
    ofUser,
    routesUnder,
    accountRoute: routesUnder('/accounts', Account, {
      find: id => Account.findByPk(id, { raw: true }),
      accountOf: account => account,
    }),
    /** The `where` with which a hook finds its rows in all of a user's accounts. */
    inAccountsOf: async user => ({ account_id: (await ofUser(user.id)).map(account => account.id) }),
  };
}

export const accessArea = { name: 'access', needs: ['db', 'http'], models, setup };
