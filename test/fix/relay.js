import { once } from 'node:events';
import net from 'node:net';
import { readTime } from '../../server/src/platform/fix/values.js';
import { bytesOf, fieldsOf, timeText } from '../server/links/peer.js';

/** Gives a function from the venue's bytes to the same messages, with each execution dated `shift` ms later. */
function redater(shift) {
  let unread = '';
  function redated(text) {
    const fields = fieldsOf(text);
    if (fields[35] !== '8') return bytesOf(text);
    const traded = timeText(readTime(fields[122] ?? fields[52]).getTime() + shift);
    return bytesOf(`${text.replace(/(?<=\|)(9|10|60)=[^|]*\|/g, '')}60=${traded}|`);
  }
  return bytes => {
    const messages = (unread + bytes.toString('latin1').replaceAll('\x01', '|')).split(/(?<=\|10=\d{3})\|/);
    unread = messages.pop();
    return Buffer.concat(messages.map(text => redated(`${text}|`)));
  };
}

/**
 * Passes connections on to `port`. While `loses` is 'orders' or 'reports', bytes going that way vanish.
 * `shift` is how far Brolga's clock runs ahead of the venue's, whose fills would otherwise predate their orders.
 */
export async function startRelay(port, shift = 0) {
  const server = net.createServer({ noDelay: true }, client => {
    const venue = net.connect({ port, host: '127.0.0.1', noDelay: true });
    for (const [from, to, cargo] of [
      [client, venue, 'orders'],
      [venue, client, 'reports'],
    ]) {
      const pass = cargo === 'reports' && shift > 0 ? redater(shift) : bytes => bytes;
      from.on('data', bytes => relay.loses === cargo || to.write(pass(bytes)));
      from.on('error', () => {});
      from.on('close', () => to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const relay = { port: server.address().port, loses: null, close: () => server.close() };
  return relay;
}
