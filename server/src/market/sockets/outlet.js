import { BEHIND_BYTES, MAX_BACKLOG_BYTES } from './limits.js';

const FINAL_TEXT_FRAME = 0x81;
const TWO_BYTE_LENGTH = 126;
const EIGHT_BYTE_LENGTH = 127;

function lengthBytes(length) {
  if (length < TWO_BYTE_LENGTH) return [length];
  // A buffer keeps the low byte of each number.
  if (length <= 0xffff) return [TWO_BYTE_LENGTH, length >> 8, length];
  return [EIGHT_BYTE_LENGTH, 0, 0, 0, 0, length >> 24, length >> 16, length >> 8, length];
}

/** An event for an outlet. Its `frame` is as Socket.IO sends it: packet "42" (message, event) in one WebSocket frame (RFC 6455, 5.2). */
export function packEvent(event, payload) {
  const packet = Buffer.from(`42${JSON.stringify([event, payload])}`);
  return {
    event,
    payload,
    frame: Buffer.concat([Buffer.from([FINAL_TEXT_FRAME, ...lengthBytes(packet.length)]), packet]),
  };
}

/**
 * The way out to one client. `send` takes packed events. A client that connected by WebSocket gets the shared
 * frames in a single write; one that began by polling has no connection of its own, so Socket.IO carries them.
 */
export function createOutlet(socket) {
  const { conn } = socket;
  const wire = socket.request.headers.upgrade ? socket.request.socket : undefined;
  let queuedBytes = 0;
  const backlog = () => queuedBytes + (wire?.writableLength ?? 0);

  function dropIfStalled() {
    if (backlog() <= MAX_BACKLOG_BYTES) return;
    conn.close(true);
    wire?.destroy();
  }

  conn.on('drain', () => (queuedBytes = 0));
  conn.on('packetCreate', packet => {
    queuedBytes += packet.data?.length ?? 0;
    dropIfStalled();
  });

  function send(packed) {
    if (!wire) for (const { event, payload } of packed) socket.emit(event, payload);
    else if (conn.readyState === 'open' && wire.writable) wire.write(Buffer.concat(packed.map(({ frame }) => frame)));
  }

  function uncork() {
    wire.uncork();
    dropIfStalled();
  }

  return {
    isBehind: () => backlog() > BEHIND_BYTES,
    send,
    /** For events that come one by one. Those of one commit still leave in one write. */
    gather(packedEvent) {
      if (wire && !wire.writableCorked) {
        wire.cork();
        process.nextTick(uncork);
      }
      send([packedEvent]);
    },
  };
}
