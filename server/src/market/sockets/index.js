import { Server } from 'socket.io';
import { MARKETS } from '#core/instruments/symbols';
import { Refusal } from '#core/refusal';
import { timestamp, z } from '#platform/http';
import { RENEW_EVERY_MS } from '#market/prices';
import { createFanOut } from './fanOut.js';
import { MAX_MESSAGE_BYTES } from './limits.js';
import { createOutlet, packEvent } from './outlet.js';
import { documentSubscriptions, takeSubscriptions } from './takeSubscriptions.js';

const SIGN_IN_WITHIN_MS = 10_000;
const HEARTBEAT_MS = 3000;

const settings = {
  BROLGA_SOCKETS_PER_USER: z.coerce
    .number()
    .int()
    .min(1)
    .default(100)
    .describe('How many live connections one user may hold on each process'),
};

const userRoom = id => `user ${id}`;
const sessionRoom = id => `session ${id}`;

function setup(ctx) {
  const { bus, log } = ctx;
  const fanOut = createFanOut(ctx);
  const upgraded = new Set();
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: SIGN_IN_WITHIN_MS,
    allowRequest: (request, answer) => answer('Use HTTPS', ctx.http.edge.isPrivate(request)),
  });
  const { sockets, adapter } = io.of('/');
  let heartbeat;

  documentSubscriptions(ctx.http);
  ctx.http.socketEvent('heartbeat', {
    from: 'server',
    summary: 'Sent every three seconds, with the markets whose feed is silent',
    schema: z.object({ silent_markets: z.array(z.enum(MARKETS)) }),
  });
  ctx.http.socketEvent('split', {
    from: 'server',
    summary: "A split has been applied, so the symbol's candles and drawings have been rescaled",
    schema: z.object({ symbol: z.string(), at: timestamp }),
  });
  const beat = audience => audience.emit('heartbeat', { silent_markets: MARKETS.filter(ctx.prices.isFeedSilent) });

  async function admit(socket) {
    const { token } = socket.handshake.auth;
    const caller = typeof token === 'string' && (await ctx.auth.identify(token));
    if (!caller) throw new Refusal('unauthorized', 'Sign in to continue');
    if (adapter.rooms.get(userRoom(caller.user.id))?.size >= ctx.settings.BROLGA_SOCKETS_PER_USER) {
      throw new Refusal('limit_reached', 'Brolga is open in too many places. Close one and try again.');
    }
    socket.data = { rooms: [userRoom(caller.user.id), sessionRoom(caller.session.id)], expiresAt: caller.expiresAt };
  }

  function asConnectError(error) {
    const isRefusal = error instanceof Refusal;
    if (!isRefusal) log.error({ err: error }, 'socket sign-in failed');
    const data = isRefusal ? error.toJSON() : { code: 'server_error', message: 'Please try again' };
    return Object.assign(new Error(data.message), { data });
  }

  io.use((socket, next) => admit(socket).then(next, error => next(asConnectError(error))));

  io.on('connection', socket => {
    socket.data.outlet = createOutlet(socket);
    socket.join(socket.data.rooms);
    const expiry = setTimeout(() => socket.disconnect(true), socket.data.expiresAt - Date.now());
    socket.on('disconnect', () => {
      clearTimeout(expiry);
      // A connection that has left the namespace is no longer signed in.
      socket.conn.close();
    });
    takeSubscriptions(ctx, socket, fanOut.join(socket.data.outlet));
    beat(socket);
  });

  bus.subscribe('user_event', ({ user_id, event, payload, pointer }) => {
    if (!adapter.rooms.has(userRoom(user_id))) return;
    function send(carried) {
      if (!carried) return;
      const packed = packEvent(event, ctx.http.socketPayload(event, carried));
      for (const id of adapter.rooms.get(userRoom(user_id)) ?? []) sockets.get(id).data.outlet.gather(packed);
    }
    return pointer ? ctx.hooks.recallEvent(event, pointer).then(found => send(found.find(Boolean))) : send(payload);
  });
  bus.subscribe('price_split', ({ symbol, applied_at }) => io.emit('split', { symbol, at: applied_at }));
  bus.subscribe('sessions_ended', ({ session_ids }) => {
    for (const id of session_ids) io.in(sessionRoom(id)).disconnectSockets(true);
  });
  // A sign-out or an event may have been missed. Reconnecting checks each token again, and the app then refetches.
  bus.subscribe('resync', () => sockets.forEach(socket => socket.conn.close()));

  ctx.jobs.add({
    name: 'renew_watched_symbols',
    everyMs: RENEW_EVERY_MS,
    isUpkeep: true,
    run: () => ctx.prices.want(fanOut.watchedSymbols()),
  });

  ctx.hooks.on({
    onListening(listener) {
      io.attach(listener);
      listener.on('upgrade', (request, wire) => {
        upgraded.add(wire);
        wire.once('close', () => upgraded.delete(wire));
      });
      fanOut.start();
      heartbeat = setInterval(beat, HEARTBEAT_MS, io);
    },
    onClosing() {
      fanOut.stop();
      clearInterval(heartbeat);
      io.engine.close();
      // The port stays open while any of these does, and a stalled client never answers a polite close.
      for (const wire of upgraded) wire.destroy();
    },
  });

  return { connectionCount: () => sockets.size };
}

export const socketsArea = {
  name: 'sockets',
  needs: ['bus', 'jobs', 'rateLimits', 'http', 'auth', 'instruments', 'prices'],
  settings,
  setup,
};
