import { readAccessToken, signedOut } from './tokens.js';

// Bounds the cache's size, and how long a process that is cut off from the bus can be wrong.
const REMEMBER_MS = 60_000;

/** Turns an access token into its user and session. Every request asks, so a token seen lately costs one map lookup. */
export function createIdentify({ db, bus, settings }) {
  const callers = new Map();
  let clearAt = 0;
  let changes = 0;

  function forget(isAffected) {
    changes += 1;
    for (const [token, caller] of callers) if (isAffected(caller)) callers.delete(token);
  }
  bus.subscribe('sessions_ended', ended => forget(({ session }) => ended.session_ids.includes(session.id)));
  bus.subscribe('user_changed', changed => forget(({ user }) => user.id === changed.user_id));
  bus.subscribe('resync', () => forget(() => true));

  async function lookUp(token) {
    const { sessionId, expiresAt } = await readAccessToken(settings, token);
    const changesBefore = changes;
    const row = await db.models.Session.findByPk(sessionId, { include: 'user', raw: true, nest: true });
    if (!row) throw signedOut();
    const { name, platform, user } = row;
    const caller = { user, session: { id: sessionId, name, platform }, expiresAt };
    // A sign-out announced during the query may be newer than its answer.
    if (changes === changesBefore) callers.set(token, caller);
    return caller;
  }

  return async function identify(token) {
    const now = Date.now();
    if (now >= clearAt) {
      callers.clear();
      clearAt = now + REMEMBER_MS;
    }
    const caller = callers.get(token);
    return caller?.expiresAt > now ? caller : lookUp(token);
  };
}
