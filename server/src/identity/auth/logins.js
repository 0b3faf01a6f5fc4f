import { setTimeout as delay } from 'node:timers/promises';
import { Refusal } from '#core/refusal';
import { isSigned, sign } from '#platform/runtime';
import { CODE_MAILS, PASSWORD_CHANGED, PASSWORD_RESET } from './mails.js';
import { hashPassword, isPassword } from './passwords.js';
import { signedOut } from './tokens.js';

const COOLING_OFF_MS = 24 * 3600_000;
// Longer than storing a mail takes, so that the time to answer does not show whether one was sent.
const CODE_ANSWER_MS = 100;

export const wrongCredentials = () =>
  new Refusal('wrong_credentials', 'That e-mail and password do not match', { status: 401 });

/** Signing up, signing in, and everything that proves or changes a password. */
export function createLogins(ctx, { guess, forgive, codes, sessions }) {
  const { db, settings, clock } = ctx;
  const { User, Login, Session } = db.models;
  // Spares a run of approvals the slow hash. It lives as long as the guard's session object: a minute at most.
  const provenPasswords = new WeakMap();

  const findUser = email => User.findOne({ where: { email: email.toLowerCase() }, raw: true });
  const lockLogin = userId => Login.findByPk(userId, { lock: true });

  async function createUser({ email, password, status = 'new' }) {
    const passwordHash = await hashPassword(password);
    return db.transaction(async () => {
      const user = await User.create({ email: email.toLowerCase(), status, created_at: clock.now() });
      await Login.create({ user_id: user.id, password_hash: passwordHash });
      return user.get({ plain: true });
    });
  }

  async function confirmPassword({ user, session }, password) {
    const isRight = await guess({ target: `approval ${user.id}` }, async () => {
      if (isSigned(settings, 'proven passwords', password, provenPasswords.get(session))) return true;
      const login = await Login.findByPk(user.id, { raw: true });
      if (!(await isPassword(login?.password_hash, password))) return false;
      provenPasswords.set(session, sign(settings, 'proven passwords', password));
      return true;
    });
    if (!isRight) throw new Refusal('approval_failed', 'That password is not right');
  }

  /** Runs `work` so that a reset comes wholly before it, and refuses it, or wholly after, and undoes it. */
  const whileSignedIn = ({ user, session }, work) =>
    db.transaction(async () => {
      const login = await lockLogin(user.id);
      if (!(await Session.findByPk(session.id))) throw signedOut();
      return work(login);
    });

  return {
    findUser,
    createUser,
    confirmPassword,
    whileSignedIn,

    async coolingOffUntil(userId) {
      const login = await Login.findByPk(userId, { attributes: ['reset_at'], raw: true });
      const until = login?.reset_at && new Date(login.reset_at.getTime() + COOLING_OFF_MS);
      return until > clock.now() ? until : null;
    },

    async requestCode(request) {
      const answerTime = delay(CODE_ANSWER_MS);
      const { known, unknown } = CODE_MAILS[request.purpose];
      await codes.issue(request, (await findUser(request.email)) ? known : unknown);
      await answerTime;
    },

    // The password arrives with the code, so nobody can plant one on an address that they do not hold.
    async signUp({ email, password, code, device, address }) {
      await codes.redeem({ purpose: 'sign_up', email, code, address });
      if (await findUser(email)) throw new Refusal('already_registered', 'You already have a login. Sign in instead.');
      return sessions.start(await createUser({ email, password }), device);
    },

    async signIn({ email, password, code, device, address }) {
      const include = { association: 'user', where: { email } };
      const { password_hash: storedHash, user } = (await Login.findOne({ include, raw: true, nest: true })) ?? {};
      if (code) await codes.redeem({ purpose: 'sign_in', email, code, address });
      const isProven =
        code || (await guess({ target: `password ${email}`, address }, () => isPassword(storedHash, password)));
      if (!isProven || !storedHash) throw wrongCredentials();
      return db.transaction(async () => {
        // A reset during the slow check must not leave a session that the old password opened.
        if ((await lockLogin(user.id))?.password_hash !== storedHash) throw wrongCredentials();
        return sessions.start(user, device);
      });
    },

    async reset({ email, password, code, device, address }) {
      await codes.redeem({ purpose: 'reset', email, code, address });
      const user = await findUser(email);
      if (!user) throw wrongCredentials();
      const passwordHash = await hashPassword(password);
      const tokens = await db.transaction(async () => {
        await Login.update({ password_hash: passwordHash, reset_at: clock.now() }, { where: { user_id: user.id } });
        await sessions.end({ user_id: user.id });
        await ctx.hooks.onPasswordReset(user);
        await ctx.mail.send({ to: email, ...PASSWORD_RESET });
        return sessions.start(user, device);
      });
      // Wrong guesses at the forgotten password must not lock the new one.
      await Promise.all([`password ${email}`, `approval ${user.id}`].map(forgive));
      return tokens;
    },

    async changePassword({ user, session }, { current_password: current, password }) {
      await confirmPassword({ user, session }, current);
      const passwordHash = await hashPassword(password);
      await whileSignedIn({ user, session }, async login => {
        await login.update({ password_hash: passwordHash });
        await sessions.endOthers(user, session);
        await ctx.mail.send({ to: user.email, ...PASSWORD_CHANGED });
        ctx.bus.publish('user_changed', { user_id: user.id });
      });
    },
  };
}
