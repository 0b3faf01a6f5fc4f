import { packEvent } from './outlet.js';

const FLUSH_EVERY_MS = 250;
const REPEAT_EVERY_MS = 5000;

/**
 * Delivers quotes to subscribers. Four times a second, each changed symbol's newest quote is encoded once and each
 * client gets one write. Nothing is queued for a client that is behind: it is sent the latest prices when it recovers.
 */
export function createFanOut(ctx) {
  const channels = new Map();
  const behind = new Set();
  let timer;

  function refresh(channel) {
    const quote = ctx.prices.latest(channel.symbol);
    if (quote !== channel.payload) Object.assign(channel, packEvent('quote', quote));
    return channel;
  }

  function deliver(client, updates) {
    if (client.outlet.isBehind()) behind.add(client);
    else if (updates.length > 0) client.outlet.send(updates);
  }

  function sendLatest(client, symbols) {
    const updates = symbols.filter(ctx.prices.isLive).map(symbol => refresh(channels.get(symbol)));
    deliver(client, updates);
  }

  function flush() {
    for (const client of behind) {
      if (client.outlet.isBehind()) continue;
      behind.delete(client);
      sendLatest(client, [...client.symbols]);
    }

    const now = performance.now();
    const recipients = [];
    for (const channel of channels.values()) {
      const isQuiet = now - channel.sentAt > REPEAT_EVERY_MS - FLUSH_EVERY_MS;
      if (!channel.hasChanged && !(isQuiet && ctx.prices.isLive(channel.symbol))) continue;
      Object.assign(refresh(channel), { hasChanged: false, sentAt: now });
      for (const client of channel.clients) if (client.due.push(channel) === 1) recipients.push(client);
    }
    for (const client of recipients) deliver(client, client.due.splice(0));
  }

  function subscribe(client, symbols) {
    for (const symbol of symbols) {
      if (!channels.has(symbol)) {
        channels.set(symbol, { symbol, clients: new Set(), hasChanged: false, sentAt: performance.now() });
      }
      channels.get(symbol).clients.add(client);
      client.symbols.add(symbol);
    }
    sendLatest(client, symbols);
    ctx.prices.want(symbols);
  }

  function unsubscribe(client, symbols) {
    for (const symbol of symbols) {
      if (!client.symbols.delete(symbol)) continue;
      const { clients } = channels.get(symbol);
      clients.delete(client);
      if (clients.size === 0) channels.delete(symbol);
    }
  }

  ctx.bus.subscribe('quotes', quotes => {
    for (const { symbol } of quotes) if (channels.has(symbol)) channels.get(symbol).hasChanged = true;
  });

  return {
    join(outlet) {
      const client = { outlet, symbols: new Set(), due: [] };
      return {
        symbols: client.symbols,
        subscribe: symbols => subscribe(client, symbols),
        unsubscribe: symbols => unsubscribe(client, symbols),
        leave() {
          unsubscribe(client, [...client.symbols]);
          behind.delete(client);
        },
      };
    },
    watchedSymbols: () => [...channels.keys()],
    start: () => void (timer = setInterval(flush, FLUSH_EVERY_MS)),
    stop: () => clearInterval(timer),
  };
}
