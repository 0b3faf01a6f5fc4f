import { randomUUID } from 'node:crypto';
import { SETTINGS } from '../../server/src/areas.js';
import { createServer } from '../../server/src/createServer.js';
import { readSettings } from '../../server/src/platform/runtime/settings.js';
import { freshDatabase } from './freshDatabase.js';

function scriptedFeed(clock) {
  const quotes = new Map();
  let handlers;
  let heartbeat;
  function send(symbols) {
    handlers?.onAlive(['US', 'ASX', 'CRYPTO', 'OPTIONS', 'FX']);
    handlers?.onQuotes(
      symbols.filter(symbol => quotes.has(symbol)).map(symbol => ({ ...quotes.get(symbol), ts: clock.now() })),
    );
  }
  return {
    source: 'script',
    start(given) {
      handlers = given;
      heartbeat = setInterval(() => send([]), 1000);
      send([]);
    },
    stop: () => clearInterval(heartbeat),
    subscribe: symbols => send([...symbols]),
    unsubscribe() {},
    quote(symbol, bid, ask = bid) {
      quotes.set(symbol, { symbol, bid: String(bid), ask: String(ask), last: String(bid), volume: 0 });
      send([symbol]);
    },
  };
}

/** The real server and books with no port, timers or exchange: the caller supplies prices, venues and time. */
export async function openBareServer({ instruments, venues = {}, postgresUrl, booksOptions, env, isOnDisk }) {
  const database = await freshDatabase(postgresUrl, { hasSchema: true, isOnDisk });
  let time = Date.parse('2027-03-02T15:00:00Z');
  const clock = { now: () => new Date(time), advance: ms => (time += ms) };
  const feed = scriptedFeed(clock);
  const settings = readSettings(
    SETTINGS,
    { ...database.env, BROLGA_LOG_LEVEL: 'error', ...env },
    { allowMissing: true },
  );

  async function open() {
    const createLinks = ctx => ({ venues: typeof venues === 'function' ? venues(ctx) : venues, feed });
    server.ctx = await createServer({ settings, clock, booksOptions, createLinks });
    await server.ctx.instruments.upsert(instruments.map(instrument => ({ name: instrument.symbol, ...instrument })));
    await server.ctx.leadership.start();
  }

  const server = {
    clock,
    quote: feed.quote,
    deposit: (account, currency, amount) =>
      server.ctx.books.run({
        account,
        decide: book => book.post({ currency, amount, contra: 'bank', kind: 'deposit', description: 'Deposit' }),
      }),
    async investor() {
      const { db, accounts } = server.ctx;
      const user = (
        await db.models.User.create({
          email: `${randomUUID()}@example.com`,
          status: 'verified',
          created_at: clock.now(),
        })
      ).get();
      await server.ctx.disclosures.accept(user.id, 'crypto');
      return {
        user,
        account: await accounts.open({ user_id: user.id, type: 'individual', state: 'active', crypto_enabled: true }),
      };
    },
    async restart(whileStopped) {
      await server.ctx.close();
      await whileStopped?.();
      await open();
    },
    async close() {
      await server.ctx.close();
      await database.remove();
    },
  };
  await open();
  feed.quote('AUDUSD', '0.65');
  return server;
}
