import { io } from 'socket.io-client';
import { checkReachable } from '../api/client';
import { heardFromServer, offline } from '../api/reachability';
import { tokens } from '../api/tokens';
import { serverUrl } from '../device/build';
import { watchForeground } from '../device/foreground';
import { watchNetwork } from '../device/network';
import { DELAYED_AFTER_MS, feedHealth } from './feedHealth';
import { createListeners } from './listeners';
import { quoteBoard } from './quoteBoard';
import { followWatchers } from './subscriptions';

// The server's heartbeat comes every three seconds.
const HEARTBEAT_OVERDUE_MS = 5000;
const RETRY_REFUSED_MS = 3000;

/** Every event from the server, and `reconnected` after a gap in which some may have been missed. */
export const socketEvents = createListeners();

/** Opens the app's one connection and keeps it open. Gives a function that closes it. */
export function openSocket() {
  let token;
  let refusedToken;
  let heardAt = Date.now();
  let hasGap = offline.get();
  let silenceTimer;
  let retryTimer;

  const socket = io(serverUrl, {
    transports: ['websocket'],
    forceNew: true,
    timeout: DELAYED_AFTER_MS,
    reconnectionDelay: 500,
    reconnectionDelayMax: 8000,
    async auth(give) {
      token = await tokens.access(refusedToken).catch(() => token);
      give({ token });
    },
  });

  const reconnect = () => socket.disconnect().connect();

  function expectMore() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => {
      feedHealth.set({ stream: 'delayed', silentMarkets: [] });
      checkReachable();
      if (socket.connected) reconnect();
    }, DELAYED_AFTER_MS);
  }

  socket.on('connect', () => {
    heardFromServer();
    expectMore();
    if (hasGap) socketEvents.call('reconnected');
    hasGap = false;
  });
  socket.on('disconnect', reason => {
    hasGap = true;
    if (reason !== 'io server disconnect') return;
    // The token ran out or the sign-in was ended. A refresh tells which.
    refusedToken = token;
    socket.connect();
  });
  socket.on('connect_error', error => {
    hasGap = true;
    // Socket.IO retries a broken connection by itself, but not a refused one.
    if (socket.active) return checkReachable();
    const isFirstRefusal = !retryTimer;
    if (error.data?.code === 'unauthorized') refusedToken = token;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), isFirstRefusal ? 0 : RETRY_REFUSED_MS);
  });
  socket.on('heartbeat', ({ silent_markets }) => {
    heardAt = Date.now();
    heardFromServer();
    feedHealth.set({ stream: 'live', silentMarkets: silent_markets });
    expectMore();
  });
  socket.on('quote', quoteBoard.receive);
  socket.onAny(socketEvents.call);

  feedHealth.set({ stream: 'connecting', silentMarkets: [] });
  expectMore();

  const stops = [
    followWatchers(socket),
    // A connection that outlived its network looks open and is dead, so it is replaced rather than trusted.
    watchNetwork(isConnected => !isConnected && socket.connected && reconnect()),
    offline.subscribe(isOffline => !isOffline && !socket.connected && reconnect()),
    watchForeground({
      onReturn() {
        if (Date.now() - heardAt < HEARTBEAT_OVERDUE_MS) return;
        feedHealth.set({ stream: 'delayed', silentMarkets: [] });
        reconnect();
      },
    }),
  ];

  return () => {
    stops.forEach(stop => stop());
    clearTimeout(silenceTimer);
    clearTimeout(retryTimer);
    socket.off().offAny().disconnect();
  };
}
