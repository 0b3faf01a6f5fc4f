import fs from 'node:fs';
import { isLoopback } from '../runtime/loopback.js';

/** `pg` options for DATABASE_URL. A database on another machine is reached only over verified TLS, whatever the URL asks. */
export function postgresOptions({ DATABASE_URL, BROLGA_DATABASE_CA_FILE }) {
  const url = new URL(DATABASE_URL);
  const host =
    url.searchParams.get('host') ?? (decodeURIComponent(url.hostname).replace(/^\[|\]$/g, '') || 'localhost');
  const isLocal = host.startsWith('/') || isLoopback(host);
  return {
    host,
    port: Number(url.searchParams.get('port') ?? (url.port || 5432)),
    user: decodeURIComponent(url.username) || undefined,
    password: decodeURIComponent(url.password) || undefined,
    database: decodeURIComponent(url.pathname.slice(1)) || undefined,
    ssl: !isLocal && {
      rejectUnauthorized: true,
      ca: BROLGA_DATABASE_CA_FILE && fs.readFileSync(BROLGA_DATABASE_CA_FILE, 'utf8'),
    },
    keepAlive: true,
  };
}
