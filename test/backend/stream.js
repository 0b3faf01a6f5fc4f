import { EventEmitter } from 'node:events';

const HEARTBEAT_MS = 3000;
const RECONNECT_MS = 1000;

/** The backend's end of Socket.IO. `connect` gives as much of a socket.io-client socket as the app uses. */
export function createStream(state) {
  const links = new Set();

  function connect({ auth }) {
    const events = new EventEmitter();
    const symbols = new Set();
    let heartbeat;
    let retry;

    const link = {
      symbols,
      send(event, payload) {
        if (stream.isStalled || (event === 'quote' && !symbols.has(payload?.symbol))) return;
        events.emit(event, payload);
        events.emit('*', event, payload);
      },
      close(reason) {
        if (!links.delete(link)) return;
        clearInterval(heartbeat);
        symbols.clear();
        socket.connected = false;
        ended(reason === 'transport close', 'disconnect', reason);
      },
    };

    function ended(willRetry, ...event) {
      socket.active = willRetry;
      if (willRetry) retry = setTimeout(socket.connect, RECONNECT_MS);
      events.emit(...event);
    }

    function admit({ token }) {
      if (!socket.active || socket.connected) return;
      if (!state.isReachable) return ended(true, 'connect_error', new Error('websocket error'));
      if (!state.sessions.some(session => session.access_token === token)) {
        return ended(false, 'connect_error', { data: { code: 'unauthorized' } });
      }
      const beat = () => link.send('heartbeat', { silent_markets: stream.silentMarkets });
      links.add(link);
      heartbeat = setInterval(beat, HEARTBEAT_MS);
      socket.connected = true;
      events.emit('connect');
      beat();
    }

    const chained =
      action =>
      (...args) => {
        action(...args);
        return socket;
      };
    const socket = {
      connected: false,
      on: chained((event, listener) => events.on(event, listener)),
      onAny: listener => socket.on('*', listener),
      off: chained(() => events.removeAllListeners()),
      offAny: chained(() => events.removeAllListeners('*')),
      connect: chained(() => {
        socket.active = true;
        auth(admit);
      }),
      disconnect: chained(() => {
        clearTimeout(retry);
        socket.active = false;
        link.close('io client disconnect');
      }),
      emit(event, asked) {
        for (const symbol of asked) {
          symbols[event === 'subscribe' ? 'add' : 'delete'](symbol);
          link.send('quote', state.quotes[symbol]);
        }
      },
    };
    return socket.connect();
  }

  const stream = {
    /** While true, sockets stay open but nothing arrives. */
    isStalled: false,
    silentMarkets: [],
    connect,
    emit: (event, payload) => links.forEach(link => link.send(event, payload)),
    drop: reason => [...links].forEach(link => link.close(reason)),
    connections: () => links.size,
    subscriptions: () => [...links].flatMap(link => [...link.symbols]),
  };
  return stream;
}
