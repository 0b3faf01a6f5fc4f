import { HUNG_AFTER_MS } from '#platform/db';

/** A holder that hangs or is cut off loses its locks, as one that dies does. */
export const endWhenSilent = client => client.query(`SET idle_session_timeout = ${HUNG_AFTER_MS}`);

/** Asking again for a lock that is already held also proves that the connection is alive. */
export const tryLock = async (connection, name) =>
  (await connection.query('SELECT pg_try_advisory_lock(hashtextextended($1, 1)) AS won', [name]))[0]?.won;
