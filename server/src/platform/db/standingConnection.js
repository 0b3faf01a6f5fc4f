import pg from 'pg';
import { postgresOptions } from './postgresOptions.js';

const RETRY_MS = 500;
const SILENCE_MS = 5000;

/** One PostgreSQL connection outside the pool, for LISTEN and session locks, reopened whenever it drops. */
export async function keepConnected({ settings, log }, { onConnect, onDrop } = {}) {
  let client;
  let query;
  let retry;
  let closed = false;

  async function open() {
    const opening = new pg.Client({
      ...postgresOptions(settings),
      query_timeout: SILENCE_MS,
      connectionTimeoutMillis: SILENCE_MS,
    });
    client = opening;
    const drop = error => {
      if (closed || client !== opening) return;
      log.warn({ err: error }, 'database connection lost');
      client = undefined;
      query = undefined;
      opening.end().catch(() => {});
      onDrop?.();
      retry = setTimeout(open, RETRY_MS);
    };
    opening.on('error', drop);
    await opening
      .connect()
      .then(() => onConnect?.(opening))
      .then(() => (query = (sql, values) => opening.query(sql, values).then(reply => reply.rows, drop)))
      .catch(drop);
  }

  await open();
  return {
    /** Gives no rows while the connection is down. */
    query: async (sql, values) => (await query?.(sql, values)) ?? [],
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
