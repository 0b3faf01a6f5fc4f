import { Refusal } from '#core/refusal';
import { inEvenTime } from './codes.js';
import { deviceDigest } from './knownDevices.js';
import { CODE_MAILS, newDevice, PASSWORD_RESET } from './mails.js';
import { hashPassword, isPassword } from './passwords.js';

export const wrongCredentials = () =>
  new Refusal('wrong_credentials', 'That e-mail and password do not match', { status: 401 });

/** The three ways to a session: signing up, signing in and resetting the password. */
export function createArrivals(ctx, { guess, forgive, codes, devices, sessions, authenticators, logins }) {
  const { db, clock } = ctx;
  const { User, Login } = db.models;
  const isKnown = (user, device) => devices.has(user.id, deviceDigest(device.token));
  const recoveryFor = async email => (await ctx.hooks.recoveryFor(email))[0];

  /** Asked only once the password or the mailed code is proven, so that nobody else learns who has an authenticator. */
  async function checkAuthenticator(user, { device, authenticator_code: code, address }) {
    const authenticator = await authenticators.find(user.id);
    if (!authenticator || (await isKnown(user, device))) return;
    if (!code)
      throw new Refusal('authenticator_required', 'Enter the code from your authenticator app', { status: 401 });
    await authenticators.redeem(authenticator, { user, code, address });
  }

  /** A change of address during the slow checks must not leave a session that the old address opened. */
  const whileUnmoved = (user, work) =>
    db.transaction(async () => {
      const login = await logins.lockLogin(user.id);
      if ((await logins.findUser(user.email))?.id !== user.id) throw wrongCredentials();
      return work(login);
    });

  return {
    requestCode: request =>
      inEvenTime(async () => {
        const { purpose, email } = request;
        const hasLogin = (await logins.findUser(email)) ?? (purpose === 'reset' && (await recoveryFor(email)));
        await codes.issue(request, CODE_MAILS[purpose][hasLogin ? 'known' : 'unknown']);
      }),

    // The password arrives with the code, so nobody can plant one on an address that they do not hold.
    async signUp({ email, password, code, device, address }) {
      await codes.redeem({ purpose: 'sign_up', email, code, address });
      if (await logins.findUser(email))
        throw new Refusal('already_registered', 'You already have a login. Sign in instead.');
      return sessions.start(await logins.createUser({ email, password }), device);
    },

    async signIn(request) {
      const { email, password, code, device, address } = request;
      const include = { association: 'user', where: { email } };
      const { password_hash: storedHash, user } = (await Login.findOne({ include, raw: true, nest: true })) ?? {};
      const spendCode = code && (await codes.check({ purpose: 'sign_in', email, code, address }));
      const isProven =
        code || (await guess({ target: `password ${email}`, address }, () => isPassword(storedHash, password)));
      if (!isProven || !storedHash) throw wrongCredentials();
      await checkAuthenticator(user, request);
      await spendCode?.();
      return whileUnmoved(user, async login => {
        // Nor must a reset leave one that the old password opened.
        if (login.password_hash !== storedHash) throw wrongCredentials();
        if (!(await isKnown(user, device)))
          await ctx.mail.send({ to: email, ...newDevice({ name: device.name, address, at: clock.now() }) });
        return sessions.start(user, device);
      });
    },

    /** Also the last step of a recovery by staff, where the code proves the address that the login moves to. */
    async reset(request) {
      const { email, password, code, device, address } = request;
      const spendCode = await codes.check({ purpose: 'reset', email, code, address });
      const recovery = await recoveryFor(email);
      const seen = await (recovery ? User.findByPk(recovery.user_id, { raw: true }) : logins.findUser(email));
      if (!seen) throw wrongCredentials();
      if (!recovery?.removes_authenticator) await checkAuthenticator(seen, request);
      await spendCode();
      const passwordHash = await hashPassword(password);
      const tokens = await whileUnmoved(seen, async login => {
        await recovery?.complete();
        const user = { ...seen, email };
        await login.update({ password_hash: passwordHash, reset_at: clock.now() });
        await sessions.revokeAll(user.id);
        await ctx.hooks.onPasswordReset(user);
        await ctx.mail.send({ to: email, ...PASSWORD_RESET });
        return sessions.start(user, device);
      });
      // Wrong guesses at the forgotten password must not lock the new one.
      await Promise.all([`password ${email}`, `approval ${seen.id}`].map(forgive));
      return tokens;
    },
  };
}
