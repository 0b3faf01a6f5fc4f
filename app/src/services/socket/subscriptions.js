import { api } from '../api';
import { quoteBoard } from './quoteBoard';

// Long enough for one screen's rows to leave and the next one's to arrive, so that shared symbols never lapse.
const SETTLE_MS = 20;
const SNAPSHOT_DUE_MS = 1000;
const MOST_PER_CALL = 200;

// A silent feed sends no snapshot, but the server still knows the last price.
async function fetchMissing(symbols) {
  const isMissing = symbol => !quoteBoard.get(symbol);
  const missing = symbols.filter(isMissing).slice(0, MOST_PER_CALL);
  if (missing.length === 0) return;
  const { items } = await api.get('/quotes', { params: { symbols: missing.join(',') } }).catch(() => ({ items: [] }));
  items.filter(quote => isMissing(quote.symbol)).forEach(quoteBoard.receive);
}

/** Keeps the server's list of this socket's symbols equal to those being watched. Gives a function that stops it. */
export function followWatchers(socket) {
  let subscribed = new Set();
  let timer = null;

  function reconcile() {
    timer = null;
    if (!socket.connected) return;
    const wanted = new Set(quoteBoard.watchedSymbols());
    const dropped = [...subscribed].filter(symbol => !wanted.has(symbol));
    const added = [...wanted].filter(symbol => !subscribed.has(symbol));
    if (dropped.length > 0) socket.emit('unsubscribe', dropped);
    if (added.length > 0) {
      socket.emit('subscribe', added);
      setTimeout(() => socket.connected && fetchMissing(added), SNAPSHOT_DUE_MS);
    }
    subscribed = wanted;
  }

  socket.on('connect', () => {
    subscribed = new Set();
    reconcile();
  });
  return quoteBoard.onWatchersChanged(() => (timer ??= setTimeout(reconcile, SETTLE_MS)));
}
