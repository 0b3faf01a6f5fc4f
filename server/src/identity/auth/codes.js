import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { Op } from 'sequelize';
import { CODE_LENGTH, CODE_MINUTES } from '#core/auth/schemas';
import { Refusal } from '#core/refusal';
import { isSigned, sign } from '#platform/runtime';

const TRIES = 5;
// Longer than storing a mail takes, so that the time to answer does not show whether one was sent.
const ANSWER_MS = 100;

export const wrongCode = (status = 401) =>
  new Refusal('wrong_code', 'That code is wrong or has expired. Check it, or ask for a new one.', { status });

export const inEvenTime = work => Promise.all([delay(ANSWER_MS), work()]);

/** One-time codes. An address has one live code for each purpose. */
export function createCodes(ctx, guess) {
  const { db, settings, rateLimits } = ctx;
  const { OneTimeCode } = db.models;
  const perHolder = rateLimits.define({ name: 'codes', points: 10, seconds: 15 * 60 });
  const perAddress = rateLimits.define({ name: 'address_codes', points: 300, seconds: 15 * 60 });
  const holderOf = (purpose, email) => sign(settings, 'codes', `${purpose} ${email}`);

  async function match(holder, code) {
    const where = { holder, tries: { [Op.lt]: TRIES }, expires_at: { [Op.gt]: new Date() } };
    const [[[live]]] = await OneTimeCode.increment('tries', { where });
    if (!isSigned(settings, 'codes', `${holder} ${code}`, live?.digest)) return null;
    const right = { holder, digest: live.digest };
    await OneTimeCode.decrement('tries', { where: right });
    return right;
  }

  /** Refuses a wrong code, with `status`. A right one stays live until the function that this gives is called. */
  async function check({ purpose, email, address, code, status }) {
    const holder = holderOf(purpose, email);
    const right = await guess({ target: holder, address }, () => match(holder, code));
    if (!right) throw wrongCode(status);
    return async () => {
      if (!(await OneTimeCode.destroy({ where: right }))) throw wrongCode(status);
    };
  }

  return {
    /** `compose(code)` gives the mail to send, if any. A code is stored either way, so every address behaves alike. */
    async issue({ purpose, email, address }, compose) {
      const holder = holderOf(purpose, email);
      await perHolder.spend(holder);
      await perAddress.spend(sign(settings, 'limits', address));
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const digest = sign(settings, 'codes', `${holder} ${code}`);
      const expiresAt = new Date(Date.now() + CODE_MINUTES * 60_000);
      const mail = compose(code);
      await db.transaction(async () => {
        await OneTimeCode.upsert({ holder, digest, tries: 0, expires_at: expiresAt });
        if (mail) await ctx.mail.send({ to: email, ...mail, expiresAt });
      });
    },

    check,
    redeem: async request => (await check(request))(),

    revoke: (email, purposes) =>
      OneTimeCode.destroy({ where: { holder: purposes.map(purpose => holderOf(purpose, email)) } }),
  };
}
