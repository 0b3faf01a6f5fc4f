import { encodeFields, Type } from '#platform/fix';
import { applyEntries, PRICE_ENTRIES, quoteOf, SIZE_ENTRIES } from './topOfBook.js';

export const Request = { subscribe: '1', unsubscribe: '2' };
const TOP_OF_BOOK = 1;
const INCREMENTS = 1;

/** One feed's subscriptions: the requests that start and end them, and the quotes that their messages add up to. */
export function createSubscriptions(config, symbology) {
  const bySymbol = new Map();
  const byId = new Map();
  const entryTypes = Object.values({ ...PRICE_ENTRIES, ...(!config.is42 && SIZE_ENTRIES) });
  let lastId = 0;

  function requestsFor({ id, instrument }, SubscriptionRequestType) {
    const named = symbology.write(instrument);
    const prices = encodeFields({
      MDReqID: id,
      SubscriptionRequestType,
      MarketDepth: TOP_OF_BOOK,
      MDUpdateType: INCREMENTS,
      NoMDEntryTypes: entryTypes.map(MDEntryType => ({ MDEntryType })),
      NoRelatedSym: [named],
    });
    const status = encodeFields({ SecurityStatusReqID: id, ...named, SubscriptionRequestType });
    // Options halt with their underlying. The status is asked first, so that a halt is known by the time the price is.
    const canHalt = config.reportsHalts && ['share', 'etf', 'crypto'].includes(instrument.class);
    return [
      ...(canHalt ? [{ type: Type.SecurityStatusRequest, body: status }] : []),
      { type: Type.MarketDataRequest, body: prices },
    ];
  }

  function entriesBySubscription(message) {
    const requested = byId.get(message.get('MDReqID'));
    const entries = message.group('NoMDEntries');
    if (message.type === Type.MarketDataSnapshot)
      return [[requested ?? bySymbol.get(symbology.read(message)), entries]];
    const grouped = new Map();
    let current = requested;
    for (const entry of entries) {
      const isNamed = entry.get('Symbol') !== undefined;
      const symbol = isNamed && symbology.read(entry);
      // Under an option's own request, some feeds name only its underlying.
      if (isNamed) current = symbol && symbol === requested?.instrument.underlying ? requested : bySymbol.get(symbol);
      if (grouped.has(current)) grouped.get(current).push(entry);
      else grouped.set(current, [entry]);
    }
    return [...grouped];
  }

  function update(subscription, entries, message) {
    subscription.book = applyEntries(subscription.book, entries, message, config);
    return quoteOf(subscription.instrument.symbol, subscription.book);
  }

  return {
    symbolOf: id => byId.get(id)?.instrument.symbol,
    add(instrument) {
      if (bySymbol.has(instrument.symbol)) return [];
      const subscription = { id: String((lastId += 1)), instrument, book: {} };
      bySymbol.set(instrument.symbol, subscription);
      byId.set(subscription.id, subscription);
      return requestsFor(subscription, Request.subscribe);
    },
    remove(symbol) {
      const subscription = bySymbol.get(symbol);
      if (!subscription) return [];
      bySymbol.delete(symbol);
      byId.delete(subscription.id);
      return requestsFor(subscription, Request.unsubscribe);
    },
    /** The requests that start everything again on a new connection. */
    renew: () => [...byId.values()].flatMap(each => requestsFor(Object.assign(each, { book: {} }), Request.subscribe)),
    quotesFrom: message =>
      entriesBySubscription(message)
        .filter(([subscription]) => subscription)
        .map(([subscription, entries]) => update(subscription, entries, message)),
  };
}
