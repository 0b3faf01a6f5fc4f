import { Op } from 'sequelize';
import { Refusal } from '#core/refusal';
import { models } from './models.js';
import { addWatchlistRoutes } from './routes.js';

const MAX_SYMBOLS = 200;

function setup(ctx) {
  const { db } = ctx;
  const { Watchlist } = db.models;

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

  addWatchlistRoutes(ctx, { symbolsOf, change });
  ctx.hooks.on({
    async onCorporateAction({ kind, symbol, new_symbol }) {
      if (kind !== 'symbol_change') return;
      const where = { symbols: { [Op.contains]: [symbol] } };
      for (const { user_id } of await Watchlist.findAll({ where, order: ['user_id'], raw: true })) {
        await change(user_id, symbols => symbols.map(other => (other === symbol ? new_symbol : other)));
      }
    },
    exportUser: async user => ({ watchlist: await symbolsOf(user.id) }),
    eraseUser: user => Watchlist.destroy({ where: { user_id: user.id } }),
  });
}

export const watchlistArea = { name: 'watchlist', needs: ['db', 'http', 'instruments'], models, setup };
