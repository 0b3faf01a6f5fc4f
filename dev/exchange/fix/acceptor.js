import { once } from 'node:events';
import net from 'node:net';
import { createParser } from '../../../server/src/platform/fix/parser.js';
import { openSession } from '../../../server/src/platform/fix/session.js';

const LOGON_WAIT_MS = 10_000;
const LONGEST_LOGON_BYTES = 16 * 1024;

/**
 * Accepts FIX connections on loopback. A gateway is `{ config, store, app, isDown() }`. It takes one connection at a
 * time, which is its `session` while it lasts.
 */
export async function startAcceptor(gateways, { port = 0, onError = console.error } = {}) {
  const sockets = new Set();

  async function admit(socket, first) {
    const gateway = gateways.find(
      ({ config }) => config.sender === first?.get('TargetCompID') && config.target === first.get('SenderCompID'),
    );
    if (!gateway || gateway.session || gateway.isDown()) return void socket.destroy();
    gateway.session = openSession({ ...gateway, socket, numbers: gateway.store.load() });
    const { error } = await gateway.session.ended;
    gateway.session = undefined;
    if (error) onError(error);
  }

  const server = net.createServer(socket => {
    const chunks = [];
    const arrivals = [];
    const parser = createParser({ onMessage: message => arrivals.push(message), onGarbled: () => arrivals.push(null) });
    function readFirst(chunk) {
      chunks.push(chunk);
      parser.push(chunk);
      if (arrivals.length === 0 && socket.bytesRead < LONGEST_LOGON_BYTES) return;
      socket.off('data', readFirst).setTimeout(0).pause().unshift(Buffer.concat(chunks));
      admit(socket, arrivals[0]);
    }
    sockets.add(socket);
    socket.setTimeout(LOGON_WAIT_MS, () => socket.destroy());
    socket.on('data', readFirst);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    async close() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await Promise.all(gateways.map(gateway => gateway.session?.ended));
    },
  };
}
