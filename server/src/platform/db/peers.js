import { PROCESS_NAME, PROCESS_PREFIX } from './postgresOptions.js';
import { keepConnected } from './standingConnection.js';

/** A process that has said nothing to PostgreSQL for this long is taken to have hung, or been cut off. */
export const HUNG_AFTER_MS = 15_000;
const WATCH_EVERY_MS = 1000;

const CONNECTIONS = `
  SELECT pid, application_name AS process, query_start, wait_event_type FROM pg_stat_activity
  WHERE datname = current_database() AND starts_with(application_name, '${PROCESS_PREFIX}')`;

// All of its connections go at once, or those that are queued for the same lock would take it in turn.
const CUT_OFF_HUNG = `
  WITH connections AS MATERIALIZED (${CONNECTIONS}), silent AS (
    SELECT process, array_agg(pid) AS pids FROM connections GROUP BY process
    HAVING max(query_start) < now() - interval '${HUNG_AFTER_MS} milliseconds'
  )
  SELECT process, pg_terminate_backend(unnest(pids)) FROM silent WHERE EXISTS (
    SELECT FROM connections waiting
    WHERE waiting.process <> silent.process AND wait_event_type = 'Lock' AND pg_blocking_pids(waiting.pid) && pids)`;

/** How many other Brolga processes have this PostgreSQL database open. */
export async function countPeers(db) {
  const sql = `SELECT count(DISTINCT process)::int FROM (${CONNECTIONS}) connections WHERE process <> $1`;
  return (await db.one(sql, [PROCESS_NAME])).count;
}

/**
 * Rolls back the work of a hung process once another waits for its locks. Asking is also this process's own sign of
 * life, so slow work is safe, as it would not be under a statement or transaction timeout. Gives the function that stops it.
 */
export async function watchPeers({ settings, log }) {
  const connection = await keepConnected({ settings, log });

  async function watch() {
    const rows = await connection.query(CUT_OFF_HUNG);
    for (const peer of new Set(rows.map(row => row.process))) log.error({ peer }, 'hung process cut off');
    timer?.refresh();
  }

  let timer = setTimeout(watch, WATCH_EVERY_MS);
  return function stop() {
    timer = clearTimeout(timer);
    return connection.close();
  };
}
