import { BEHIND_BYTES, MAX_BACKLOG_BYTES } from './limits.js';

const FINAL_TEXT_FRAME = 0x81;
const TWO_BYTE_LENGTH = 126;

/** A `quote` event as Socket.IO sends it: packet "42" (message, event) in one WebSocket frame (RFC 6455, 5.2). */
export function frameOf(quote) {
  const payload = Buffer.from(`42${JSON.stringify(['quote', quote])}`);
  const { length } = payload;
  const size = length < TWO_BYTE_LENGTH ? [length] : [TWO_BYTE_LENGTH, length >> 8, length & 0xff];
  return Buffer.concat([Buffer.from([FINAL_TEXT_FRAME, ...size]), payload]);
}

/**
 * The way out to one client. `send` takes `{ quote, frame }` pairs. A client that connected by WebSocket gets the
 * shared frames in a single write; one that began by polling has no connection of its own, so Socket.IO carries them.
 */
export function createOutlet(socket) {
  const { conn } = socket;
  const wire = socket.request.headers.upgrade ? socket.request.socket : undefined;
  let queuedBytes = 0;

  conn.on('drain', () => (queuedBytes = 0));
  conn.on('packetCreate', packet => {
    queuedBytes += packet.data?.length ?? 0;
    if (queuedBytes <= MAX_BACKLOG_BYTES) return;
    conn.close(true);
    wire?.destroy();
  });

  return {
    isBehind: () => queuedBytes + (wire?.writableLength ?? 0) > BEHIND_BYTES,
    send(updates) {
      if (!wire) for (const { quote } of updates) socket.emit('quote', quote);
      else if (conn.readyState === 'open' && wire.writable)
        wire.write(Buffer.concat(updates.map(({ frame }) => frame)));
    },
  };
}
