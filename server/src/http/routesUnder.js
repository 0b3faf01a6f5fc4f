import { idParams } from './schemas.js';

/** Makes routes under `base`/:id, whose handlers first receive what `find(user, id)` gives. */
export const routesUnder =
  (ctx, base, find) =>
  ({ method = 'get', path = '', ...route }, handle) =>
    ctx.http.route({ method, path: `${base}/:id${path}`, params: idParams, ...route }, async request =>
      handle(await find(request.user, request.params.id), request),
    );

export const accountRoutes = ctx => routesUnder(ctx, '/accounts', (user, id) => ctx.accounts.owned(user, id));
