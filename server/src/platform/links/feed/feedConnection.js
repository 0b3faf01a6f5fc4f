import { createInitiator, createMemoryStore, echoOf, Type, withoutSecrets } from '#platform/fix';
import { createSymbology } from '../symbology.js';
import { createInstrumentLists } from './instrumentLists.js';
import { createSubscriptions } from './subscriptions.js';

export const TradingStatus = { halted: '2', resumed: '3', ready: '17' };
const WATCH_EVERY_MS = 1000;
// Heartbeats may be 30 s apart, and Brolga must know much sooner than that whether a quiet feed is alive.
const ASK_AFTER_MS = 2500;

/** One market data connection. */
export function createFeedConnection({ log }, config) {
  const store = createMemoryStore();
  const symbology = createSymbology(config);
  const subscriptions = createSubscriptions(config, symbology);
  const lists = createInstrumentLists({ symbology, send: messages => config.hasLists && send(messages) });
  let host;
  let watcher;
  let isAsking = false;

  function send(messages) {
    if (!connection.isUp()) return false;
    store.stage(messages);
    connection.session().flush();
    return true;
  }

  function noteStatus(message) {
    const symbol = subscriptions.symbolOf(message.get('SecurityStatusReqID')) ?? symbology.read(message);
    const status = message.get('SecurityTradingStatus');
    const instrument = host.instrumentOf(symbol);
    if (!instrument || !Object.values(TradingStatus).includes(status)) return undefined;
    const halted = status === TradingStatus.halted;
    // Every subscription starts with a status, and nearly all of them are no news.
    return (halted || host.haltOf(instrument)) && host.onHalt({ symbol, halted });
  }

  function noteRefusal(message) {
    const symbol = subscriptions.symbolOf(message.get('MDReqID'));
    log.warn(
      { link: config.name, symbol, reason: echoOf(withoutSecrets(message.get('Text'), config)) },
      'the feed refused a request',
    );
  }

  const notices = {
    [Type.SecurityStatus]: noteStatus,
    [Type.SecurityList]: lists.receive,
    [Type.MarketDataRequestReject]: noteRefusal,
    [Type.BusinessMessageReject]: noteRefusal,
    [Type.Reject]: noteRefusal,
  };

  async function receive(messages, save) {
    const quotes = [];
    for (const message of messages) {
      if (message.problem) continue;
      if (notices[message.type]) await notices[message.type](message);
      else for (const quote of subscriptions.quotesFrom(message)) quotes.push(quote);
    }
    if (quotes.length > 0) host.onQuotes(quotes);
    save();
  }

  /** A coin that is already listed keeps its name, and takes only the venue's steps and minimums. */
  async function updateCoins() {
    const coins = (await lists.coins()).flatMap(({ terms, ...coin }) => {
      if (!host.instrumentOf(coin.symbol)) return { ...coin, ...terms };
      return terms ? { symbol: coin.symbol, ...terms } : [];
    });
    if (coins.length > 0) await host.onInstruments(coins);
  }

  async function watch() {
    if (!connection.isUp()) return;
    const session = connection.session();
    if (session.silentMs() < ASK_AFTER_MS) return host.onAlive();
    if (isAsking) return;
    isAsking = true;
    if (await session.probe()) host.onAlive();
    isAsking = false;
  }

  const connection = createInitiator({
    config,
    store,
    log,
    app: {
      takes: [Type.MarketDataSnapshot, Type.MarketDataIncrement, ...Object.keys(notices)],
      receive,
      onLogon: () => true,
      onUp() {
        send(subscriptions.renew());
        host.onAlive();
        if (config.market === 'CRYPTO') updateCoins();
      },
      onDown: lists.abandon,
    },
  });

  return {
    connection,
    subscribe: instrument => send(subscriptions.add(instrument)),
    unsubscribe: symbol => send(subscriptions.remove(symbol)),
    listOptions: lists.options,
    start(given) {
      host = given;
      connection.start();
      watcher = setInterval(watch, WATCH_EVERY_MS);
    },
    stop() {
      clearInterval(watcher);
      return connection.stop();
    },
  };
}
