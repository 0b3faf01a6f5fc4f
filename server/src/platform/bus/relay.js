import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { deflateRaw, inflateRawSync } from 'node:zlib';
import { keepConnected } from '#platform/db';
import { listen, notify } from './sql.js';

// NOTIFY carries under 8,000 bytes. The parts of one statement arrive together and in order.
const PART = /.{1,7900}/g;

/** Passes bus messages between processes over LISTEN/NOTIFY, a turn's worth at a time. */
export async function relayThroughPostgres(ctx, deliver) {
  const self = randomUUID();
  const unsent = [];
  let flushing;
  let parts = [];
  let hasDropped = false;

  function receive({ payload }) {
    const [sender, partsLeft, part] = payload.split(' ');
    if (sender === self) return;
    parts.push(part);
    if (partsLeft !== '0') return;
    const messages = JSON.parse(inflateRawSync(Buffer.from(parts.splice(0).join(''), 'base64')));
    for (const [topic, message] of messages) deliver(topic, message);
  }

  async function flush() {
    await nextTurn();
    while (unsent.length > 0) {
      const deflated = await promisify(deflateRaw)(JSON.stringify(unsent.splice(0)), { level: 1 });
      const packed = deflated.toString('base64').match(PART);
      const payloads = packed.map((part, index) => `${self} ${packed.length - 1 - index} ${part}`);
      await notify(connection, payloads);
    }
    flushing = undefined;
  }

  function send(topic, payload) {
    unsent.push([topic, payload]);
    flushing ??= flush();
  }

  const connection = await keepConnected(ctx, {
    async onConnect(client) {
      await listen(client.on('notification', receive));
      if (!hasDropped) return;
      // Messages were missed in both directions.
      deliver('resync');
      send('resync');
    },
    onDrop() {
      parts = [];
      hasDropped = true;
    },
  });

  return {
    send,
    async close() {
      await flushing;
      await connection.close();
    },
  };
}
