import { hash } from 'node:crypto';
import { Op } from 'sequelize';
import { DAY_MS } from '#core/calendar/dates';

export const KNOWN_DAYS = 365;

// Unkeyed, so that devices stay known when the server's secret is rotated.
export const deviceDigest = token => (token ? hash('sha256', token, 'base64url') : null);

/** The devices on which a user has signed in, each known by a secret token that it keeps. */
export function createKnownDevices({ db }) {
  const { KnownDevice } = db.models;
  return {
    async has(userId, digest) {
      const where = { user_id: userId, digest, expires_at: { [Op.gt]: new Date() } };
      return Boolean(digest) && (await KnownDevice.count({ where })) > 0;
    },

    async remember(userId, digest) {
      if (!digest) return;
      await KnownDevice.upsert({ user_id: userId, digest, expires_at: new Date(Date.now() + KNOWN_DAYS * DAY_MS) });
    },

    forget: (userId, digest) => KnownDevice.destroy({ where: { user_id: userId, digest } }),

    forgetAllBut: (userId, digests) =>
      KnownDevice.destroy({ where: { user_id: userId, digest: { [Op.notIn]: digests.filter(Boolean) } } }),
  };
}
