import { ListBy } from '../../../server/src/platform/links/feed/instrumentLists.js';
import { TradingStatus } from '../../../server/src/platform/links/feed/feedConnection.js';
import { Request } from '../../../server/src/platform/links/feed/subscriptions.js';
import { PRICE_ENTRIES, SIZE_ENTRIES } from '../../../server/src/platform/links/feed/topOfBook.js';
import { encodeFields } from '../../../server/src/platform/fix/encode.js';
import { createMemoryStore } from '../../../server/src/platform/fix/memoryStore.js';
import { echoOf } from '../../../server/src/platform/fix/problems.js';
import { Type } from '../../../server/src/platform/fix/tags.js';
import { fixTime } from '../../../server/src/platform/fix/values.js';
import { createSymbology } from '../../../server/src/platform/links/symbology.js';
import { STARTER_INSTRUMENTS } from '../../starter/index.js';

const CHANGE = '1';
const MOVING = ['bid', 'ask', 'last'];
const PER_FRAGMENT = 200;

/** The exchange's side of one market data connection. */
export function createFeedGateway(exchange, config) {
  const { market, halts } = exchange;
  const symbology = createSymbology(config);
  const store = createMemoryStore();
  const subscriptions = new Map();
  const nameOf = symbol => symbology.write(market.describe(symbol));

  function send(type, fields) {
    if (!gateway.session) return;
    store.stage([{ type, body: encodeFields(fields) }]);
    gateway.session.flush();
  }

  function entriesOf(quote, fields) {
    const [MDEntryDate, MDEntryTime] = fixTime(quote.ts).split('-');
    const sizes = Object.keys(SIZE_ENTRIES).filter(field => !config.is42 && field in quote);
    return [
      ...fields.map(field => ({
        MDEntryType: PRICE_ENTRIES[field],
        MDEntryPx: quote[field],
        MDEntryDate,
        MDEntryTime,
      })),
      ...sizes.map(field => ({ MDEntryType: SIZE_ENTRIES[field], MDEntrySize: quote[field] })),
    ];
  }

  const volumeOf = quote => ({ TotalVolumeTraded: config.is42 ? quote.volume : null });

  function sendSnapshot({ id, symbol }) {
    const quote = market.snapshot(symbol);
    subscriptions.set(id, { id, symbol, quote, date: market.sessionOf(symbol).date });
    const NoMDEntries = entriesOf(quote, Object.keys(PRICE_ENTRIES));
    send(Type.MarketDataSnapshot, { MDReqID: id, ...nameOf(symbol), ...volumeOf(quote), NoMDEntries });
  }

  function sendChanges(subscription) {
    if (market.sessionOf(subscription.symbol).date !== subscription.date) return sendSnapshot(subscription);
    const quote = market.quote(subscription.symbol);
    const moved = MOVING.filter(field => quote[field] !== subscription.quote[field]);
    if (moved.length === 0) return undefined;
    subscription.quote = quote;
    const NoMDEntries = entriesOf(quote, moved).map(entry => ({
      MDUpdateAction: CHANGE,
      ...entry,
      ...volumeOf(quote),
    }));
    return send(Type.MarketDataIncrement, { MDReqID: subscription.id, NoMDEntries });
  }

  const sendStatus = (symbol, SecurityStatusReqID) =>
    send(Type.SecurityStatus, {
      SecurityStatusReqID,
      ...nameOf(symbol),
      SecurityTradingStatus: halts.get(symbol) ? TradingStatus.halted : TradingStatus.ready,
    });

  function sendList(request) {
    const listed =
      request.get('SecurityListRequestType') === ListBy.everything
        ? STARTER_INSTRUMENTS.filter(instrument => instrument.market === config.market)
        : market.listOptions(symbology.read(request));
    for (let start = 0; start === 0 || start < listed.length; start += PER_FRAGMENT) {
      send(Type.SecurityList, {
        SecurityReqID: request.get('SecurityReqID'),
        SecurityResponseID: start + 1,
        SecurityRequestResult: 0,
        TotNoRelatedSym: listed.length,
        LastFragment: start + PER_FRAGMENT >= listed.length ? 'Y' : 'N',
        NoRelatedSym: listed
          .slice(start, start + PER_FRAGMENT)
          .map(each => ({ ...symbology.write(each), SecurityDesc: echoOf(each.name) })),
      });
    }
  }

  const isStart = request => request.get('SubscriptionRequestType') === Request.subscribe;
  const handlers = {
    [Type.MarketDataRequest](request) {
      const id = request.get('MDReqID');
      if (isStart(request)) sendSnapshot({ id, symbol: symbology.read(request) });
      else subscriptions.delete(id);
    },
    [Type.SecurityStatusRequest]: request =>
      isStart(request) && sendStatus(symbology.read(request), request.get('SecurityStatusReqID')),
    [Type.SecurityListRequest]: sendList,
  };

  const live = () => (gateway.session ? [...subscriptions.values()] : []);
  exchange.events.on('tick', () => live().forEach(sendChanges));
  exchange.events.on('requote', symbol =>
    live().forEach(each => (!symbol || each.symbol === symbol) && sendSnapshot(each)),
  );
  exchange.events.on('halt', symbol => market.describe(symbol).market === config.market && sendStatus(symbol));

  const gateway = {
    config,
    store,
    handlers,
    onLogon: () => subscriptions.clear(),
    isDown: () => exchange.faults.feed === 'down',
  };
  return gateway;
}
