import { randomBytes } from 'node:crypto';
import { Refusal } from '#core/refusal';
import { isSigned, sign } from '#platform/runtime';

const LIFETIME_MS = 5 * 60_000;

/** What a key signs. A challenge is tied to one purpose, session and subject, and is stored only once it is spent. */
export function createChallenges({ db, settings }, purpose) {
  const signedText = (session, subject, stamp) => `${session.id} ${stamp} ${subject}`;
  const encode = (stamp, signature) => Buffer.from(`${stamp}.${signature}`).toString('base64url');

  return {
    issue(session, subject) {
      const stamp = `${Date.now() + LIFETIME_MS}:${randomBytes(16).toString('base64url')}`;
      return encode(stamp, sign(settings, purpose, signedText(session, subject, stamp)));
    },

    check(session, subject, challenge) {
      const [stamp, signature] = Buffer.from(challenge, 'base64url').toString().split('.');
      // Another spelling of the same bytes would not be found among the spent ones.
      const isAsIssued = challenge === encode(stamp, signature);
      if (!isAsIssued || !isSigned(settings, purpose, signedText(session, subject, stamp), signature)) {
        throw new Refusal('approval_failed', 'That approval was for something else. Please approve again.');
      }
      if (Number.parseInt(stamp, 10) <= Date.now()) {
        throw new Refusal('approval_failed', 'That approval has expired. Please approve again.');
      }
    },

    async spend(challenge) {
      // Twice the lifetime allows for processes whose clocks differ.
      const row = { challenge, expires_at: new Date(Date.now() + 2 * LIFETIME_MS) };
      const added = await db.insertRows('spent_challenges', [row], 'ON CONFLICT DO NOTHING RETURNING 1');
      if (added.length === 0)
        throw new Refusal('approval_failed', 'That approval has been used. Please approve again.');
    },
  };
}
