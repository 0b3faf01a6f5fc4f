import { found } from '#core/refusal';
import { id, z } from '#platform/http';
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

  answer({ path: '/watchlist', summary: 'The watchlist, in the order added' }, symbolsOf);
  answer({ method: 'put', path: '/watchlist/:symbol', summary: 'Add to the watchlist' }, (userId, symbol) =>
    change(userId, symbols => [...symbols, found(ctx.instruments.get(symbol), 'Instrument').symbol]),
  );
  answer({ method: 'delete', path: '/watchlist/:symbol', summary: 'Remove from the watchlist' }, (userId, symbol) =>
    change(userId, symbols => symbols.filter(other => other !== symbol)),
  );
}
