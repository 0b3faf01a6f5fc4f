import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { Refusal } from '#core/refusal';
import { isLoopback } from '#platform/runtime';

const KEEP_ALIVE_MS = 75_000;

function createListener({ BROLGA_HOST, BROLGA_TLS_CERT_FILE, BROLGA_TLS_KEY_FILE, BROLGA_TRUSTED_PROXIES }) {
  if (Boolean(BROLGA_TLS_CERT_FILE) !== Boolean(BROLGA_TLS_KEY_FILE)) {
    throw new Refusal('invalid_settings', 'Set both BROLGA_TLS_CERT_FILE and BROLGA_TLS_KEY_FILE, or neither.');
  }
  if (BROLGA_TLS_CERT_FILE) {
    return https.createServer({
      cert: fs.readFileSync(BROLGA_TLS_CERT_FILE),
      key: fs.readFileSync(BROLGA_TLS_KEY_FILE),
    });
  }
  if (isLoopback(BROLGA_HOST) || BROLGA_TRUSTED_PROXIES) return http.createServer();
  throw new Refusal(
    'invalid_settings',
    `Brolga serves plain HTTP only on loopback. To listen on ${BROLGA_HOST}, set BROLGA_TLS_CERT_FILE and BROLGA_TLS_KEY_FILE, or declare the proxy that ends TLS in BROLGA_TRUSTED_PROXIES.`,
  );
}

/** Takes the port before anything slow happens, and answers 503 there until a server starts on it. */
export async function listen(settings) {
  const listener = createListener(settings);
  // Longer than a proxy's or client's own idle time, so that they never send into a closing connection.
  listener.keepAliveTimeout = KEEP_ALIVE_MS;
  listener.on('request', (request, response) => {
    response.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': '1', Refresh: '2' });
    response.end(JSON.stringify({ code: 'starting', message: 'Brolga is starting' }));
  });
  await once(listener.listen(settings.PORT, settings.BROLGA_HOST), 'listening').catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new Refusal('port_in_use', `Port ${settings.PORT} is in use. Set PORT to another.`)
      : error;
  });
  return listener;
}
