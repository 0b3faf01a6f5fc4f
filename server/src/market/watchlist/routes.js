import { found } from '#core/refusal';
import { id, symbolParams, z } from '#platform/http';
import { instrumentSchema } from '#market/instruments';

const watchlistSchema = z
  .object({ user_id: id, symbols: z.array(z.string()), items: z.array(instrumentSchema) })
  .openapi('Watchlist');

export function addWatchlistRoutes(ctx, { symbolsOf, change }) {
  const answer = (route, symbolsAfter) =>
    ctx.http.route({ ...route, response: watchlistSchema }, async ({ user, params }) => {
      const symbols = await symbolsAfter(user.id, params?.symbol);
      return { user_id: user.id, symbols, items: symbols.map(symbol => ctx.instruments.get(symbol)).filter(Boolean) };
    });
  const entry = { path: '/watchlist/:symbol', params: symbolParams };

  answer({ path: '/watchlist', summary: 'The watchlist, in the order added' }, symbolsOf);
  answer({ ...entry, method: 'put', summary: 'Add to the watchlist' }, (userId, symbol) =>
    change(userId, symbols => [...symbols, found(ctx.instruments.get(symbol), 'Instrument').symbol]),
  );
  answer({ ...entry, method: 'delete', summary: 'Remove from the watchlist' }, (userId, symbol) =>
    change(userId, symbols => symbols.filter(other => other !== symbol)),
  );
}
