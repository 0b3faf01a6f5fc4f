import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { isLoopback } from '#platform/runtime';

export const PROCESS_PREFIX = 'brolga process ';
/** Marks every connection of this process. Its id alone could be the same on two machines. */
export const PROCESS_NAME = `${PROCESS_PREFIX}${process.pid} ${randomBytes(6).toString('hex')}`;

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
    application_name: PROCESS_NAME,
  };
}
