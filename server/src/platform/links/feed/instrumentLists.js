import { tickerOf } from '#core/instruments/symbols';
import { echoOf, encodeFields, readCount, Type } from '#platform/fix';
import { coinTermsIn } from './coinTerms.js';

export const ListBy = { securityType: '1', everything: '4' };
const LIST_WAIT_MS = 15_000;
const MOST_ENTRIES = 50_000;

/** Asks a feed for its option chains and coins. Without an answer in time, a chain is undefined and there are no coins. */
export function createInstrumentLists({ symbology, send }) {
  const waiting = new Map();
  let lastId = 0;

  function finish(id, entries) {
    const request = waiting.get(id);
    waiting.delete(id);
    clearTimeout(request.timer);
    request.resolve(entries);
  }

  function ask(fields) {
    const id = `list-${(lastId += 1)}`;
    return new Promise(resolve => {
      waiting.set(id, { resolve, entries: [], timer: setTimeout(finish, LIST_WAIT_MS, id) });
      if (!send([{ type: Type.SecurityListRequest, body: encodeFields({ SecurityReqID: id, ...fields }) }])) finish(id);
    });
  }

  return {
    /** A long list comes in fragments. */
    receive(message) {
      const id = message.get('SecurityReqID');
      const request = waiting.get(id);
      if (!request) return;
      request.entries = request.entries.concat(message.group('NoRelatedSym'));
      const { length } = request.entries;
      const isLast = message.get('LastFragment')
        ? message.is('LastFragment')
        : !(length < readCount(message.get('TotNoRelatedSym')));
      if (isLast || length >= MOST_ENTRIES) finish(id, request.entries);
    },
    abandon: () => [...waiting.keys()].forEach(id => finish(id)),

    async options(underlying) {
      const by = {
        SecurityListRequestType: ListBy.securityType,
        ...symbology.writeSymbol(underlying),
        SecurityType: 'OPT',
      };
      // An adjusted contract delivers something other than 100 shares, which Brolga does not trade.
      return (await ask(by))
        ?.filter(entry => Number(entry.get('ContractMultiplier') ?? 100) === 100)
        .map(symbology.readOption)
        .filter(contract => contract?.underlying === underlying);
    },

    async coins() {
      return ((await ask({ SecurityListRequestType: ListBy.everything })) ?? [])
        .map(entry => ({ symbol: symbology.read(entry), name: echoOf(entry.get('SecurityDesc')), entry }))
        .filter(({ symbol }) => symbol?.endsWith('-USD'))
        .map(({ symbol, name = tickerOf(symbol), entry }) => ({
          symbol,
          name,
          class: 'crypto',
          terms: coinTermsIn(entry),
        }));
    },
  };
}
