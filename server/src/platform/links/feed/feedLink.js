import { FX_SYMBOL } from '#core/instruments/symbols';
import { createFeedConnection } from './feedConnection.js';

/** The market feed, made of a connection for each market. Options and the exchange rate may have their own. */
export function createFeedLink(ctx, configs) {
  const feeds = Object.fromEntries(configs.map(config => [config.name, createFeedConnection(ctx, config)]));
  const carriers = {
    US: feeds.us_feed,
    ASX: feeds.asx_feed,
    CRYPTO: feeds.crypto_feed,
    OPTIONS: feeds.options_feed ?? feeds.us_feed,
    FX: feeds.fx_feed ?? feeds.us_feed,
  };
  const all = Object.values(feeds);
  let host;

  const instrumentOf = symbol => (symbol === FX_SYMBOL ? { symbol, market: 'FX' } : host.instrumentOf(symbol));
  function feedOf(symbol) {
    const instrument = instrumentOf(symbol);
    return carriers[instrument?.class === 'option' ? 'OPTIONS' : instrument?.market];
  }

  return {
    connections: all.map(feed => feed.connection),
    source: [...new Set(configs.map(config => config.source))].join(', '),
    sourceOf: symbol => feedOf(symbol)?.connection.config.source,
    start(given) {
      host = given;
      for (const feed of all) {
        const carried = Object.keys(carriers).filter(market => carriers[market] === feed);
        feed.start({ ...host, onAlive: () => host.onAlive(carried) });
      }
    },
    stop: () => Promise.all(all.map(feed => feed.stop())),
    subscribe: symbols => symbols.forEach(symbol => feedOf(symbol)?.subscribe(instrumentOf(symbol))),
    unsubscribe: symbols => symbols.forEach(symbol => feedOf(symbol)?.unsubscribe(symbol)),
    listOptions: underlying => carriers.OPTIONS.listOptions(underlying),
    settled: () => Promise.all(all.map(feed => feed.connection.session()?.idle())),
  };
}
