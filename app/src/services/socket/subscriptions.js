import { api } from '../api';
import { quoteBoard } from './quoteBoard';

// Long enough for one screen's rows to leave and the next one's to arrive, so that shared symbols never lapse.
const SETTLE_MS = 20;
const SNAPSHOT_DUE_MS = 1000;
const MOST_PER_CALL = 200;

/** Keeps the server's list of this socket's symbols equal to those being watched. Gives a function that stops it. */
export function followWatchers(socket) {
  let subscribed = new Set();
  let timer = null;
  const unheard = new Set();

  // A silent feed sends no snapshot, but the server knows the last price. One kept here may be from before a split.
  async function fetchUnheard(symbols) {
    const wanted = symbols.filter(symbol => unheard.has(symbol)).slice(0, MOST_PER_CALL);
    if (wanted.length === 0) return;
    const { items } = await api.get('/quotes', { params: { symbols: wanted.join(',') } }).catch(() => ({ items: [] }));
    items.filter(quote => unheard.delete(quote.symbol)).forEach(quoteBoard.receive);
  }

  function reconcile() {
    timer = null;
    if (!socket.connected) return;
    const wanted = new Set(quoteBoard.watchedSymbols());
    const dropped = [...subscribed].filter(symbol => !wanted.has(symbol));
    const added = [...wanted].filter(symbol => !subscribed.has(symbol));
    if (dropped.length > 0) socket.emit('unsubscribe', dropped);
    if (added.length > 0) {
      for (const symbol of added) unheard.add(symbol);
      socket.emit('subscribe', added);
      setTimeout(() => socket.connected && fetchUnheard(added), SNAPSHOT_DUE_MS);
    }
    subscribed = wanted;
  }

  socket.on('quote', ({ symbol }) => unheard.delete(symbol));
  socket.on('split', ({ symbol }) => {
    quoteBoard.forget(symbol);
    if (!subscribed.has(symbol)) return;
    unheard.add(symbol);
    fetchUnheard([symbol]);
  });
  socket.on('connect', () => {
    subscribed = new Set();
    reconcile();
  });
  return quoteBoard.onWatchersChanged(() => (timer ??= setTimeout(reconcile, SETTLE_MS)));
}
