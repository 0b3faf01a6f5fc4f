import { Op } from 'sequelize';
import { isSigned, sign } from '#platform/runtime';
import { deviceDigest } from './knownDevices.js';
import { issueTokens, readRefreshToken, signedOut } from './tokens.js';

const DAY_MS = 24 * 3600_000;
const IDLE_MS = 30 * DAY_MS;
const LONGEST_MS = 180 * DAY_MS;
const RACE_MS = 30_000;

const seenAt = (now, createdAt) => ({
  last_seen_at: now,
  expires_at: new Date(Math.min(now.getTime() + IDLE_MS, createdAt.getTime() + LONGEST_MS)),
});

/** A session is one signed-in device. Its refresh tokens are numbered, and only the latest is live. */
export function createSessions({ db, bus, settings, log }, devices) {
  const { Session, User } = db.models;

  async function end(where) {
    const ids = (await Session.findAll({ where, attributes: ['id'], raw: true })).map(session => session.id);
    if (ids.length === 0) return 0;
    await Session.destroy({ where: { id: ids } });
    bus.publish('sessions_ended', { session_ids: ids });
    return ids.length;
  }

  /** Unlike a device that signs itself out, one that is put out has to prove itself again. */
  async function revoke(where) {
    const session = await Session.findOne({ where, raw: true });
    if (session) await devices.forget(session.user_id, session.device_digest);
    return end(where);
  }

  async function forgetSignedOutDevices(userId) {
    const live = await Session.findAll({ where: { user_id: userId, expires_at: { [Op.gt]: new Date() } }, raw: true });
    await devices.forgetAllBut(
      userId,
      live.map(session => session.device_digest),
    );
  }

  async function revokeAll(userId, only) {
    const count = await end({ ...only, user_id: userId });
    await forgetSignedOutDevices(userId);
    return count;
  }

  /** What presenting token number `serial` changes, or undefined if it shows that the token was copied. */
  function rotation(session, serial, retryKey, now) {
    const next = { serial: session.serial + 1, ...seenAt(now, session.created_at) };
    if (serial === session.serial) {
      return { ...next, previous_serial: serial, retry_key: retryKey ? sign(settings, 'retry keys', retryKey) : null };
    }
    const isRetry =
      serial === session.previous_serial &&
      retryKey &&
      isSigned(settings, 'retry keys', retryKey, session.retry_key ?? '');
    if (!isRetry) return undefined;
    // Requests that race share one answer. A later retry replaces the lost token, which exposes anyone who did receive it.
    return now - session.last_seen_at < RACE_MS ? {} : next;
  }

  return {
    end,
    revoke,
    revokeAll,
    revokeOthers: (user, session) => revokeAll(user.id, { id: { [Op.ne]: session.id } }),
    forgetSignedOutDevices,

    list: userId =>
      Session.findAll({
        where: { user_id: userId, expires_at: { [Op.gt]: new Date() } },
        attributes: ['id', 'name', 'platform', 'created_at', 'last_seen_at'],
        order: [['last_seen_at', 'DESC']],
        raw: true,
      }),

    async start(user, { name = 'Unnamed device', platform = null, token } = {}) {
      const now = new Date();
      const session = await Session.create({
        user_id: user.id,
        name,
        platform,
        device_digest: deviceDigest(token),
        serial: 1,
        created_at: now,
        ...seenAt(now, now),
      });
      await devices.remember(user.id, session.device_digest);
      return { ...(await issueTokens(settings, session)), user };
    },

    async refresh(token, retryKey, deviceToken) {
      const claim = readRefreshToken(settings, token);
      if (!claim) throw signedOut();
      const renewed = await db.transaction(async () => {
        const now = new Date();
        const session = await Session.findByPk(claim.sessionId, { lock: true });
        if (!session || session.expires_at <= now) return undefined;
        const changes = rotation(session, claim.serial, retryKey, now);
        if (!changes) {
          log.warn({ session: session.id }, 'refresh token reused; session ended');
          await revoke({ id: session.id });
          return undefined;
        }
        const digest = deviceDigest(deviceToken);
        // A signed-in device is known, also if it had no token until this reply.
        if (digest !== session.device_digest) {
          await devices.forget(session.user_id, session.device_digest);
          await devices.remember(session.user_id, digest);
        }
        return session.update({ ...changes, device_digest: digest });
      });
      if (!renewed) throw signedOut();
      return { ...(await issueTokens(settings, renewed)), user: await User.findByPk(renewed.user_id, { raw: true }) };
    },
  };
}
