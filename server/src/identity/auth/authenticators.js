import { hash, randomInt } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { Op } from 'sequelize';
import { RECOVERY_CODE_LENGTH } from '#core/auth/schemas';
import { Refusal } from '#core/refusal';
import { seal, sign, unseal } from '#platform/runtime';
import { recoveryCodeUsed, WRONG_AUTHENTICATOR_CODES } from './mails.js';

const WARN_AT_WRONG_CODES = 3;
const RECOVERY_CODES = 10;
// Without 0, 1, I, L and O, which are mistaken for one another on paper.
const RECOVERY_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const placeOfKey = ({ user_id: userId }) => `authenticator ${userId}`;

const digestOf = (userId, code) => hash('sha256', `${userId} ${code}`, 'base64url');
const newRecoveryCode = () =>
  Array.from({ length: RECOVERY_CODE_LENGTH }, () => RECOVERY_ALPHABET[randomInt(RECOVERY_ALPHABET.length)]).join('');

/** A user's authenticator app (RFC 6238), and the recovery codes that stand in for it. */
export function createAuthenticators(ctx, guess) {
  const { Authenticator, RecoveryCode } = ctx.db.models;
  const codesLeft = userId => RecoveryCode.count({ where: { user_id: userId } });

  const wrongCodes = ctx.rateLimits.define({
    name: 'wrong_app_codes',
    points: WARN_AT_WRONG_CODES,
    seconds: 24 * 3600,
  });

  // Whoever gets this far has the password or the mailbox, and could guess slowly for years if nobody were told.
  async function noteWrongCode(user) {
    const { consumedPoints } = await wrongCodes.limiter.penalty(sign(ctx.settings, 'limits', user.id));
    if (consumedPoints === WARN_AT_WRONG_CODES) await ctx.mail.send({ to: user.email, ...WRONG_AUTHENTICATOR_CODES });
  }

  async function takeAppCode(authenticator, token) {
    const { user_id: userId, sealed_key: sealedKey } = authenticator;
    const totp = new TOTP({ secret: unseal(ctx.settings, placeOfKey(authenticator), sealedKey).toString() });
    const timestamp = Date.now();
    const drift = totp.validate({ token, timestamp, window: 1 });
    if (drift === null) return false;
    const step = totp.counter({ timestamp }) + drift;
    const where = { user_id: userId, last_step: { [Op.lt]: step } };
    const [taken] = await Authenticator.update({ last_step: step }, { where });
    return taken === 1;
  }

  const takeRecoveryCode = (user, code) =>
    ctx.db.transaction(async () => {
      if (!(await RecoveryCode.destroy({ where: { user_id: user.id, digest: digestOf(user.id, code) } }))) return false;
      await ctx.mail.send({ to: user.email, ...recoveryCodeUsed(await codesLeft(user.id)) });
      return true;
    });

  return {
    codesLeft,
    find: userId => Authenticator.findOne({ where: { user_id: userId, added_at: { [Op.ne]: null } }, raw: true }),

    /** Stores a new key, which counts for nothing until it has an `added_at`. */
    async issueKey({ user, session }) {
      const totp = new TOTP({ issuer: 'Brolga', label: user.email, secret: new Secret() });
      const row = { user_id: user.id, begun_in: session.id, last_step: 0, added_at: null };
      await Authenticator.upsert({ ...row, sealed_key: seal(ctx.settings, placeOfKey(row), totp.secret.base32) });
      return { key: totp.secret.base32, uri: totp.toString() };
    },

    async issueRecoveryCodes(userId) {
      const codes = Array.from({ length: RECOVERY_CODES }, newRecoveryCode);
      await RecoveryCode.destroy({ where: { user_id: userId } });
      await RecoveryCode.bulkCreate(codes.map(code => ({ user_id: userId, digest: digestOf(userId, code) })));
      return codes.map(code => code.match(/.{4}/g).join('-'));
    },

    /** Uses up a code of either kind. Each kind has its own limit, so guesses at the app's cannot lock out both. */
    async redeem(authenticator, { user, code, address }) {
      const isRight = await (code.length === RECOVERY_CODE_LENGTH
        ? guess({ target: `recovery code ${user.id}`, address }, () => takeRecoveryCode(user, code))
        : guess({ target: `authenticator ${user.id}`, address }, () => takeAppCode(authenticator, code)));
      if (isRight) return;
      await noteWrongCode(user);
      throw new Refusal('wrong_authenticator_code', 'That code is wrong or has been used. Try the next one.');
    },

    async remove(userId) {
      for (const model of [Authenticator, RecoveryCode]) await model.destroy({ where: { user_id: userId } });
    },
  };
}
