import { id, symbolParams, z } from '#platform/http';
import { instrumentSchema } from '#market/instruments';

const watchlistSchema = z
  .object({ user_id: id, symbols: z.array(z.string()), items: z.array(instrumentSchema) })
  .openapi('Watchlist');

export function addWatchlistRoutes(ctx) {
  const answer = (route, symbolsAfter) =>
    ctx.http.route({ ...route, response: watchlistSchema }, async ({ user, params }) => {
      const symbols = await symbolsAfter(user.id, params?.symbol);
      return { user_id: user.id, symbols, items: symbols.map(symbol => ctx.instruments.get(symbol)).filter(Boolean) };
    });
  const entry = { path: '/watchlist/:symbol', params: symbolParams };

  answer({ path: '/watchlist', summary: 'The watchlist, in the order added' }, userId =>
    ctx.watchlist.symbolsOf(userId),
  );
  answer({ ...entry, method: 'put', summary: 'Add to the watchlist' }, (...args) => ctx.watchlist.add(...args));
  answer({ ...entry, method: 'delete', summary: 'Remove from the watchlist' }, (...args) =>
    ctx.watchlist.remove(...args),
  );
}
