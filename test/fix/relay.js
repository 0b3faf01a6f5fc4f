import { once } from 'node:events';
import net from 'node:net';

/** Passes connections on to `port`. While `loses` is 'orders' or 'reports', bytes going that way vanish. */
export async function startRelay(port) {
  const server = net.createServer({ noDelay: true }, client => {
    const venue = net.connect({ port, host: '127.0.0.1', noDelay: true });
    for (const [from, to, cargo] of [
      [client, venue, 'orders'],
      [venue, client, 'reports'],
    ]) {
      from.on('data', bytes => relay.loses === cargo || to.write(bytes));
      from.on('error', () => {});
      from.on('close', () => to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const relay = { port: server.address().port, loses: null, close: () => server.close() };
  return relay;
}
