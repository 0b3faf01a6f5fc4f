// Engine.IO's and Socket.IO's packet types.
const [OPEN, CONNECT, EVENT] = ['0', '40', '42'];
const HANDSHAKE = { sid: 'engine', upgrades: [], pingInterval: 3_600_000, pingTimeout: 20_000, maxPayload: 1e6 };

/** The native side of XMLHttpRequest, answered by the in-memory backend. */
export function networking({ platform, serverUrl, backend, emit }) {
  let lastId = 0;

  async function send(id, { method, url, headers, data, responseType }) {
    const [address, query] = url.split('?');
    const { status, body } = await backend.answer({
      method,
      path: address.replace(`${serverUrl}/v1`, ''),
      query: Object.fromEntries(new URLSearchParams(query)),
      body: data.string && JSON.parse(data.string),
      token: new Headers(headers).get('Authorization')?.replace('Bearer ', ''),
    });
    emit('didReceiveNetworkResponse', [id, status, { 'Content-Type': 'application/json' }, url]);
    const text = typeof body === 'object' && body ? JSON.stringify(body) : (body ?? '');
    emit('didReceiveNetworkData', [id, Buffer.from(text).toString(responseType === 'base64' ? 'base64' : 'utf8')]);
    emit('didCompleteNetworkResponse', [id, null, false]);
  }

  return {
    sendRequest: {
      android: (method, url, id, headers, data, responseType) => send(id, { method, url, headers, data, responseType }),
      ios(request, giveId) {
        giveId(++lastId);
        send(lastId, request);
      },
    }[platform],
  };
}

/** The native side of WebSocket, joined to the in-memory backend's stream. */
export function webSockets({ backend, emit }) {
  const sockets = new Map();
  const reply = (id, type, payload) =>
    emit('websocketMessage', { id, type: 'text', data: type + JSON.stringify(payload) });

  return {
    connect(url, protocols, options, id) {
      emit('websocketOpen', { id });
      reply(id, OPEN, HANDSHAKE);
    },
    send(packet, id) {
      const [type, payload] = [packet.slice(0, 2), JSON.parse(packet.slice(2) || 'null')];
      if (type === EVENT) sockets.get(id).emit(...payload);
      if (type !== CONNECT) return;
      const socket = backend.stream.connect({ auth: give => queueMicrotask(() => give(payload)) });
      socket.on('connect', () => reply(id, CONNECT, { sid: 'socket' })).onAny((...event) => reply(id, EVENT, event));
      sockets.set(id, socket);
    },
    close: (code, reason, id) => sockets.get(id)?.disconnect(),
  };
}
