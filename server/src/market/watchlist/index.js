import { found, Refusal } from '#core/refusal';
import { models } from './models.js';
import { addWatchlistRoutes } from './routes.js';

const MAX_SYMBOLS = 200;

function setup(ctx) {
  const { db } = ctx;
  const { Watchlist } = db.models;
  addWatchlistRoutes(ctx);

  const symbolsOf = async userId => (await Watchlist.findByPk(userId))?.symbols ?? [];

  const change = (userId, edit) =>
    db.transaction(async () => {
      await db.lock(`watchlist ${userId}`);
      const symbols = [...new Set(edit(await symbolsOf(userId)))];
      if (symbols.length > MAX_SYMBOLS) {
        throw new Refusal('limit_reached', `A watchlist holds up to ${MAX_SYMBOLS} symbols. Remove one first.`);
      }
      await Watchlist.upsert({ user_id: userId, symbols });
      return symbols;
    });

  ctx.hooks.on({
    async onCorporateAction({ kind, symbol, new_symbol }) {
      if (kind !== 'symbol_change') return;
      const watchers = await db.query('SELECT user_id FROM watchlists WHERE symbols ? $1 ORDER BY 1', [symbol]);
      for (const { user_id } of watchers) {
        await change(user_id, symbols => symbols.map(other => (other === symbol ? new_symbol : other)));
      }
    },
    exportUser: async user => ({ watchlist: await symbolsOf(user.id) }),
    eraseUser: user => Watchlist.destroy({ where: { user_id: user.id } }),
  });

  return {
    symbolsOf,
    add: (userId, symbol) =>
      change(userId, symbols => [...symbols, found(ctx.instruments.get(symbol), 'Instrument').symbol]),
    remove: (userId, symbol) => change(userId, symbols => symbols.filter(other => other !== symbol)),
  };
}

export const watchlistArea = { name: 'watchlist', needs: ['db', 'http', 'instruments'], models, setup };
